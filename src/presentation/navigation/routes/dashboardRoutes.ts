import type { GroupBy } from '../../../data/api';
import type { PeriodSelection } from '../../components/periods';
import { EarningsScreen } from '../../screens/earnings/EarningsScreen';
import { PayoutScreen } from '../../screens/earnings/PayoutScreen';
import { PayoutsScreen } from '../../screens/earnings/PayoutsScreen';
import { CompareLinksScreen } from '../../screens/performance/CompareLinksScreen';
import { PerformanceScreen } from '../../screens/performance/PerformanceScreen';
import type { StackRoute, TabRoute } from '../types';

export type DashboardTabParams = {
  /** `linkLabel` names the link for a partner who cannot list links. */
  Performance: { period?: PeriodSelection; linkId?: string; linkLabel?: string } | undefined;
  Earnings: { period?: PeriodSelection; groupBy?: GroupBy; currency?: string } | undefined;
};

export type DashboardParams = {
  CompareLinks: { period?: PeriodSelection } | undefined;
  Payouts: undefined;
  Payout: { payoutId: string };
};

export const dashboardTabs: TabRoute[] = [
  { name: 'Performance', component: PerformanceScreen, icon: 'funnel' },
  { name: 'Earnings', component: EarningsScreen, icon: 'wallet' },
];

export const dashboardRoutes: StackRoute[] = [
  { name: 'CompareLinks', component: CompareLinksScreen },
  { name: 'Payouts', component: PayoutsScreen },
  { name: 'Payout', component: PayoutScreen },
];
