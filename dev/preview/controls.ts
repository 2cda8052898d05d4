/** What the app handed to a device service, in order. */
export type DeviceEvent =
  | { kind: 'clipboard'; text: string }
  | { kind: 'shareText'; message: string }
  | { kind: 'shareFile' | 'saveImage'; name: string; uri: string }
  | { kind: 'openUrl'; url: string };

/** The handle through which the side panel and the end-to-end tests drive the preview. */
export interface PreviewControls {
  deviceEvents: DeviceEvent[];
  signIn(credentials: { email: string; password: string }): Promise<void>;
  isAccountLoading(): boolean;
  signOut(): Promise<void>;
  setOffline(isOffline: boolean): void;
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
  openDeepLink(url: string): void;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}
