export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface FileContent {
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

/** `delegated` means that the share sheet took over, so the outcome is unknown. */
export type SaveImageResult = 'saved' | 'cancelled' | 'delegated';

export interface Files {
  writeCacheFile(file: FileContent): Promise<LocalFile>;
  /** Rejects unless the server answers 200. */
  downloadCacheFile(file: { url: string; name: string; mimeType: string }): Promise<LocalFile>;
  /** Stores the image where the user can find it, without asking for a permission. */
  saveImage(file: LocalFile): Promise<SaveImageResult>;
}
