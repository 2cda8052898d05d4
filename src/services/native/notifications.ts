/** The only module that imports Notifee. */
import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native';
import type { Event, NotificationSettings } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { PushMessage, PushPermission } from '../push';
import { parsePushMessage } from './pushMessage';

const ANDROID_CHANNEL = {
  id: 'updates',
  name: 'Payouts and requests',
  importance: AndroidImportance.HIGH,
};

const parsePermission = ({ authorizationStatus }: NotificationSettings): PushPermission => {
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return 'denied';
    default:
      return 'granted';
  }
};

export const getNotificationPermission = async () =>
  parsePermission(await notifee.getNotificationSettings());

export const requestNotificationPermission = async () =>
  parsePermission(await notifee.requestPermission());

/** Notifee's method does nothing on iOS. */
export const openNotificationSettings = () =>
  Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();

export const displayAndroidNotification = async (message: PushMessage) => {
  const channelId = await notifee.createChannel(ANDROID_CHANNEL);
  await notifee.displayNotification({
    // A repeated delivery replaces the first notification.
    id: message.notificationId,
    title: message.title,
    body: message.body,
    data: { ...message },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      onlyAlertOnce: true,
      showTimestamp: true,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
  });
};

/** On iOS, Notifee reports a tap on a remote notification with its top-level keys as `data`. */
export const registerPressHandler = (onPress: (message: PushMessage) => void) => {
  const handleEvent = async ({ type, detail }: Event) => {
    const message = parsePushMessage(detail.notification?.data);
    if (type === EventType.PRESS && message) {
      onPress(message);
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
};

/** The tap that launched the app on Android. iOS reports it as a press event instead. */
export const getInitialPress = async () =>
  parsePushMessage((await notifee.getInitialNotification())?.notification.data);
