import type { DeepLinks } from '../../../src/services/deepLinks';

const listeners = new Set<(url: string) => void>();

export const openDeepLink = (url: string): void => listeners.forEach(listener => listener(url));

// public/deep-link.html posts here from the sign-in popup.
new BroadcastChannel('deepLinks').addEventListener('message', ({ data }) => openDeepLink(data));

/** The page's `launchUrl` parameter stands in for the link that launches the app. */
export const browserDeepLinks: DeepLinks = {
  getInitialUrl: async () => new URLSearchParams(location.search).get('launchUrl'),
  subscribe: listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
