import type { GroupBy } from '../../../data/api';
import type { PeriodSelection } from '../../components/periods';
import type { StackRoute, TabRoute } from '../types';

export type DashboardTabParams = {
  Performance: { period?: PeriodSelection; linkId?: string } | undefined;
  Earnings: { period?: PeriodSelection; groupBy?: GroupBy } | undefined;
};

export type DashboardParams = {
  CompareLinks: { period?: PeriodSelection } | undefined;
  Payouts: undefined;
  Payout: { payoutId: string };
};

export const dashboardTabs: TabRoute[] = [];

export const dashboardRoutes: StackRoute[] = [];
