import {
  answerConsent,
  continueWithProvider,
  grantConsent,
  openConsentPage,
  openProfile,
  PROVIDERS,
  signOutFromProfile,
} from './support/accounts';
import { AppDriver } from './support/AppDriver';
import { completeOnboarding, createEmail } from './support/onboarding';
import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.launch());

for (const provider of PROVIDERS) {
  test(`${provider} leads to onboarding the first time and to Home afterwards`, async ({ app }) => {
    const email = createEmail();

    await continueWithProvider(app, provider, email);
    await expect(app.getField('Display name')).toHaveValue('Sam Carter');
    await completeOnboarding(app);
    await openProfile(app);
    await signOutFromProfile(app);
    await continueWithProvider(app, provider, email);

    await expect(app.getText('Your link')).toBeVisible();
  });

  test(`cancelling at ${provider} returns to Welcome without an error`, async ({ app }) => {
    const popup = await openConsentPage(app, provider);

    await answerConsent(popup, 'Cancel');

    await expect.poll(() => popup.isClosed()).toBe(true);
    await expect(app.getButton('Continue with email')).toBeEnabled();
    await expect(app.getByRole('alert')).toBeHidden();
  });
}

test('closing the browser makes the buttons available again', async ({ app }) => {
  const popup = await openConsentPage(app, 'Google');
  await expect(app.getButton('Continue with Apple')).toBeDisabled();

  await popup.close();

  await expect(app.getButton('Continue with Apple')).toBeEnabled();
});

test('a provider error is explained', async ({ app }) => {
  await answerConsent(await openConsentPage(app, 'Apple'), 'Fail with a server error');

  await expect(app.getByRole('alert')).toContainText('Apple couldn’t sign you in.');
});

test('a Facebook account without an email can onboard', async ({ app }) => {
  const popup = await openConsentPage(app, 'Facebook');
  await popup.getByLabel('Don’t share my email').check();
  await grantConsent(popup, createEmail());

  await completeOnboarding(app);
  await openProfile(app);

  await expect(app.getText('Facebook')).toBeVisible();
  await expect(app.getButton('Verify')).toBeHidden();
});

test('an email that is in use and cannot be linked is explained', async ({ app }) => {
  const { email } = await app.createPartner('new');

  await continueWithProvider(app, 'Facebook', email);

  await expect(app.getByRole('alert')).toContainText('already has a Tributary account');
});

test('Google signs in to the verified account with the same email', async ({ app }) => {
  const { email } = await app.createPartner('new');

  await continueWithProvider(app, 'Google', email);

  await expect(app.getText('Your link')).toBeVisible();
});

test('the deep link completes a sign-in after the app was killed', async ({ app, page }) => {
  const popup = await openConsentPage(app, 'Facebook');
  await page.close();
  await grantConsent(popup, createEmail());
  const launchUrl = await popup.getByRole('link').getAttribute('href');

  const relaunchedApp = new AppDriver(popup);
  await relaunchedApp.launch(launchUrl!.slice('/?'.length));

  await expect(relaunchedApp.getField('Display name')).toHaveValue('Sam Carter');
});

test('a deep link that the app did not ask for is ignored', async ({ app, page }) => {
  const requestedUrls: string[] = [];
  page.on('request', request => requestedUrls.push(request.url()));

  await app.launch(
    `launchUrl=${encodeURIComponent('com.tributary.partners://oauth/callback?code=x')}`,
  );

  await expect(app.getButton('Continue with Google')).toBeEnabled();
  expect(requestedUrls.filter(url => url.endsWith('/token'))).toEqual([]);
});

test('a provider that the server does not offer is hidden', async ({ app, page }) => {
  await page.route('**/auth/providers', route => route.fulfill({ json: { providers: ['apple'] } }));

  await app.launch();

  await expect(app.getButton(/^Continue with/)).toHaveText([/email/, /Apple/]);
});

test('an unreachable server is explained, and the next tap works', async ({ app }) => {
  await app.getButton('Continue with Google').waitFor();
  await app.setOffline(true);
  await app.tap('Continue with Google');
  await expect(app.getByRole('alert')).toContainText('We can’t reach Tributary.');

  await app.setOffline(false);
  await continueWithProvider(app, 'Google', createEmail());

  await expect(app.getField('Display name')).toBeVisible();
});
