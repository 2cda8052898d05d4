import type { PushMessage } from '../push';
import type { Subscribe } from '../subscription';
import { createEmitter } from './emitter';
import { getInitialPress, registerPressHandler } from './notifications';

/** Collects notification taps from now on and returns the function that subscribes to them. */
export const observePresses = (): Subscribe<PushMessage> => {
  const presses = createEmitter<PushMessage>();
  // Android reports the tap that launches the app twice: as an event and as the initial press.
  const pressedNotificationIds = new Set<string>();
  let pendingPress: PushMessage | null = null;

  const handlePress = (message: PushMessage | null) => {
    if (!message || pressedNotificationIds.has(message.notificationId)) {
      return;
    }
    pressedNotificationIds.add(message.notificationId);
    if (presses.hasListeners()) {
      presses.emit(message);
    } else {
      pendingPress = message;
    }
  };
  registerPressHandler(handlePress);

  return listener => {
    const unsubscribe = presses.subscribe(listener);
    if (pendingPress) {
      const message = pendingPress;
      pendingPress = null;
      listener(message);
    }
    // Read here because a headless launch has no activity to read it from. After a failed read,
    // the app stays on its first screen.
    getInitialPress().then(handlePress, () => {});
    return unsubscribe;
  };
};
