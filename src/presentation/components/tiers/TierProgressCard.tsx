import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TierProgress, TierRule } from '../../../data/api';
import { formatCount } from '../../../domain/numbers';
import { getTierFraction } from '../../../domain/tiers';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { Column, GradientCard, Icon, ProgressBar, Row, Text } from '../common';
import { TierMedal } from './TierMedal';

export const TIER_PROGRESS_CARD_HEIGHT = 160;

const Milestone: FC<{ rule: TierRule; align?: 'right' }> = ({ rule, align }) => {
  const { t } = useTranslation();
  return (
    <Column accessible gap={0} fill>
      <Text variant="secondary" color="onGradient" align={align}>
        {t(`common.tierNames.${rule.tier}`)}
      </Text>
      <Text variant="caption" color="onGradientSecondary" align={align}>
        {formatCount(rule.minPoints)}
      </Text>
    </Column>
  );
};

export const TierProgressCard: FC<{ progress: TierProgress }> = ({ progress }) => {
  const { t } = useTranslation();
  const { current, next, points, pointsToNext } = progress;
  const shownPoints = points * useEntranceProgress();
  return (
    <GradientCard testID="tier-progress" style={styles.card}>
      <Row>
        <Column gap={0} fill>
          <Text variant="secondary" color="onGradientSecondary">
            {t('tiers.current', { tier: t(`common.tierNames.${current.tier}`) })}
          </Text>
          <Row wrap gap={0} align="baseline">
            <Text variant="display" color="onGradient" style={styles.points}>
              {formatCount(shownPoints)}
            </Text>
            <Text weight="semiBold" color="onGradient">
              {t('tiers.pointsUnit', { count: points })}
            </Text>
          </Row>
        </Column>
        <TierMedal tier={current.tier} size={52} />
      </Row>
      {next && pointsToNext !== null ? (
        <>
          <ProgressBar
            isOnGradient
            fraction={getTierFraction(progress)}
            label={t('tiers.progress', { tier: t(`common.tierNames.${next.tier}`) })}
          />
          <Row gap={8} align="flex-start">
            <Milestone rule={current} />
            <Text variant="secondary" weight="semiBold" color="onGradient" align="center">
              {t('tiers.remaining', { points: formatCount(pointsToNext) })}
            </Text>
            <Milestone rule={next} align="right" />
          </Row>
        </>
      ) : (
        <Row gap={8}>
          <Icon name="sparkles" size={16} color="onGradient" />
          <Text variant="secondary" weight="semiBold" color="onGradient">
            {t('tiers.top')}
          </Text>
        </Row>
      )}
    </GradientCard>
  );
};

const styles = StyleSheet.create({ card: { gap: 10 }, points: { marginRight: 8 } });
