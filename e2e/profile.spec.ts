import { version } from '../package.json';
import {
  ageSignIn,
  continueWithProvider,
  openProfile,
  signOutFromProfile,
  waitForMail,
} from './support/accounts';
import type { AppDriver } from './support/AppDriver';
import { runSql } from './support/database';
import { completeOnboarding, createEmail } from './support/onboarding';
import { expect, test } from './support/test';

const submitTradingAccount = async (app: AppDriver, accountId: string) => {
  await app.getField('Trading account ID').fill(accountId);
  await app.tap('Save');
};

const startStaleChange = async (app: AppDriver, email: string) => {
  ageSignIn(email);
  await openProfile(app);
  await app.tap(/^Trading account/);
  await submitTradingAccount(app, 'CR55550001');
};

const startStaleChangeWithGoogle = async (app: AppDriver): Promise<string> => {
  const email = createEmail();
  await app.launch();
  await continueWithProvider(app, 'Google', email);
  await completeOnboarding(app);
  await startStaleChange(app, email);
  return email;
};

test('Profile shows the details, the programme and the version', async ({ app }) => {
  const { email } = await app.signInAs('acceptance');

  await openProfile(app);

  for (const text of [email, 'Mexico', 'CR90074821', 'Revenue share', `Tributary ${version}`]) {
    await expect(app.getText(text)).toBeVisible();
  }
});

test('a sub-partner sees their master', async ({ app }) => {
  const master = await app.createPartner('acceptance');
  await app.signInAs(
    'new',
    `UPDATE partner SET master_id = '${master.partnerId}' WHERE id = :'partnerId'`,
  );

  await openProfile(app);

  await expect(app.getText('Tomás Rivera')).toBeVisible();
});

test('the plan row names a pending switch', async ({ app }) => {
  await app.signInAs(
    'new',
    `UPDATE partner SET pending_plan_id = 'turnover', pending_plan_from = '2099-02-01'
     WHERE id = :'partnerId'`,
  );

  await openProfile(app);

  await expect(app.getButton(/^Commission plan/)).toContainText('then Turnover from 1 Feb 2099');
});

test('the plan row does not open Plans while switching is unavailable', async ({ app }) => {
  await app.signInAs('new', `UPDATE partner SET status = 'under_review' WHERE id = :'partnerId'`);

  await openProfile(app);

  await expect(app.getText('Commission plan')).toBeVisible();
  await expect(app.getButton(/^Commission plan/)).toBeHidden();
});

test('edited details show on Profile', async ({ app }) => {
  await app.signInAs('new');
  await openProfile(app);

  await app.tap('Edit');
  await app.getField('Display name').fill('Noor’s <b>Academy</b>');
  await app.tap(/^Audience/);
  await app.getByRole('radio', 'Advice or coaching').click();
  await app.tap('Save');

  await expect(app.getText('Noor’s <b>Academy</b>')).toHaveCount(2);
  await expect(app.getText('Advice or coaching')).toBeVisible();
});

test('a failed save keeps the typed name', async ({ app }) => {
  await app.signInAs('new');
  await openProfile(app);
  await app.tap('Edit');
  await app.injectFault({ kind: '503', path: '/me', method: 'PUT' });

  await app.getField('Display name').fill('Renamed');
  await app.tap('Save');

  await expect(app.getByRole('alert')).toBeVisible();
  await expect(app.getField('Display name')).toHaveValue('Renamed');
});

test('the first trading account saves without a prompt and clears Home’s', async ({ app }) => {
  const { email } = await app.signInAs('new');

  await app.tap(/^Add your trading account/);
  await submitTradingAccount(app, ' cr 5555 0001 ');

  await expect(app.getToast()).toContainText('Trading account saved');
  await expect(app.getText('Add your trading account')).toBeHidden();
  expect(await waitForMail(app, email, 'Your trading account was changed')).toContain('0001');
});

test('a malformed trading account gets its reason under the field', async ({ app }) => {
  await app.signInAs('new');

  await app.tap(/^Add your trading account/);
  await submitTradingAccount(app, 'me@example.com');

  await expect(app.getByRole('alert')).toContainText('no symbols but dashes');
});

test('a later change of trading account asks for the password', async ({ app }) => {
  const { email, password } = await app.signInAs('acceptance');
  await startStaleChange(app, email);

  await app.getField('Password').fill(password);
  await app.tap('Confirm');

  await expect(app.getButton(/^Trading account/)).toContainText('CR55550001');
});

test('backing out of the password prompt changes nothing and keeps the input', async ({ app }) => {
  const { email, partnerId } = await app.signInAs('acceptance');
  await startStaleChange(app, email);
  await app.getField('Password').waitFor();

  await app.tap('Back');

  await expect(app.getField('Trading account ID')).toHaveValue('CR55550001');
  const sql = `SELECT credit_account_id FROM partner WHERE id = :'partnerId'`;
  expect(runSql(sql, { partnerId })).toBe('CR90074821');
});

test('a partner without a password confirms with their provider', async ({ app }) => {
  const email = await startStaleChangeWithGoogle(app);

  await continueWithProvider(app, 'Google', email);

  await expect(app.getButton(/^Trading account/)).toContainText('CR55550001');
});

test('another account at the provider does not confirm', async ({ app }) => {
  await startStaleChangeWithGoogle(app);

  await continueWithProvider(app, 'Google', createEmail());

  await expect(app.getByRole('alert')).toContainText('a different Google account');
});

test('the chosen appearance survives a restart', async ({ app }) => {
  await app.signInAs('new');
  await openProfile(app);

  await app.getByRole('tab', 'Dark').click();
  await app.launch();
  await openProfile(app);

  await expect(app.getByRole('heading', 'Profile')).toHaveCSS('color', 'rgb(248, 250, 252)');
});

test('the support row opens a mail to the operator', async ({ app }) => {
  await app.signInAs('new');
  await openProfile(app);

  await app.tap(/^Contact support/);

  expect((await app.waitForDeviceEvent('openUrl')).url).toMatch(/^mailto:.+@/);
});

test('signing out lasts across a restart', async ({ app }) => {
  await app.signInAs('new');
  await openProfile(app);

  await signOutFromProfile(app);
  await app.getButton('Continue with email').waitFor();
  await app.launch();

  await expect(app.getButton('Continue with email')).toBeVisible();
});
