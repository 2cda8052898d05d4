import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tier, TierRule } from '../../../data/api';
import { formatCount } from '../../../domain/numbers';
import { getTierRank } from '../../../domain/tiers';
import { Badge, Card, Column, Icon, Row, Text } from '../common';
import { TierMedal } from './TierMedal';
import { useBenefits } from './useBenefits';

interface Props {
  rule: TierRule;
  currentTier: Tier;
}

const TierStatus: FC<Props> = ({ rule, currentTier }) => {
  const { t } = useTranslation();
  if (rule.tier === currentTier) {
    return <Badge label={t('tiers.status.current')} />;
  }
  const isPassed = getTierRank(rule.tier) < getTierRank(currentTier);
  return (
    <View accessible role="img" aria-label={t(`tiers.status.${isPassed ? 'passed' : 'locked'}`)}>
      <Icon
        name={isPassed ? 'circle-check' : 'lock'}
        size={isPassed ? 20 : 18}
        color={isPassed ? 'success' : 'textSecondary'}
      />
    </View>
  );
};

export const TierRuleCard: FC<Props> = ({ rule, currentTier }) => {
  const { t } = useTranslation();
  const benefits = useBenefits(rule);
  return (
    <Card testID={`tier:${rule.tier}`} isHighlighted={rule.tier === currentTier}>
      <Row>
        <TierMedal tier={rule.tier} size={44} />
        <Column gap={0} fill>
          <Row wrap gap={0} align="baseline">
            <Text role="heading" weight="bold" style={styles.title}>
              {t(`common.tierNames.${rule.tier}`)}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {t('tiers.threshold', { points: formatCount(rule.minPoints) })}
            </Text>
          </Row>
          {benefits.map((benefit, index) => (
            <Text key={index} variant="secondary" color="textSecondary">
              {benefit}
            </Text>
          ))}
        </Column>
        <TierStatus rule={rule} currentTier={currentTier} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ title: { marginRight: 6 } });
