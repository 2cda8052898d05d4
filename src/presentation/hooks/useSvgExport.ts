import { useRef, type RefObject } from 'react';
import type Svg from 'react-native-svg';
import type { LocalFile } from '../../services/files';
import { useServices } from './useServices';

/** Returns a ref for a mounted `Svg`, and a function that writes it to a cached PNG file. */
export const useSvgExport = (
  fileName: string,
): [RefObject<Svg | null>, () => Promise<LocalFile>] => {
  const { files } = useServices();
  const svg = useRef<Svg>(null);
  const exportImage = async () => {
    const content = await new Promise<string>(resolve => svg.current?.toDataURL(resolve));
    return files.writeCacheFile({
      name: fileName,
      mimeType: 'image/png',
      encoding: 'base64',
      content,
    });
  };
  return [svg, exportImage];
};
