import type { PushMessage, PushPermission, PushToken } from '../../../src/services/push';

/** What the phone's operating system would remember. It survives a reload. */
export interface PushDevice {
  permission: PushPermission;
  pushToken: PushToken;
  shownNotificationIds: string[];
}

const STORAGE_KEY = 'preview:pushDevice';

const generateToken = (): PushToken => {
  const bytes = [...crypto.getRandomValues(new Uint8Array(32))];
  const hex = bytes.map(byte => byte.toString(16).padStart(2, '0')).join('');
  return new URLSearchParams(location.search).get('platform') === 'android'
    ? { platform: 'android', token: `preview:${hex}` }
    : { platform: 'ios', token: hex };
};

const writePushDevice = (device: PushDevice): PushDevice => {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(device));
  return device;
};

export const readPushDevice = (): PushDevice => {
  const storedDevice = localStorage.getItem(STORAGE_KEY);
  return storedDevice
    ? JSON.parse(storedDevice)
    : writePushDevice({
        permission: 'undetermined',
        pushToken: generateToken(),
        shownNotificationIds: [],
      });
};

export const updatePushDevice = (changes: Partial<PushDevice>): PushDevice =>
  writePushDevice({ ...readPushDevice(), ...changes });

export const getDeviceUrl = (): string =>
  `/api/dev/push/devices/${readPushDevice().pushToken.token}`;

/** Lists what the stand-in gateways have delivered to this device; nothing while offline. */
export const fetchDeliveredMessages = async (): Promise<PushMessage[]> => {
  const response = await fetch(getDeviceUrl()).catch(() => undefined);
  return response?.ok ? (await response.json()).payloads : [];
};
