import { useTranslation } from 'react-i18next';
import {
  useGetPushPermissionQuery,
  useRequestPushPermissionMutation,
} from '../../../data/api/pushPermission';
import type { PushPermission } from '../../../services/push';
import { useAction } from '../../hooks/useAction';
import { showToast } from '../common';

interface PermissionControl {
  /** Undefined until the phone has answered. */
  permission: PushPermission | undefined;
  requestPermission(): Promise<void>;
}

export const usePushPermission = (): PermissionControl => {
  const { t } = useTranslation();
  const { data: permission } = useGetPushPermissionQuery();
  const [requestPushPermission] = useRequestPushPermissionMutation();
  const { run: requestPermission } = useAction(async () => {
    if ((await requestPushPermission().unwrap()) === 'granted') {
      showToast(t('notifications.enabled'));
    }
  });
  return { permission, requestPermission };
};
