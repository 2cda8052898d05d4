import { getApps } from '@react-native-firebase/app';
import {
  getMessaging,
  getToken,
  onMessage,
  onTokenRefresh,
  setBackgroundMessageHandler,
} from '@react-native-firebase/messaging';
import type { PushMessage } from '../push';
import { createEmitter } from './emitter';
import { displayAndroidNotification } from './notifications';
import type { PushGateway } from './pushGateway';
import { parsePushMessage } from './pushMessage';

const UNCONFIGURED_GATEWAY: PushGateway = {
  isConfigured: false,
  getToken: () => Promise.reject(new Error('FCM requires android/app/google-services.json.')),
  subscribeToTokenChanges: () => () => {},
  subscribeToMessages: () => () => {},
};

export const createPushGateway = (): PushGateway => {
  // A build without google-services.json has no Firebase app, and `getMessaging` would throw.
  if (getApps().length === 0) {
    return UNCONFIGURED_GATEWAY;
  }
  const messaging = getMessaging();
  const foregroundMessages = createEmitter<PushMessage>();

  // Messages are data-only, so the system displays none of them.
  onMessage(messaging, async ({ data }) => {
    const message = parsePushMessage(data);
    if (message) {
      foregroundMessages.emit(message);
      await displayAndroidNotification(message);
    }
  });
  setBackgroundMessageHandler(messaging, async ({ data }) => {
    const message = parsePushMessage(data);
    if (message) {
      await displayAndroidNotification(message);
    }
  });

  return {
    isConfigured: true,
    getToken: async () => ({ platform: 'android', token: await getToken(messaging) }),
    subscribeToTokenChanges: listener =>
      onTokenRefresh(messaging, token => listener({ platform: 'android', token })),
    subscribeToMessages: foregroundMessages.subscribe,
  };
};
