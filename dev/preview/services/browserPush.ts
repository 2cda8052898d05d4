import type { Push, PushMessage } from '../../../src/services/push';
import { fetchDeliveredMessages, readPushDevice, updatePushDevice } from './pushDevice';
import { showBanner, showPermissionDialog } from './pushOverlays';

const POLL_INTERVAL_MS = 1000;

type Listener = (message: PushMessage) => void;

const messageListeners = new Set<Listener>();
const pressListeners = new Set<Listener>();

// `?pressedNotification=<JSON>` launches the preview as a tap on that notification would.
let pendingPress: PushMessage | null = JSON.parse(
  new URLSearchParams(location.search).get('pressedNotification') ?? 'null',
);

/** Holds a tap until the app subscribes. */
const emitPress = (message: PushMessage) => {
  pendingPress = pressListeners.size > 0 ? null : message;
  pressListeners.forEach(listener => listener(message));
};

const showNewMessages = async () => {
  if (readPushDevice().permission !== 'granted') {
    return;
  }
  for (const message of await fetchDeliveredMessages()) {
    const { shownNotificationIds } = readPushDevice();
    if (!shownNotificationIds.includes(message.notificationId)) {
      updatePushDevice({ shownNotificationIds: [...shownNotificationIds, message.notificationId] });
      showBanner(message, () => emitPress(message));
      messageListeners.forEach(listener => listener(message));
    }
  }
};
void showNewMessages();
setInterval(showNewMessages, POLL_INTERVAL_MS);

const askForPermission = async (title: string) => {
  const permission = (await showPermissionDialog(title)) ? 'granted' : 'denied';
  return updatePushDevice({ permission }).permission;
};

export const browserPush: Push = {
  getPermission: async () => readPushDevice().permission,
  requestPermission: async () => {
    const { permission } = readPushDevice();
    return permission === 'undetermined'
      ? askForPermission('“Tributary” Would Like to Send You Notifications')
      : permission;
  },
  openSettings: async () => {
    await askForPermission('Phone settings: notifications from Tributary');
    // Leaving the settings brings the app back to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  },
  getToken: async () => readPushDevice().pushToken,
  subscribeToTokenChanges: () => () => {},
  subscribeToMessages: listener => {
    messageListeners.add(listener);
    return () => messageListeners.delete(listener);
  },
  subscribeToPresses: listener => {
    pressListeners.add(listener);
    if (pendingPress) {
      emitPress(pendingPress);
    }
    return () => pressListeners.delete(listener);
  },
};
