import type { Push } from '../../../src/services/push';

export const browserPush: Push = {
  getPermission: async () => 'unavailable',
  requestPermission: async () => 'unavailable',
  openSettings: async () => {},
  getToken: () => Promise.reject(new Error('Push is unavailable.')),
  subscribeToTokenChanges: () => () => {},
  subscribeToMessages: () => () => {},
  subscribeToPresses: () => () => {},
};
