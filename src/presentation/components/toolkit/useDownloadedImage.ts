import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';

interface Download {
  status: 'none' | 'loading' | 'ready' | 'failed';
  uri?: string;
}

/** Downloads `url` to the cache directory, so that an export never waits for the network. */
export const useDownloadedImage = (url: string | null): Download => {
  const { files } = useServices();
  const [download, setDownload] = useState<Download>({ status: 'loading' });

  useEffect(() => {
    if (url === null) {
      return;
    }
    let isCurrent = true;
    // Image caches are keyed by path, so each image keeps the unique name that the server gave it.
    const name = url.replace(/\?.*/, '').replace(/.*\//, '');
    files.downloadCacheFile({ url, name, mimeType: 'image/jpeg' }).then(
      ({ uri }) => isCurrent && setDownload({ status: 'ready', uri }),
      () => isCurrent && setDownload({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [files, url]);

  return url === null ? { status: 'none' } : download;
};
