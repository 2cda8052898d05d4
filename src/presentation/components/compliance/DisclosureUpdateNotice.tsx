import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharing } from '../../hooks/useSharing';
import { Notice } from '../common';

export const DisclosureUpdateNotice: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { needsAcknowledgement } = useSharing();
  return (
    needsAcknowledgement && (
      <Notice
        icon="shield-alert"
        title={t('compliance.disclosure.updatedTitle')}
        message={t('compliance.disclosure.updated')}
        action={{
          label: t('compliance.disclosure.review'),
          onPress: () => navigation.navigate('RiskDisclosure'),
        }}
      />
    )
  );
};
