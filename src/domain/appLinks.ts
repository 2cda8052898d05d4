const APP_LINK_PREFIX = 'com.tributary.partners://';

/**
 * Returns the query parameters when `url` is the app's link to `path`. The server sends only
 * URL-safe values, so nothing is decoded. React Native's `URL` misreads custom schemes.
 */
export const parseAppLink = (url: string, path: string): Record<string, string> | null => {
  const [address, query = ''] = (url.split('#')[0] ?? '').split('?');
  if (address !== APP_LINK_PREFIX + path) {
    return null;
  }
  return Object.fromEntries(query.split('&').map(parameter => parameter.split('=')));
};
