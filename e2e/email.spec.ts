import {
  continueWithProvider,
  openProfile,
  signInWithEmail,
  signOutFromProfile,
  waitForCode,
  waitForMail,
} from './support/accounts';
import type { AppDriver } from './support/AppDriver';
import { completeOnboarding, createEmail, registerWithEmail } from './support/onboarding';
import { expect, test } from './support/test';

const NEW_PASSWORD = 'a-new-long-passphrase';

const openVerification = async (app: AppDriver): Promise<string> => {
  const email = createEmail();
  await app.launch();
  await registerWithEmail(app, email);
  await completeOnboarding(app);
  await openProfile(app);
  await app.tap('Verify');
  return email;
};

const submitReset = async (app: AppDriver, email: string, password = NEW_PASSWORD) => {
  await app.getField('6-digit code').fill(await waitForCode(app, email, 'Reset your password'));
  await app.getField('New password').fill(password);
  await app.tap('Save password');
};

const requestResetFromSignIn = async (app: AppDriver): Promise<string> => {
  const { email } = await app.createPartner('new');
  await app.launch();
  await signInWithEmail(app, ` ${email.toUpperCase()} `, 'forgotten');
  await app.tap('Forgot your password?');
  await app.tap('Email me a code');
  return email;
};

test('the code mailed at registration verifies the email', async ({ app }) => {
  const email = await openVerification(app);

  await app.tap('I already have a code');
  await app.getField('6-digit code').fill(await waitForCode(app, email, 'Verify your email'));
  await app.tap('Verify');

  await expect(app.getToast()).toContainText('Email verified');
  await expect(app.getText('Your email isn’t verified yet.')).toBeHidden();
});

test('a replaced code is refused and the new one is accepted', async ({ app }) => {
  const email = await openVerification(app);
  const firstCode = await waitForCode(app, email, 'Verify your email');
  await app.tap('Email me a code');
  const secondCode = await waitForCode(app, email, 'Verify your email', 2);

  await app.getField('6-digit code').fill(firstCode);
  await app.tap('Verify');
  await expect(app.getByRole('alert')).toContainText('That code is wrong or has expired.');
  await app.getField('6-digit code').fill(secondCode);
  await app.tap('Verify');

  await expect(app.getToast()).toContainText('Email verified');
});

test('a forgotten password is reset by code, which signs in', async ({ app }) => {
  await submitReset(app, await requestResetFromSignIn(app));

  await expect(app.getText('Your link')).toBeVisible();
});

test('a weak new password is explained and the code still works', async ({ app }) => {
  const email = await requestResetFromSignIn(app);

  await submitReset(app, email, 'password');
  await expect(app.getByRole('alert')).toContainText('too common');
  await submitReset(app, email);

  await expect(app.getText('Your link')).toBeVisible();
});

test('a changed password works at the next sign-in and sends a notice', async ({ app }) => {
  const { email, password } = await app.signInAs('new');
  await openProfile(app);
  await app.tap('Change password');

  await app.getField('Current password').fill(password);
  await app.getField('New password').fill(NEW_PASSWORD);
  await app.tap('Save password');
  await waitForMail(app, email, 'Your password was changed');
  await signOutFromProfile(app);
  await signInWithEmail(app, email, NEW_PASSWORD);

  await expect(app.getText('Your link')).toBeVisible();
});

test('a wrong current password keeps the session and the input', async ({ app }) => {
  await app.signInAs('new');
  await openProfile(app);
  await app.tap('Change password');

  await app.getField('Current password').fill('wrong');
  await app.getField('New password').fill(NEW_PASSWORD);
  await app.tap('Save password');

  await expect(app.getByRole('alert')).toContainText('That password isn’t right.');
  await expect(app.getField('New password')).toHaveValue(NEW_PASSWORD);
});

test('a partner who joined with Google can add a password', async ({ app }) => {
  const email = createEmail();
  await app.launch();
  await continueWithProvider(app, 'Google', email);
  await completeOnboarding(app);
  await openProfile(app);

  await app.tap(/^Add a password/);
  await app.tap('Email me a code');
  await submitReset(app, email);

  await expect(app.getButton('Change password')).toBeVisible();
});

test('the control panel shows the mail', async ({ app, page }) => {
  const { email } = await app.createPartner('new');
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  await page.request.post('/api/auth/password/code', { data: { email } });

  await expect(page.getByRole('group').filter({ hasText: email })).toContainText(/\d{6}/);
});
