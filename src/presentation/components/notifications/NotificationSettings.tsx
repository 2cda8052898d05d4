import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { NotificationSettings as Settings } from '../../../data/api';
import { useFeature, usePartner } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useSaveProfile } from '../../hooks/useSaveProfile';
import { useServices } from '../../hooks/useServices';
import { useIsOffline } from '../../redux/hooks';
import { Column, Notice, RowGroup, SectionHeader, type IconName } from '../common';
import { SwitchRow } from './SwitchRow';
import { usePushPermission } from './usePushPermission';

const TopicSwitch: FC<{ topic: keyof Settings; icon: IconName }> = ({ topic, icon }) => {
  const { t } = useTranslation();
  const { notificationSettings } = usePartner();
  const { permission, requestPermission } = usePushPermission();
  const saveProfile = useSaveProfile();
  const [pendingValue, setPendingValue] = useState(false);
  const isOffline = useIsOffline();

  const saveSetting = useAction(async (isOn: boolean) => {
    setPendingValue(isOn);
    if (isOn && permission === 'undetermined') {
      void requestPermission();
    }
    await saveProfile({ notificationSettings: { [topic]: isOn } });
  });

  return (
    <SwitchRow
      icon={icon}
      title={t(`notifications.${topic}.title`)}
      subtitle={t(`notifications.${topic}.subtitle`)}
      isOn={saveSetting.isRunning ? pendingValue : notificationSettings[topic]}
      disabled={isOffline}
      onChange={saveSetting.run}
    />
  );
};

const PermissionNotice: FC = () => {
  const { t } = useTranslation();
  const { push } = useServices();
  const { permission, requestPermission } = usePushPermission();
  const openSettings = useAction(() => push.openSettings());

  switch (permission) {
    case 'undetermined':
      return (
        <Notice
          icon="bell-off"
          message={t('notifications.undetermined')}
          action={{ label: t('notifications.turnOn'), onPress: requestPermission }}
        />
      );
    case 'denied':
      return (
        <Notice
          tone="warning"
          icon="bell-off"
          message={t('notifications.denied')}
          action={{ label: t('notifications.openSettings'), onPress: openSettings.run }}
        />
      );
    case 'unavailable':
      return <Notice tone="neutral" icon="bell-off" message={t('notifications.unavailable')} />;
    default:
      return null;
  }
};

/** The switches belong to the account, and the permission to this phone. */
export const NotificationSettings: FC = () => {
  const { t } = useTranslation();
  const hasWhiteLabel = useFeature('white_label');
  const hasSponsorship = useFeature('sponsorship');
  const { payouts, requests } = usePartner().notificationSettings;
  const hasRequests = hasWhiteLabel || hasSponsorship;
  const isAnyTopicOn = payouts || (requests && hasRequests);
  return (
    <Column>
      <SectionHeader title={t('profile.sections.notifications')} />
      <RowGroup>
        <TopicSwitch topic="payouts" icon="wallet" />
        {hasRequests && <TopicSwitch topic="requests" icon="clipboard-check" />}
      </RowGroup>
      {isAnyTopicOn && <PermissionNotice />}
    </Column>
  );
};
