import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { RiskFooter } from '../../components/compliance/RiskFooter';
import { BreakdownCard, BreakdownSkeleton } from '../../components/earnings/BreakdownCard';
import { GroupByTabs } from '../../components/earnings/GroupByTabs';
import { LATEST_PAYOUT_COUNT, LatestPayouts } from '../../components/earnings/LatestPayouts';
import { NoEarnings } from '../../components/earnings/NoEarnings';
import { StatementRow } from '../../components/earnings/StatementRow';
import { UnpaidCard } from '../../components/earnings/UnpaidCard';
import { Screen, ScreenScrollView, TabHeader } from '../../components/layout';
import { getPeriodOption, PeriodPicker, type PeriodSelection } from '../../components/periods';
import { QueryView } from '../../components/query';
import { CardsSkeleton, RowsSkeleton } from '../../components/skeletons';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useTabParams } from '../../hooks/useTabParams';

const DEFAULT_PERIOD: PeriodSelection = { period: 'this_month' };

export const EarningsScreen: FC = () => {
  const { t } = useTranslation();
  const [{ period = DEFAULT_PERIOD, groupBy = 'type', currency }, setParams] =
    useTabParams<'Earnings'>();
  const breakdownQuery = useCachedQuery('getCommissions', { ...period, groupBy });
  const balanceQuery = useCachedQuery('getBalance', undefined);
  const payoutsQuery = useCachedQuery('listPayouts', {});
  const breakdown = breakdownQuery.data;
  const shown =
    breakdown?.currencies.find(item => item.currency === currency) ?? breakdown?.currencies[0];
  const hasFailed = !breakdown && breakdownQuery.error !== undefined;
  const hasEverEarned = Boolean(
    balanceQuery.data?.unpaid.length || payoutsQuery.data?.results.length,
  );

  const showYear = () => setParams({ period: { period: 'last_12_months' } });
  const groupByTabs = (
    <GroupByTabs value={groupBy} onChange={value => setParams({ groupBy: value })} />
  );

  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.Earnings')}>
          <PeriodPicker value={period} onChange={value => setParams({ period: value })} />
        </TabHeader>
      }
    >
      <ScreenScrollView queries={[breakdownQuery, balanceQuery, payoutsQuery]}>
        {/* The error replaces the card; the tabs stay, to return to a cached grouping. */}
        {hasFailed && groupByTabs}
        <QueryView query={breakdownQuery} skeleton={<BreakdownSkeleton />}>
          {data =>
            shown ? (
              <BreakdownCard
                breakdown={data}
                shown={shown}
                onCurrencyChange={value => setParams({ currency: value })}
                groupByTabs={groupByTabs}
              />
            ) : (
              <NoEarnings
                period={data.period}
                hasEverEarned={hasEverEarned}
                onShowYear={getPeriodOption(period) === 'last_12_months' ? undefined : showYear}
              />
            )
          }
        </QueryView>
        <QueryView
          query={balanceQuery}
          skeleton={<CardsSkeleton count={1} />}
          hidesError={hasFailed}
        >
          {balance => <UnpaidCard balance={balance} />}
        </QueryView>
        <QueryView
          query={payoutsQuery}
          skeleton={<RowsSkeleton count={LATEST_PAYOUT_COUNT} />}
          hidesError={hasFailed}
        >
          {page => <LatestPayouts payouts={page.results} />}
        </QueryView>
        {breakdown && shown && (
          <StatementRow period={breakdown.period} disabled={breakdownQuery.isPlaceholder} />
        )}
        <RiskFooter />
      </ScreenScrollView>
    </Screen>
  );
};
