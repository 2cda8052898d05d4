import type { AppDriver } from '../support/AppDriver';
import type { Scenario } from './scenario';

const openComparison = async (app: AppDriver) => {
  await app.openTab('Performance');
  await app.tap(/^Compare links/);
};

export const dashboardScenarios: Scenario[] = [
  { name: 'performance', persona: 'acceptance', open: app => app.openTab('Performance') },
  { name: 'earnings', persona: 'busy', open: app => app.openTab('Earnings') },
  { name: 'compare', persona: 'advertiser', open: openComparison },
  {
    name: 'payout-failed',
    persona: 'restricted',
    open: async app => {
      await app.openTab('Earnings');
      await app.tap(/Failed$/);
    },
  },
];
