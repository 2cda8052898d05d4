import { Platform } from 'react-native';
import type { Push } from '../push';
import type { KeyValueStorage } from '../storage';
import {
  getNotificationPermission,
  openNotificationSettings,
  requestNotificationPermission,
} from './notifications';
import type { PushGateway } from './pushGateway';
import { observePresses } from './pushPresses';

const PERMISSION_REQUESTED_KEY = 'isPushPermissionRequested';
/** The first version with a notification permission dialog. */
const ANDROID_13_API_LEVEL = 33;

interface Dependencies {
  gateway: PushGateway;
  installationStorage: KeyValueStorage;
}

export const createPush = ({ gateway, installationStorage }: Dependencies): Push => {
  /** Android reports `denied` before the first request too. */
  const isAwaitingAndroidRequest = async () =>
    Platform.OS === 'android' &&
    Platform.Version >= ANDROID_13_API_LEVEL &&
    !(await installationStorage.getItem(PERMISSION_REQUESTED_KEY));

  return {
    async getPermission() {
      if (!gateway.isConfigured) {
        return 'unavailable';
      }
      const permission = await getNotificationPermission();
      const isUndetermined = permission === 'denied' && (await isAwaitingAndroidRequest());
      return isUndetermined ? 'undetermined' : permission;
    },
    async requestPermission() {
      if (!gateway.isConfigured) {
        return 'unavailable';
      }
      const permission = await requestNotificationPermission();
      await installationStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return permission;
    },
    openSettings: openNotificationSettings,
    getToken: gateway.getToken,
    subscribeToTokenChanges: gateway.subscribeToTokenChanges,
    subscribeToMessages: gateway.subscribeToMessages,
    subscribeToPresses: observePresses(),
  };
};
