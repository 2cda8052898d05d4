import type { KeyValueStorage, SecureStorage } from '../../../src/services/storage';

const KEYCHAIN_PREFIX = 'keychain:';

export const browserSecureStorage: SecureStorage = {
  getItem: async key => localStorage.getItem(KEYCHAIN_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEYCHAIN_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(KEYCHAIN_PREFIX + key),
};

export const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  getMany: async keys => Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)])),
  getAllKeys: async () => Object.keys(localStorage).filter(key => !key.startsWith(KEYCHAIN_PREFIX)),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeMany: async keys => keys.forEach(key => localStorage.removeItem(key)),
};
