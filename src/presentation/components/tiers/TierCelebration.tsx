import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { recordTier } from '../../../data/tierHistory';
import { usePartner } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { Button, Column, Icon, ListRow, RowGroup, Text } from '../common';
import { Sheet, useSheet } from '../sheets';
import { Confetti } from './Confetti';
import { TierMedal } from './TierMedal';
import { useBenefits } from './useBenefits';

/** Opens once for each rise in the partner's tier. */
export const TierCelebration: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { storage } = useServices();
  const { id: partnerId, tier, tierProgress } = usePartner();
  const benefits = useBenefits(tierProgress.current);
  const sheet = useSheet();

  const openSheet = useEffectEvent(sheet.open);
  useEffect(() => {
    // A rise that cannot be stored is skipped, or it would be celebrated at every launch.
    void recordTier(storage, partnerId, tier)
      .catch(() => false)
      .then(hasRisen => hasRisen && openSheet());
  }, [storage, partnerId, tier]);

  const openTiers = () => {
    sheet.close();
    navigation.navigate('Tiers');
  };

  return (
    <Sheet
      {...sheet.props}
      title={t('tiers.celebration.title', { tier: t(`common.tierNames.${tier}`) })}
    >
      <Column align="center" justify="center" style={styles.illustration}>
        <Confetti />
        <TierMedal tier={tier} size={88} />
      </Column>
      {benefits.length > 0 && (
        <>
          <Text color="textSecondary">{t('tiers.celebration.message')}</Text>
          <RowGroup>
            {benefits.map((benefit, index) => (
              <ListRow
                key={index}
                leading={<Icon name="circle-check" color="success" />}
                title={benefit}
              />
            ))}
          </RowGroup>
        </>
      )}
      <Button label={t('common.continue')} onPress={sheet.close} />
      <Button variant="outline" label={t('tiers.celebration.open')} onPress={openTiers} />
    </Sheet>
  );
};

const styles = StyleSheet.create({ illustration: { height: 180 } });
