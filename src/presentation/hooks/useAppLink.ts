import { useEffect, useEffectEvent } from 'react';
import { parseAppLink } from '../../domain/appLinks';
import { useServices } from './useServices';

/** Calls `onLink` for each deep link to `path`, including the one that launched the app. */
export const useAppLink = (
  path: string,
  onLink: (parameters: Record<string, string>) => void,
): void => {
  const { deepLinks } = useServices();
  const handleUrl = useEffectEvent((url: string | null) => {
    const parameters = url === null ? null : parseAppLink(url, path);
    if (parameters) {
      onLink(parameters);
    }
  });
  useEffect(() => {
    void deepLinks.getInitialUrl().then(url => handleUrl(url));
    return deepLinks.subscribe(url => handleUrl(url));
  }, [deepLinks]);
};
