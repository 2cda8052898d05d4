import { useEffect } from 'react';
import { useRegisterPushTokenMutation, useUnregisterPushTokenMutation } from '../../../data/api';
import { useGetPushPermissionQuery } from '../../../data/api/pushPermission';
import type { PushToken } from '../../../services/push';
import { useServices } from '../../hooks/useServices';
import { useIsOffline } from '../../redux/hooks';

/**
 * Keeps the server's copy of the device token in step with the permission. It repeats on each
 * foreground and reconnection, which also retries a failure. Sign-out needs no call, because the
 * server deletes the token with the session.
 */
export const usePushRegistration = (): void => {
  const { push } = useServices();
  const isOffline = useIsOffline();
  const { data: permission, fulfilledTimeStamp } = useGetPushPermissionQuery();
  const [registerPushToken] = useRegisterPushTokenMutation();
  const [unregisterPushToken] = useUnregisterPushTokenMutation();

  useEffect(() => {
    if (isOffline) {
      return;
    }
    if (permission === 'denied') {
      void unregisterPushToken();
    }
    if (permission !== 'granted') {
      return;
    }
    let isCurrent = true;
    const sendToken = (pushTokenRequest: PushToken) => {
      if (isCurrent) {
        void registerPushToken({ pushTokenRequest });
      }
    };
    push.getToken().then(sendToken, () => {});
    const unsubscribe = push.subscribeToTokenChanges(sendToken);
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [permission, fulfilledTimeStamp, isOffline, push, registerPushToken, unregisterPushToken]);
};
