import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SponsorshipLimits } from '../../../data/api';
import { formatShortMoney } from '../../../domain/money';
import { formatCount } from '../../../domain/numbers';
import { usePartner } from '../../hooks/useAccount';
import { Button, Card, Column, EmptyState, Icon, ProgressBar, Row, Text } from '../common';
import { TierMedal } from '../tiers/TierMedal';

/** Shows the way to the first tier that has a sponsorship cap. */
export const SponsorshipLockedCard: FC<{ limits: SponsorshipLimits }> = ({ limits }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tierPoints } = usePartner();
  const { upgrade, currency } = limits;
  if (!upgrade) {
    return (
      <EmptyState
        icon="lock"
        title={t('toolkit.sponsorship.unavailableTitle')}
        message={t('toolkit.sponsorship.unavailableMessage')}
      />
    );
  }
  const tier = t(`common.tierNames.${upgrade.tier}`);
  const cap = formatShortMoney({ currency, amount: upgrade.sponsorshipCap });
  return (
    <Card style={styles.card}>
      <Row justify="center" gap={14}>
        <TierMedal tier={limits.tier} size={48} />
        <Icon name="arrow-right" color="textSecondary" />
        <TierMedal tier={upgrade.tier} size={64} />
      </Row>
      <Column gap={6}>
        <Text role="heading" variant="heading" align="center">
          {t('toolkit.sponsorship.lockedTitle', { tier })}
        </Text>
        <Text color="textSecondary" align="center">
          {t('toolkit.sponsorship.lockedMessage', { tier, cap })}
        </Text>
      </Column>
      <Column gap={8}>
        <ProgressBar
          fraction={tierPoints / upgrade.minPoints}
          label={t('toolkit.sponsorship.lockedProgress', { tier })}
        />
        <Row justify="space-between" wrap>
          <Text variant="secondary" color="textSecondary">
            {t('toolkit.sponsorship.points', {
              points: formatCount(tierPoints),
              minPoints: formatCount(upgrade.minPoints),
            })}
          </Text>
          <Text variant="secondary" weight="semiBold">
            {t('toolkit.sponsorship.pointsToGo', {
              points: formatCount(Math.max(upgrade.minPoints - tierPoints, 0)),
            })}
          </Text>
        </Row>
      </Column>
      <Button
        label={t('toolkit.sponsorship.seeTiers')}
        onPress={() => navigation.navigate('Tiers')}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: 18, padding: 24, paddingTop: 32 } });
