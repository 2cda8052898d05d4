import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { TierProgress } from '../../../data/api';
import { formatCount } from '../../../domain/numbers';
import { getTierFraction } from '../../../domain/tiers';
import { Card, Column, Icon, ProgressBar, Row, Text } from '../common';
import { TierMedal } from '../tiers/TierMedal';

export const TierCard: FC<{ progress: TierProgress }> = ({ progress }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { current, next, points, pointsToNext } = progress;
  const subtitle =
    next && pointsToNext !== null
      ? t('home.tier.pointsToNext', {
          count: pointsToNext,
          points: formatCount(pointsToNext),
          tier: t(`common.tierNames.${next.tier}`),
        })
      : t('home.tier.top', { points: formatCount(points) });
  return (
    <Card onPress={() => navigation.navigate('Tiers')}>
      <Row>
        <TierMedal tier={current.tier} />
        <Column gap={0} fill>
          <Text weight="semiBold">{t(`common.tierNames.${current.tier}`)}</Text>
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        </Column>
        <Icon name="chevron-right" size={18} color="textSecondary" />
      </Row>
      <ProgressBar fraction={getTierFraction(progress)} label={t('home.tier.progress')} />
    </Card>
  );
};
