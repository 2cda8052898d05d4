import type { Connectivity } from '../../../src/services/connectivity';

/** The switch is a cookie, so that it survives a reload and the proxy can drop requests. */
export const isSwitchedOffline = (): boolean => document.cookie.includes('previewOffline=true');

export const setOffline = (isOffline: boolean): void => {
  document.cookie = `previewOffline=${isOffline}; path=/`;
  window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
};

export const browserConnectivity: Connectivity = {
  subscribe: listener => {
    const subscription = new AbortController();
    const reportState = () => listener(!isSwitchedOffline());
    window.addEventListener('online', reportState, subscription);
    window.addEventListener('offline', reportState, subscription);
    reportState();
    return () => subscription.abort();
  },
};
