import type { AppDriver } from '../support/AppDriver';
import {
  insertCommission,
  insertEvents,
  insertLink,
  insertPayout,
  openLinkComparison,
  selectPeriod,
  selectSegment,
  tapChart,
} from '../support/dashboards';
import type { Scenario } from './scenario';

/** The longest label that a link can have. */
const linkLabel = 'Weekly gold outlook, pinned post, French';

const EXTREME_ROWS = [
  insertLink(linkLabel),
  insertEvents({ stage: 'signup', clientCount: 2, linkLabel }),
  insertEvents({ stage: 'kyc', clientCount: 5, linkLabel }),
  insertEvents({ stage: 'deposit', amount: '9876.54', linkLabel }),
  insertEvents({ stage: 'deposit', amount: '0.5', currency: 'BTC', linkLabel }),
  insertEvents({ stage: 'deposit', amount: '120', daysAgo: 40, linkLabel }),
  insertEvents({ stage: 'trade', amount: '123456789.12', linkLabel }),
  insertCommission({ amount: '223456789.12', linkLabel }),
  insertCommission({ amount: '-100000000', type: 'cpa' }),
  insertCommission({ amount: '1500', currency: 'JPY' }),
  insertCommission({ amount: '0.00012345', currency: 'BTC' }),
].join('');

const openPayout = async (app: AppDriver) => {
  await app.openTab('Earnings');
  await app.tap(/••4821/);
};

const scrollToButton = (app: AppDriver, name: RegExp) =>
  app.getButton(name).evaluate(button => button.scrollIntoView());

const createPayoutScenario = (status: 'pending' | 'credited' | 'failed'): Scenario => ({
  name: `payout-${status}`,
  persona: 'new',
  setupSql: [
    insertPayout({
      reference: 'PAY',
      amount: '2904.75',
      status,
      failureReason: status === 'failed' ? 'Your trading account is closed.' : undefined,
    }),
    insertCommission({ amount: '3004.75', payoutReference: 'PAY' }),
    insertCommission({
      amount: '-100',
      type: 'cpa',
      payoutReference: 'PAY',
      note: 'Charged back.',
    }),
  ].join(''),
  open: openPayout,
});

const tabScenarios = (['Performance', 'Earnings'] as const).flatMap((tab): Scenario[] => {
  const prefix = tab.toLowerCase();
  const changePeriod = (app: AppDriver) =>
    tab === 'Performance' ? selectSegment(app, '7d') : selectPeriod(app, 'Last month');
  return [
    { name: `${prefix}-empty`, persona: 'new', open: app => app.openTab(tab) },
    {
      name: `${prefix}-offline`,
      persona: 'acceptance',
      open: async app => {
        await app.openTab(tab);
        await app.getByRole('img', /^(Clicks|Earnings by)/).waitFor();
        await app.setOffline(true);
      },
    },
    {
      name: `${prefix}-error`,
      persona: 'acceptance',
      open: async app => {
        await app.openTab(tab);
        await app.getByRole('img', /^(Clicks|Earnings by)/).waitFor();
        await app.injectFault({ kind: '503' });
        await changePeriod(app);
      },
    },
  ];
});

export const dashboardScenarios: Scenario[] = [
  ...tabScenarios,
  { name: 'performance', persona: 'acceptance', open: app => app.openTab('Performance') },
  {
    name: 'performance-tiles',
    persona: 'busy',
    open: async app => {
      await app.openTab('Performance');
      await scrollToButton(app, /^Compare links/);
    },
  },
  {
    name: 'performance-extremes',
    persona: 'new',
    setupSql: EXTREME_ROWS,
    open: async app => {
      await app.openTab('Performance');
      await app.tap('Link: All links');
      await app.getByRole('radio', linkLabel).click();
    },
  },
  {
    name: 'performance-kpi-sheet',
    persona: 'new',
    setupSql: EXTREME_ROWS,
    open: async app => {
      await app.openTab('Performance');
      await app.getByTestId('stat:Deposits').click();
    },
  },
  { name: 'compare', persona: 'advertiser', open: openLinkComparison },
  {
    name: 'compare-review',
    persona: 'advertiser',
    open: async app => {
      await openLinkComparison(app);
      await selectSegment(app, /^To review/);
      await app.tap('Sort by Depositors');
    },
  },
  {
    name: 'compare-sheet',
    persona: 'new',
    setupSql: EXTREME_ROWS,
    open: async app => {
      await openLinkComparison(app);
      await app.tap(/^Weekly gold/);
    },
  },
  { name: 'earnings', persona: 'busy', open: app => app.openTab('Earnings') },
  {
    name: 'earnings-tooltip',
    persona: 'busy',
    open: async app => {
      await app.openTab('Earnings');
      await selectPeriod(app, 'Last 90 days');
      await selectSegment(app, 'Link');
      await app.getText('Telegram channel').waitFor();
      await tapChart(app, 0.6);
    },
  },
  {
    name: 'earnings-year',
    persona: 'busy',
    open: async app => {
      await app.openTab('Earnings');
      await selectPeriod(app, 'Last 12 months');
      await selectSegment(app, 'Period');
    },
  },
  {
    name: 'earnings-extremes',
    persona: 'new',
    setupSql: EXTREME_ROWS,
    open: async app => {
      await app.openTab('Earnings');
      await selectSegment(app, 'Link');
    },
  },
  {
    name: 'earnings-payouts',
    persona: 'restricted',
    open: async app => {
      await app.openTab('Earnings');
      await scrollToButton(app, /Export statement/);
    },
  },
  {
    name: 'payouts',
    persona: 'busy',
    open: async app => {
      await app.openTab('Earnings');
      await app.tap('See all');
    },
  },
  ...(['pending', 'credited', 'failed'] as const).map(createPayoutScenario),
];
