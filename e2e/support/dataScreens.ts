import { openProfile } from './accounts';
import type { AppDriver } from './AppDriver';
import { openAssistant } from './assistant';
import { buildSubPartnerSql, MAKE_MASTER_SQL, openPlans, openTiers } from './programme';
import { buildSponsorshipsSql, buildWhiteLabelRequestsSql, openToolkit } from './toolkit';

/** A screen that loads data: the route that it needs, and text that proves it has loaded. */
export interface DataScreen {
  name: string;
  path: string;
  contentText: string | RegExp;
  open(app: AppDriver): Promise<void>;
}

/** Gives the `acceptance` persona a row on every list. */
export const DATA_SCREEN_SQL = `
  ${MAKE_MASTER_SQL}
  ${buildSubPartnerSql('Pip Club')}
  ${buildSponsorshipsSql(1)}
  ${buildWhiteLabelRequestsSql(1)}
  INSERT INTO payout (external_id, partner_id, amount, currency, status, account_id_last4)
  VALUES (gen_random_uuid(), :'partnerId', 55, 'USD', 'pending', '4821');`;

const createOpener =
  (tab: string, buttonName?: string | RegExp) =>
  async (app: AppDriver): Promise<void> => {
    await app.openTab(tab);
    if (buttonName) {
      await app.tap(buttonName);
    }
  };

export const DATA_SCREENS: DataScreen[] = [
  { name: 'home', path: '/commissions', contentText: '$199.75', open: createOpener('Home') },
  { name: 'links', path: '/links', contentText: 'Main link', open: createOpener('Links') },
  {
    name: 'performance',
    path: '/funnel',
    contentText: 'Biggest drop-off',
    open: createOpener('Performance'),
  },
  {
    name: 'compare',
    path: '/link-comparison',
    contentText: 'Main link',
    open: createOpener('Performance', /^Compare links/),
  },
  {
    name: 'earnings',
    path: '/commissions',
    contentText: '$120.50',
    open: createOpener('Earnings'),
  },
  {
    name: 'payout',
    path: '/payouts/',
    contentText: 'Reference',
    open: createOpener('Home', /Pending$/),
  },
  { name: 'network', path: '/network', contentText: 'Pip Club', open: createOpener('Network') },
  {
    name: 'sub-partner',
    path: '/network/',
    contentText: 'Your commission from them',
    open: createOpener('Network', /Pip Club/),
  },
  { name: 'plans', path: '/plans', contentText: 'Turnover', open: openPlans },
  { name: 'tiers', path: '/tiers', contentText: 'Platinum+', open: openTiers },
  { name: 'content', path: '/content', contentText: 'Copy caption', open: openToolkit },
  {
    name: 'white-label',
    path: '/whitelabel',
    contentText: 'Rivera Markets 1',
    open: app => openToolkit(app, 'White-label'),
  },
  {
    name: 'white-label-request',
    path: '/whitelabel/',
    contentText: '2.25%',
    open: async app => {
      await openToolkit(app, 'White-label');
      await app.tap(/^Rivera Markets 1/);
    },
  },
  {
    name: 'sponsorship',
    path: '/sponsorships',
    contentText: 'Meetup',
    open: app => openToolkit(app, 'Sponsorship'),
  },
  {
    name: 'sponsorship-request',
    path: '/sponsorships/',
    contentText: 'Monterrey',
    open: async app => {
      await openToolkit(app, 'Sponsorship');
      await app.tap(/^Meetup/);
    },
  },
  {
    name: 'assistant',
    path: '/assistant/messages',
    contentText: /answers are automated/i,
    open: openAssistant,
  },
  {
    name: 'delete-account',
    path: '/account/deletion-summary',
    contentText: /\$55\.00/,
    open: async app => {
      await openProfile(app);
      await app.tap(/^Delete account/);
    },
  },
];
