import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { AppDriver } from './support/AppDriver';
import { runSql } from './support/database';
import { MAKE_MASTER_SQL, openPlans, SCHEDULE_TURNOVER_SQL } from './support/programme';
import { expect, test } from './support/test';

dayjs.extend(utc);

const effectiveDate = dayjs.utc().startOf('month').add(1, 'month');
const SWITCH_BUTTON = `Switch from ${effectiveDate.format('D MMM')}`;

const getPendingNotice = (app: AppDriver, planName: string) =>
  app.getText(`You move to ${planName} on ${effectiveDate.format('D MMM YYYY')}.`);

const readPendingPlanId = (partnerId: string): string =>
  runSql(`SELECT pending_plan_id FROM partner WHERE id = :'partnerId'`, { partnerId });

test('check 6: a second switch is blocked with an offer to cancel the first', async ({ app }) => {
  const { partnerId } = await app.signInAs('new', SCHEDULE_TURNOVER_SQL);
  await openPlans(app);

  await app.tap(/^CPA/);

  await expect(
    app.getText('You’re already switching to Turnover. Cancel that first to choose CPA.'),
  ).toBeVisible();
  await expect(app.getButton('Cancel switch to Turnover')).toBeEnabled();
  await expect(app.getButton(SWITCH_BUTTON)).toBeHidden();
  expect(readPendingPlanId(partnerId)).toBe('turnover');
});

test('cancelling the first switch leads on to the second', async ({ app }) => {
  await app.signInAs('new', SCHEDULE_TURNOVER_SQL);
  await openPlans(app);
  await app.tap(/^CPA/);

  await app.tap('Cancel switch to Turnover');
  await app.tap(SWITCH_BUTTON);

  await expect(getPendingNotice(app, 'CPA')).toBeVisible();
});

test('the confirmation states the effective date', async ({ app }) => {
  await app.signInAs('new');
  await openPlans(app);

  await app.tap(/^Turnover/);

  await expect(app.getByRole('dialog', 'Switch to Turnover?')).toContainText(
    `From ${effectiveDate.format('D MMM YYYY')}`,
  );
});

test('a confirmed switch shows on Plans and on Profile', async ({ app }) => {
  await app.signInAs('new');
  await openPlans(app);
  await app.tap(/^Turnover/);

  await app.tap(SWITCH_BUTTON);

  await expect(app.getByRole('dialog')).toBeHidden();
  await expect(getPendingNotice(app, 'Turnover')).toBeVisible();
  await app.tap('Back');
  await expect(app.getByRole('heading', 'Profile')).toBeVisible();
  await expect(app.getButton(/^Commission plan/)).toContainText('then Turnover');
});

test('a pending switch can be cancelled', async ({ app }) => {
  const { partnerId } = await app.signInAs('new', SCHEDULE_TURNOVER_SQL);
  await openPlans(app);
  await expect(app.getByTestId('plan:turnover')).toContainText('From');

  await app.tap('Cancel switch');

  await expect(getPendingNotice(app, 'Turnover')).toBeHidden();
  expect(readPendingPlanId(partnerId)).toBe('');
});

test('a switch made on another phone blocks the open confirmation', async ({ app }) => {
  const { partnerId } = await app.signInAs('new');
  await openPlans(app);
  await app.tap(/^CPA/);
  runSql(SCHEDULE_TURNOVER_SQL, { partnerId });

  await app.tap(SWITCH_BUTTON);

  await expect(app.getButton('Cancel switch to Turnover')).toBeVisible();
});

test('a failed switch shows its error in the sheet and can be retried', async ({ app }) => {
  await app.signInAs('new');
  await openPlans(app);
  await app.tap(/^CPA/);
  await app.injectFault({ kind: '422', path: '/plan-switch', remainingCount: 1 });

  await app.tap(SWITCH_BUTTON);
  await expect(app.getByRole('dialog').getByRole('alert')).toBeVisible();
  await app.tap(SWITCH_BUTTON);

  await expect(getPendingNotice(app, 'CPA')).toBeVisible();
});

test('a switch whose response is lost closes the sheet as pending', async ({ app }) => {
  await app.signInAs('new');
  await openPlans(app);
  await app.tap(/^CPA/);
  await app.injectFault({ kind: 'lose_response', path: '/plan-switch', remainingCount: 1 });

  await app.tap(SWITCH_BUTTON);

  await expect(app.getByRole('dialog')).toBeHidden();
  await expect(getPendingNotice(app, 'CPA')).toBeVisible();
});

test('the master plan appears only with the master role', async ({ app }) => {
  const { partnerId } = await app.signInAs('new');
  await openPlans(app);
  await expect(app.getByTestId('plan:cpa')).toBeVisible();
  await expect(app.getByTestId('plan:master')).toBeHidden();

  runSql(MAKE_MASTER_SQL, { partnerId });

  await app.returnToForeground();
  await app.getByTestId('plan:master').waitFor();
});

test('offline, plans show from the cache and cannot be switched', async ({ app }) => {
  await app.signInAs('new');
  await openPlans(app);
  await expect(app.getByTestId('plan:cpa')).toBeVisible();

  await app.setOffline(true);

  await expect(app.getText(/as of/)).toBeVisible();
  await app.tap(/^CPA/);
  await expect(app.getButton(SWITCH_BUTTON)).toBeDisabled();
});

test('Plans closes when the account loses plan switching', async ({ app }) => {
  const { partnerId } = await app.signInAs('new');
  await openPlans(app);
  await expect(app.getByTestId('plan:cpa')).toBeVisible();

  runSql(`UPDATE partner SET status = 'under_review' WHERE id = :'partnerId'`, { partnerId });

  await app.returnToForeground();
  await app.getByRole('heading', 'Commission plan').waitFor({ state: 'hidden' });
});
