import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { usePartner } from '../../hooks/useAccount';
import { DetailRow, RowGroup, SectionHeader } from '../common';

export const DetailsSection: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { audience, countryName, displayName } = usePartner();
  return (
    <>
      <SectionHeader
        title={t('profile.sections.details')}
        action={{
          label: t('profile.details.edit'),
          onPress: () => navigation.navigate('EditProfile'),
        }}
      />
      <RowGroup>
        <DetailRow label={t('profile.details.name')} value={displayName} />
        <DetailRow
          label={t('profile.details.audience')}
          value={t(`common.audiences.${audience}`)}
        />
        <DetailRow label={t('onboarding.identity.country')} value={countryName} />
      </RowGroup>
    </>
  );
};
