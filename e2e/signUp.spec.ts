import {
  chooseCountry,
  completeOnboarding,
  createEmail,
  fillOnboarding,
  registerWithEmail,
} from './support/onboarding';
import { runSql } from './support/database';
import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.launch());

test('check 1: a new email sign-up reaches Home with one live link and tier Bronze', async ({
  app,
}) => {
  await registerWithEmail(app);
  await completeOnboarding(app);

  await expect(app.getByTestId('link-address')).toHaveText(/^broker\.example\/\?ref=[A-Z2-7]{10}$/);
  await expect(app.getText('Live')).toBeVisible();
  await expect(app.getText('Bronze')).toBeVisible();
  await app.openTab('Links');
  await expect(app.getByTestId('link-card')).toHaveCount(1);
});

test('the risk disclosure opens offline before sign-in', async ({ app }) => {
  await app.setOffline(true);

  await app.tap(/Read the disclosure/);

  await expect(app.getByRole('heading', 'Earnings are not guaranteed')).toBeVisible();
});

test('an unreachable server leaves the sign-up form filled in, with a retry notice', async ({
  app,
}) => {
  const email = createEmail();
  await app.setOffline(true);

  await registerWithEmail(app, email);

  await expect(app.getByRole('alert')).toContainText('Check your connection and try again');
  await expect(app.getField('Email')).toHaveValue(email);
});

test('onboarding needs the acknowledgement', async ({ app }) => {
  await registerWithEmail(app);
  await fillOnboarding(app);
  await app.getByRole('checkbox').click();

  await app.tap('Create my link');

  await expect(app.getText('Tick the box to continue.')).toBeVisible();
});

test('onboarding records the acknowledged version', async ({ app }) => {
  const email = createEmail();
  await registerWithEmail(app, email);
  await completeOnboarding(app);
  await app.getTab('Home').waitFor();

  const versions = runSql(
    `SELECT version FROM disclosure_acknowledgement JOIN partner ON partner.id = partner_id
     JOIN accounts_user ON accounts_user.id = user_id WHERE email = :'email'`,
    { email },
  );

  expect(versions).toBe('1');
});

test('a closed country is refused at the country step', async ({ app }) => {
  await registerWithEmail(app);
  await app.getField('Display name').fill('Ada Obi');
  await chooseCountry(app, 'United States of America');

  await app.tap('Continue');

  await expect(app.getText(/isn’t taking sign-ups in this country/)).toBeVisible();
  await expect(app.getText('1 of 3')).toBeVisible();
});

test('an unknown invite code is reported under its field', async ({ app }) => {
  await registerWithEmail(app);
  await fillOnboarding(app);
  await app.getField('Invite code (optional)').fill('ZZZZ ZZZZ');

  await app.tap('Create my link');

  await expect(app.getText(/don’t recognise that invite code/)).toBeVisible();
});
