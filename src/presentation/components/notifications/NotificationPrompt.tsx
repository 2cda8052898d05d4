import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { NotificationSettings } from '../../../data/api';
import { usePartner } from '../../hooks/useAccount';
import { Notice } from '../common';
import { usePushPermission } from './usePushPermission';

/** Offers notifications beside something that the partner is waiting for, until they decide. */
export const NotificationPrompt: FC<{ topic: keyof NotificationSettings }> = ({ topic }) => {
  const { t } = useTranslation();
  const { notificationSettings } = usePartner();
  const { permission, requestPermission } = usePushPermission();
  if (permission !== 'undetermined' || !notificationSettings[topic]) {
    return null;
  }
  return (
    <Notice
      icon="bell"
      message={t(`notifications.${topic}.prompt`)}
      action={{ label: t('notifications.notifyMe'), onPress: requestPermission }}
    />
  );
};
