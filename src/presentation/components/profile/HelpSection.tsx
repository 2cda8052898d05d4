import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactSupport } from '../../hooks/useContactSupport';
import { IconTile, ListRow, RowGroup, SectionHeader } from '../common';

export const HelpSection: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const support = useContactSupport();
  return (
    <>
      <SectionHeader title={t('profile.sections.help')} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="shield-alert" tone="neutral" />}
          title={t('profile.riskDisclosure')}
          onPress={() => navigation.navigate('RiskDisclosure')}
        />
        {support && (
          <ListRow
            leading={<IconTile icon="life-buoy" tone="neutral" />}
            title={t('common.contactSupport')}
            subtitle={support.email}
            onPress={support.open}
          />
        )}
      </RowGroup>
    </>
  );
};
