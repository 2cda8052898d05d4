import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SponsorshipLimits } from '../../../data/api';
import { formatShortMoney } from '../../../domain/money';
import { useIsOffline } from '../../redux/hooks';
import { brandColors } from '../../theme';
import { Button, Column, Figure, GradientCard, Notice, Row, Text } from '../common';
import { TierMedal } from '../tiers/TierMedal';
import { SponsorshipLockedCard } from './SponsorshipLockedCard';

const CapCard: FC<{ limits: SponsorshipLimits }> = ({ limits }) => {
  const { t } = useTranslation();
  const { tier, currency, openCount, maxOpenCount, upgrade } = limits;
  const cap = formatShortMoney({ currency, amount: limits.cap });
  return (
    <GradientCard>
      <Row align="flex-start">
        <Column gap={2} fill>
          <Text variant="secondary" color="onGradientSecondary">
            {t('toolkit.sponsorship.capLabel', { tier: t(`common.tierNames.${tier}`) })}
          </Text>
          <Figure text={t('toolkit.sponsorship.upTo', { cap })} color="onGradient" />
        </Column>
        <TierMedal tier={tier} />
      </Row>
      <Row aria-hidden gap={6} style={styles.slots}>
        {Array.from({ length: maxOpenCount }, (_, index) => (
          <View key={index} style={[styles.slot, index < openCount && styles.usedSlot]} />
        ))}
      </Row>
      <Row justify="space-between" gap={4} wrap>
        <Text variant="secondary" weight="semiBold" color="onGradient">
          {t('toolkit.sponsorship.openCount', { openCount, maxOpenCount })}
        </Text>
        {upgrade && (
          <Text variant="secondary" color="onGradientSecondary">
            {t('toolkit.sponsorship.upgrade', {
              tier: t(`common.tierNames.${upgrade.tier}`),
              cap: formatShortMoney({ currency, amount: upgrade.sponsorshipCap }),
            })}
          </Text>
        )}
      </Row>
    </GradientCard>
  );
};

/** What the partner may ask for, and the button that opens the form. */
export const SponsorshipAllowance: FC<{ limits: SponsorshipLimits }> = ({ limits }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { isLocked, maxOpenCount } = limits;
  const isFull = limits.openCount >= maxOpenCount;
  return (
    <>
      {isLocked ? <SponsorshipLockedCard limits={limits} /> : <CapCard limits={limits} />}
      {isFull && !isLocked && <Notice message={t('toolkit.sponsorship.full', { maxOpenCount })} />}
      <Button
        variant={isLocked ? 'outline' : 'primary'}
        icon={isLocked ? 'lock' : 'plus'}
        label={t('toolkit.sponsorship.request')}
        disabled={isLocked || isFull || isOffline}
        onPress={() => navigation.navigate('SponsorshipForm')}
      />
    </>
  );
};

const styles = StyleSheet.create({
  slots: { marginTop: 10, marginBottom: 8 },
  slot: { flex: 1, height: 8, borderRadius: 4, backgroundColor: brandColors.gradientOverlay },
  usedSlot: { backgroundColor: brandColors.onGradient },
});
