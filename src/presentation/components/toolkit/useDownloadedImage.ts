import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';

type Download = { status: 'loading' | 'failed' } | { status: 'ready'; uri: string };

/** Downloads `url` to the cache directory, so that an export never waits for the network. */
export const useDownloadedImage = (url: string): Download => {
  const { files } = useServices();
  const [download, setDownload] = useState<Download>({ status: 'loading' });

  useEffect(() => {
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

  return download;
};
