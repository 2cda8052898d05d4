import type { LocalFile } from './files';

/** The share methods resolve when the user cancels: the platforms do not report delivery. */
export interface Share {
  shareText(content: { message: string; subject?: string }): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
  /** Opens `url` in the app that handles its scheme; rejects when none is installed. */
  openUrl(url: string): Promise<void>;
}
