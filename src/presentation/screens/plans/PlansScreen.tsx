import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { RiskFooter } from '../../components/compliance/RiskFooter';
import { Screen, ScreenScrollView, StackHeader } from '../../components/layout';
import { PlanList } from '../../components/plans/PlanList';
import { QueryView } from '../../components/query';
import { CardsSkeleton } from '../../components/skeletons';
import { useCachedQuery } from '../../hooks/useCachedQuery';

export const PlansScreen: FC = () => {
  const { t } = useTranslation();
  const query = useCachedQuery('listPlans', undefined);
  return (
    <Screen header={<StackHeader title={t('plans.title')} />}>
      <ScreenScrollView queries={[query]} offlineHint={t('plans.offlineHint')}>
        <QueryView query={query} skeleton={<CardsSkeleton count={4} />}>
          {overview => <PlanList overview={overview} />}
        </QueryView>
        <RiskFooter />
      </ScreenScrollView>
    </Screen>
  );
};
