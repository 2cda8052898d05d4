import PushNotificationIOS from '@react-native-community/push-notification-ios';
import type { PushMessage, PushToken } from '../push';
import { createEmitter } from './emitter';
import type { PushGateway } from './pushGateway';
import { parsePushMessage } from './pushMessage';

/** Without a connection, APNs calls neither registration callback. */
const REGISTRATION_TIMEOUT_MS = 15_000;

export const createPushGateway = (): PushGateway => {
  const registrationResults = createEmitter<PushToken | Error>();
  const tokenChanges = createEmitter<PushToken>();
  const foregroundMessages = createEmitter<PushMessage>();
  let previousToken: string | undefined;

  // The library tracks one listener per event, so each is added once and fanned out.
  PushNotificationIOS.addEventListener('register', token => {
    const hasChanged = previousToken !== undefined && previousToken !== token;
    previousToken = token;
    registrationResults.emit({ platform: 'ios', token });
    if (hasChanged) {
      tokenChanges.emit({ platform: 'ios', token });
    }
  });
  PushNotificationIOS.addEventListener('registrationError', ({ code, message }) =>
    registrationResults.emit(new Error(`APNs registration failed with code ${code}: ${message}`)),
  );
  // AppDelegate.swift presents the notification and forwards its keys under `payload`.
  PushNotificationIOS.addEventListener('notification', notification => {
    const message = parsePushMessage(notification.getData().payload);
    if (message) {
      foregroundMessages.emit(message);
    }
  });

  const getToken = () =>
    new Promise<PushToken>((resolve, reject) => {
      const settleRegistration = (result: PushToken | Error) => {
        clearTimeout(timeoutId);
        unsubscribe();
        if (result instanceof Error) {
          reject(result);
        } else {
          resolve(result);
        }
      };
      const unsubscribe = registrationResults.subscribe(settleRegistration);
      const timeoutId = setTimeout(() => {
        settleRegistration(
          new Error(`APNs registration timed out after ${REGISTRATION_TIMEOUT_MS} ms.`),
        );
      }, REGISTRATION_TIMEOUT_MS);
      // The library registers with APNs only as part of this call. Once granted, it shows no dialog.
      PushNotificationIOS.requestPermissions().catch(settleRegistration);
    });

  return {
    isConfigured: true,
    getToken,
    subscribeToTokenChanges: tokenChanges.subscribe,
    subscribeToMessages: foregroundMessages.subscribe,
  };
};
