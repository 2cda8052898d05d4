import { testEnvironment } from '../../dev/scripts/environment';
import type { AppDriver } from '../support/AppDriver';
import { runSql } from '../support/database';
import {
  buildPointsSql,
  buildSubPartnerSql,
  MAKE_MASTER_SQL,
  openPlans,
  openTiers,
  SCHEDULE_TURNOVER_SQL,
} from '../support/programme';
import { expect } from '../support/test';
import type { Scenario } from './scenario';

const SERVER_URL = `http://localhost:${testEnvironment.API_PORT}`;
const LONG_NAME = 'International Academy of Forex Education';
const EXTREME_NETWORK_SQL = `
  ${MAKE_MASTER_SQL}
  ${buildSubPartnerSql(LONG_NAME, { USD: '123456789.12', BTC: '0.00012345' })}
  ${buildSubPartnerSql('Osaka Desk', { JPY: '1500' })}
  ${buildSubPartnerSql('Pip Club', { USD: '-30' })}
  ${buildSubPartnerSql('Former partner', { USD: '20' })}
  UPDATE partner SET master_id = NULL
  WHERE master_id = :'partnerId' AND display_name = 'Former partner';`;

const openNetwork = (app: AppDriver) => app.openTab('Network');

const openSubPartner = async (app: AppDriver, name: string) => {
  await openNetwork(app);
  await app.tap(new RegExp(name));
  await app.getText('Your commission from them').waitFor();
};

const openPlanSheet = async (app: AppDriver) => {
  await openPlans(app);
  await app.tap(/^CPA/);
};

const planScenarios: Scenario[] = [
  { name: 'plans', persona: 'new', setupSql: MAKE_MASTER_SQL, open: openPlans },
  { name: 'plans-confirm', persona: 'new', open: openPlanSheet },
  { name: 'plans-pending', persona: 'new', setupSql: SCHEDULE_TURNOVER_SQL, open: openPlans },
  { name: 'plans-blocked', persona: 'new', setupSql: SCHEDULE_TURNOVER_SQL, open: openPlanSheet },
  {
    name: 'plans-refused',
    persona: 'new',
    open: async app => {
      await openPlanSheet(app);
      await app.injectFault({ kind: '422', path: '/plan-switch' });
      // A click during the slide-in would scroll the sheet's container to reach the button.
      await expect(app.getButton(/^Keep/)).toBeInViewport({ ratio: 1 });
      await app.tap(/^Switch from/);
      await app.getByRole('alert').waitFor();
    },
  },
  {
    name: 'plans-offline',
    persona: 'new',
    open: async app => {
      await openPlanSheet(app);
      await app.setOffline(true);
    },
  },
];

const tierScenarios: Scenario[] = [
  { name: 'tiers', persona: 'new', setupSql: buildPointsSql(3240), open: openTiers },
  { name: 'tiers-top', persona: 'new', setupSql: buildPointsSql(123_456_789), open: openTiers },
  {
    name: 'tiers-offline',
    persona: 'new',
    setupSql: buildPointsSql(21_500),
    open: async app => {
      await openTiers(app);
      await app.getByTestId('tier-progress').waitFor();
      await app.setOffline(true);
    },
  },
  {
    name: 'tiers-celebration',
    persona: 'new',
    open: async (app, { partnerId }) => {
      runSql(buildPointsSql(5000), { partnerId });
      await app.returnToForeground();
      await app.getByRole('dialog').waitFor();
    },
  },
];

const networkScenarios: Scenario[] = [
  { name: 'network', persona: 'master', open: openNetwork },
  { name: 'network-empty', persona: 'new', setupSql: MAKE_MASTER_SQL, open: openNetwork },
  { name: 'network-long', persona: 'new', setupSql: EXTREME_NETWORK_SQL, open: openNetwork },
  {
    name: 'network-sort',
    persona: 'new',
    setupSql: EXTREME_NETWORK_SQL,
    open: async app => {
      await openNetwork(app);
      await app.tap(/^Sort by/);
    },
  },
  {
    name: 'network-no-matches',
    persona: 'new',
    setupSql: MAKE_MASTER_SQL + buildSubPartnerSql('Pip Club'),
    open: async app => {
      await openNetwork(app);
      await app.tap('Search sub-partners');
      await app.getField('Search sub-partners').fill('Nobody');
    },
  },
  {
    name: 'network-suspended-offline',
    persona: 'suspended',
    setupSql: MAKE_MASTER_SQL + buildSubPartnerSql('Pip Club', { USD: '241.90' }),
    open: async app => {
      await openNetwork(app);
      await app.getText('Pip Club').waitFor();
      await app.setOffline(true);
    },
  },
  { name: 'sub-partner', persona: 'master', open: app => openSubPartner(app, 'FX Academy') },
  {
    name: 'sub-partner-long',
    persona: 'new',
    setupSql: EXTREME_NETWORK_SQL,
    open: app => openSubPartner(app, LONG_NAME),
  },
  {
    name: 'invite-page',
    open: async app => {
      const { partnerId } = await app.createPartner('new');
      const inviteCode = runSql(
        `${MAKE_MASTER_SQL} SELECT invite_code FROM partner WHERE id = :'partnerId'`,
        { partnerId },
      );
      await app.page.goto(`${SERVER_URL}/invite/${inviteCode}`);
    },
  },
  {
    name: 'invite-page-invalid',
    open: async app => {
      await app.page.goto(`${SERVER_URL}/invite/UNKNOWN`);
    },
  },
];

export const programmeScenarios = [...planScenarios, ...tierScenarios, ...networkScenarios];
