import type { Files, LocalFile } from '../../../src/services/files';
import { deviceEvents } from './deviceEvents';

const createLocalFile = (bytes: BlobPart, name: string, mimeType: string): LocalFile => ({
  uri: URL.createObjectURL(new Blob([bytes], { type: mimeType })),
  name,
  mimeType,
});

const readAsDataUrl = (blob: Blob): Promise<string> =>
  new Promise(resolve => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.readAsDataURL(blob);
  });

export const createDownloadLink = ({ uri, name }: LocalFile): HTMLAnchorElement =>
  Object.assign(document.createElement('a'), { href: uri, download: name, textContent: name });

export const browserFiles: Files = {
  writeCacheFile: async ({ name, mimeType, content, encoding }) => {
    const bytes =
      encoding === 'base64' ? Uint8Array.from(atob(content), byte => byte.charCodeAt(0)) : content;
    return createLocalFile(bytes, name, mimeType);
  },
  downloadCacheFile: async ({ url, name, mimeType }) => {
    // The API is another origin, so its files come through the proxy.
    const { pathname, search } = new URL(url);
    const response = await fetch(`/api${pathname}${search}`);
    if (response.status !== 200) {
      throw new Error(`Downloading ${url} returned status ${response.status}.`);
    }
    // An SVG that is drawn to a canvas can embed only data URLs.
    return { uri: await readAsDataUrl(await response.blob()), name, mimeType };
  },
  saveImage: async file => {
    deviceEvents.push({ kind: 'saveImage', name: file.name, uri: file.uri });
    createDownloadLink(file).click();
    return 'saved';
  },
};
