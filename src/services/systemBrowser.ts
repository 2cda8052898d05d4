export interface SystemBrowser {
  /** Resolves once the browser is open. `onClose` also fires after `close()`. */
  open(url: string, onClose?: () => void): Promise<void>;
  close(): void;
}
