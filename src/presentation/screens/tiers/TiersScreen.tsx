import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconTile, Row, Text } from '../../components/common';
import { Screen, ScreenScrollView, StackHeader } from '../../components/layout';
import { QueryView } from '../../components/query';
import { CardsSkeleton, SkeletonBlock } from '../../components/skeletons';
import {
  TIER_PROGRESS_CARD_HEIGHT,
  TierProgressCard,
} from '../../components/tiers/TierProgressCard';
import { TierRuleCard } from '../../components/tiers/TierRuleCard';
import { useAccountQuery } from '../../hooks/useAccount';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { radius } from '../../theme';

const TiersSkeleton: FC = () => (
  <>
    <SkeletonBlock height={TIER_PROGRESS_CARD_HEIGHT} borderRadius={radius.gradientCard} />
    <CardsSkeleton />
  </>
);

export const TiersScreen: FC = () => {
  const { t } = useTranslation();
  const query = useCachedQuery('listTiers', undefined);
  // Refreshing the account too keeps Home and the celebration in step with this screen.
  const accountQuery = useAccountQuery();
  return (
    <Screen header={<StackHeader title={t('tiers.title')} />}>
      <ScreenScrollView queries={[query, accountQuery]}>
        <QueryView query={query} skeleton={<TiersSkeleton />}>
          {({ results, progress, pointsText }) => (
            <>
              <TierProgressCard progress={progress} />
              {results.map(rule => (
                <TierRuleCard key={rule.tier} rule={rule} currentTier={progress.current.tier} />
              ))}
              <Card>
                <Row align="flex-start">
                  <IconTile icon="trending-up" size={44} />
                  <Column gap={2} fill>
                    <Text role="heading" weight="bold">
                      {t('tiers.earning')}
                    </Text>
                    <Text variant="secondary" color="textSecondary">
                      {pointsText}
                    </Text>
                  </Column>
                </Row>
              </Card>
            </>
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
};
