import { testEnvironment } from '../dev/scripts/environment';
import {
  ageSignIn,
  confirmDeletion,
  continueWithProvider,
  openProfile,
  signInWithEmail,
  waitForCode,
} from './support/accounts';
import type { AppDriver } from './support/AppDriver';
import { runSql } from './support/database';
import { completeOnboarding, createEmail } from './support/onboarding';
import { expect, test } from './support/test';

const openDeletion = async (app: AppDriver) => {
  await openProfile(app);
  await app.tap('Delete account');
};

const isDeleted = (partnerId: string): boolean =>
  runSql(`SELECT deleted_at FROM partner WHERE id = :'partnerId'`, { partnerId }) !== '';

test('check 12: after deletion the same email leads to Onboarding, with no prior links', async ({
  app,
}) => {
  const { email, password } = await app.signInAs(
    'acceptance',
    `UPDATE referral_link SET label = 'Prior link' WHERE partner_id = :'partnerId'`,
  );
  await openDeletion(app);
  await confirmDeletion(app);

  await signInWithEmail(app, email, password);
  await expect(app.getByRole('heading', 'Tell us about you')).toBeVisible();
  await completeOnboarding(app);
  await app.openTab('Links');

  await expect(app.getText('Main link')).toBeVisible();
  await expect(app.getText('Prior link')).toBeHidden();
});

test('the confirmation names pending payouts and sub-partners', async ({ app }) => {
  const subPartner = await app.createPartner('new');
  await app.signInAs(
    'new',
    `UPDATE partner SET role = 'master' WHERE id = :'partnerId';
     UPDATE partner SET master_id = :'partnerId' WHERE id = '${subPartner.partnerId}';
     INSERT INTO payout (external_id, partner_id, amount, currency, status, account_id_last4)
     VALUES (:'partnerId', :'partnerId', 1120, 'USD', 'pending', '4821')`,
  );

  await openDeletion(app);

  await expect(app.getText('1 payout is pending: $1,120.00.')).toBeVisible();
  await expect(app.getText('You have 1 sub-partner.')).toBeVisible();
});

test('nothing is deleted until the box is ticked', async ({ app }) => {
  const { partnerId } = await app.signInAs('new');
  await openDeletion(app);

  await app.tap('Delete my account');

  await expect(app.getByRole('alert')).toContainText('Tick the box');
  expect(isDeleted(partnerId)).toBe(false);
});

test('an older session confirms the password first', async ({ app }) => {
  const { email, password, partnerId } = await app.signInAs('new');
  ageSignIn(email);
  await openDeletion(app);
  await confirmDeletion(app);

  await app.getField('Password').fill(password);
  await app.tap('Confirm');

  await expect(app.getToast()).toContainText('Your account was deleted');
  expect(isDeleted(partnerId)).toBe(true);
});

test('a failed deletion is shown and can be repeated', async ({ app }) => {
  await app.signInAs('new');
  await app.injectFault({ kind: '503', path: '/account', method: 'DELETE', remainingCount: 1 });
  await openDeletion(app);
  await confirmDeletion(app);
  await expect(app.getByRole('alert')).toBeVisible();

  await app.tap('Delete my account');

  await expect(app.getButton('Continue with email')).toBeVisible();
});

test('deleting during onboarding has the worker revoke Apple’s token', async ({ app, page }) => {
  const email = createEmail();
  const listAuthorizedEmails = async (): Promise<string[]> =>
    (await (await page.request.get('/api/dev/oauth/apple/authorizations')).json()).emails;
  await app.launch();
  await continueWithProvider(app, 'Apple', email);
  await app.tap(/Delete this account/);
  expect(await listAuthorizedEmails()).toContain(email);

  await confirmDeletion(app);

  await expect.poll(listAuthorizedEmails).not.toContain(email);
});

test('the public page deletes an account by mailed code', async ({ app, page }) => {
  const { email, partnerId } = await app.createPartner('new');
  await page.goto(`http://localhost:${testEnvironment.API_PORT}/delete-account`);

  await app.getField('The email you sign in with').fill(email);
  await app.tap('Email me a code');
  const code = await waitForCode(app, email, 'Confirm your account deletion');
  await app.getField('6-digit code').fill(code);
  await app.tap('Delete my account for good');

  await expect(app.getByRole('heading', 'Your account is deleted')).toBeVisible();
  expect(isDeleted(partnerId)).toBe(true);
});
