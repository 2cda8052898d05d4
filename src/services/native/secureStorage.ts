import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage, SecureStorage } from '../storage';

const SERVICE_PREFIX = 'com.tributary.partners.';
const INSTALL_MARKER_KEY = 'isKeychainInitialized';

/** iOS keeps keychain entries when the app is deleted, but not `installationStorage`. */
const removeEntriesOfPreviousInstall = async (installationStorage: KeyValueStorage) => {
  if (await installationStorage.getItem(INSTALL_MARKER_KEY)) {
    return;
  }
  const services = await getAllGenericPasswordServices();
  await Promise.all(
    services
      .filter(service => service.startsWith(SERVICE_PREFIX))
      .map(service => resetGenericPassword({ service })),
  );
  await installationStorage.setItem(INSTALL_MARKER_KEY, 'true');
};

/** Stores each key as one keychain service. */
export const createSecureStorage = (installationStorage: KeyValueStorage): SecureStorage => {
  let initialization: Promise<void> | undefined;

  /** Concurrent calls share one attempt; the call after a failed attempt retries. */
  const initializeKeychain = () => {
    initialization ??= removeEntriesOfPreviousInstall(installationStorage).catch(error => {
      initialization = undefined;
      throw error;
    });
    return initialization;
  };

  return {
    async getItem(key) {
      await initializeKeychain();
      const credentials = await getGenericPassword({ service: SERVICE_PREFIX + key });
      return credentials ? credentials.password : null;
    },
    async setItem(key, value) {
      await initializeKeychain();
      const result = await setGenericPassword(key, value, {
        service: SERVICE_PREFIX + key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keychain did not store key "${key}".`);
      }
    },
    async removeItem(key) {
      await initializeKeychain();
      await resetGenericPassword({ service: SERVICE_PREFIX + key });
    },
  };
};
