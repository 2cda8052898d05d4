import { CachesDirectoryPath, downloadFile, writeFile } from '@dr.pogodin/react-native-fs';
import type { Files, LocalFile } from '../files';
import { saveImage } from './saveImage';

const DOWNLOAD_TIMEOUT_MS = 15_000;

/** Restricts `name` to characters that are literal in both a path and a `file://` URL. */
const getCacheLocation = (name: string, mimeType: string): { path: string; file: LocalFile } => {
  const safeName = name.replace(/[^\w.-]+/g, '-');
  const path = `${CachesDirectoryPath}/${safeName}`;
  return { path, file: { uri: `file://${path}`, name: safeName, mimeType } };
};

export const files: Files = {
  async writeCacheFile({ name, mimeType, content, encoding }) {
    const { path, file } = getCacheLocation(name, mimeType);
    await writeFile(path, content, encoding);
    return file;
  },
  async downloadCacheFile({ url, name, mimeType }) {
    const { path, file } = getCacheLocation(name, mimeType);
    const { statusCode } = await downloadFile({
      fromUrl: url,
      toFile: path,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
    }).promise;
    if (statusCode !== 200) {
      throw new Error(`Download of "${name}" returned status ${statusCode}; expected 200.`);
    }
    return file;
  },
  saveImage,
};
