import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';
import * as Keychain from 'react-native-keychain';
import { createSecureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getAllGenericPasswordServices: jest.fn(),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const keychain = jest.mocked(Keychain);
const entries = new Map<string, Keychain.UserCredentials>();

const launchApp = () => createSecureStorage(createAsyncStorage('installation'));
const reinstallApp = () => {
  clearAllMockStorages();
  return launchApp();
};

beforeEach(() => {
  jest.clearAllMocks();
  clearAllMockStorages();
  entries.clear();
  keychain.getAllGenericPasswordServices.mockImplementation(async () => [...entries.keys()]);
  keychain.getGenericPassword.mockImplementation(
    async ({ service = '' } = {}) => entries.get(service) ?? false,
  );
  keychain.resetGenericPassword.mockImplementation(async ({ service = '' } = {}) =>
    entries.delete(service),
  );
  keychain.setGenericPassword.mockImplementation(
    async (username, password, { service = '' } = {}) => {
      entries.set(service, { username, password, service, storage: 'keychain' });
      return { service, storage: 'keychain' };
    },
  );
});

it('returns null for a missing key', async () => {
  expect(await launchApp().getItem('session')).toBeNull();
});

it('keeps a value across launches', async () => {
  await launchApp().setItem('session', 'token');

  expect(await launchApp().getItem('session')).toBe('token');
});

it('removes only the given key', async () => {
  const storage = launchApp();
  await storage.setItem('session', 'token');
  await storage.setItem('verifier', 'secret');

  await storage.removeItem('verifier');

  expect(await storage.getItem('verifier')).toBeNull();
  expect(await storage.getItem('session')).toBe('token');
});

it('stores values for this device only, without a biometric prompt', async () => {
  await launchApp().setItem('session', 'token');

  expect(keychain.setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'com.tributary.partners.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('discards the values of a previous install', async () => {
  await launchApp().setItem('session', 'token');

  expect(await reinstallApp().getItem('session')).toBeNull();
});

it('resets the keychain once for concurrent first calls', async () => {
  const storage = launchApp();

  await Promise.all([storage.setItem('session', 'token'), storage.getItem('verifier')]);

  expect(keychain.getAllGenericPasswordServices).toHaveBeenCalledTimes(1);
});

it('retries a failed reset on the next call', async () => {
  await launchApp().setItem('session', 'token');
  const storage = reinstallApp();
  keychain.resetGenericPassword.mockRejectedValueOnce(new Error('E_STORAGE_ACCESS_ERROR'));

  await expect(storage.getItem('session')).rejects.toThrow('E_STORAGE_ACCESS_ERROR');
  expect(await storage.getItem('session')).toBeNull();
});

it('rejects when the keychain reports a failed write', async () => {
  keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(launchApp().setItem('session', 'token')).rejects.toThrow('"session"');
});
