import type { Services } from '../src/services';
import type { KeyValueStorage, SecureStorage } from '../src/services/storage';

export const createFakeStorage = (
  items = new Map<string, string>(),
): KeyValueStorage & SecureStorage => ({
  getItem: async key => items.get(key) ?? null,
  getMany: async keys => Object.fromEntries(keys.map(key => [key, items.get(key) ?? null])),
  getAllKeys: async () => [...items.keys()],
  setItem: async (key, value) => {
    items.set(key, value);
  },
  removeItem: async key => {
    items.delete(key);
  },
  removeMany: async keys => keys.forEach(key => items.delete(key)),
});

const createFakeSubscribe = () => jest.fn(() => () => {});

export const createFakeServices = (overrides: Partial<Services> = {}): Services => ({
  clipboard: { setText: jest.fn(async () => {}) },
  connectivity: { subscribe: createFakeSubscribe() },
  DatePicker: () => null,
  deepLinks: { getInitialUrl: async () => null, subscribe: createFakeSubscribe() },
  files: {
    writeCacheFile: jest.fn(async ({ name, mimeType }) => ({
      uri: `file:///${name}`,
      name,
      mimeType,
    })),
    downloadCacheFile: jest.fn(async ({ name, mimeType }) => ({
      uri: `file:///${name}`,
      name,
      mimeType,
    })),
    saveImage: jest.fn(async () => 'saved' as const),
  },
  imagePicker: { pickImage: jest.fn(async () => ({ status: 'cancelled' as const })) },
  push: {
    getPermission: async () => 'unavailable',
    requestPermission: async () => 'unavailable',
    openSettings: jest.fn(async () => {}),
    getToken: async () => ({ platform: 'ios', token: 'device-token' }),
    subscribeToTokenChanges: createFakeSubscribe(),
    subscribeToMessages: createFakeSubscribe(),
    subscribeToPresses: createFakeSubscribe(),
  },
  secureRandom: { getRandomBytes: byteCount => new Uint8Array(byteCount) },
  secureStorage: createFakeStorage(),
  share: {
    shareText: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {}),
  },
  storage: createFakeStorage(),
  systemBrowser: { open: jest.fn(async () => {}), close: jest.fn() },
  ...overrides,
});
