import { expect, type Page } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { runSql } from './database';

export const PROVIDERS = ['Google', 'Apple', 'Facebook'] as const;
export type ProviderName = (typeof PROVIDERS)[number];

/** Taps the provider's button and returns the popup that stands in for the system browser. */
export const openConsentPage = async (app: AppDriver, provider: ProviderName): Promise<Page> => {
  const popupEvent = app.page.waitForEvent('popup');
  await app.tap(`Continue with ${provider}`);
  return popupEvent;
};

/** The app closes the popup on the deep link, so this does not wait for the navigation. */
export const answerConsent = (popup: Page, buttonName: string): Promise<void> =>
  popup.getByRole('button', { name: buttonName }).click({ noWaitAfter: true });

export const grantConsent = async (popup: Page, email: string): Promise<void> => {
  await popup.getByLabel('Email', { exact: true }).fill(email);
  await answerConsent(popup, 'Continue');
};

export const continueWithProvider = async (
  app: AppDriver,
  provider: ProviderName,
  email: string,
): Promise<void> => grantConsent(await openConsentPage(app, provider), email);

export const signInWithEmail = async (app: AppDriver, email: string, password: string) => {
  await app.tap('Continue with email');
  await app.getByRole('tab', 'Sign in').click();
  await app.getField('Email').fill(email);
  await app.getField('Password').fill(password);
  await app.tap('Sign in');
};

export const openProfile = (app: AppDriver): Promise<void> => app.tap('Open your profile');

export const signOutFromProfile = async (app: AppDriver): Promise<void> => {
  await app.tap('Sign out');
  await app.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
};

export const confirmDeletion = async (app: AppDriver): Promise<void> => {
  await app.getByRole('checkbox').click();
  await app.tap('Delete my account');
};

/** Makes the user's sessions too old for a change that needs a fresh sign-in. */
export const ageSignIn = (email: string): void => {
  runSql(
    `UPDATE accounts_authsession SET authenticated_at = now() - interval '1 hour'
     WHERE user_id = (SELECT id FROM accounts_user WHERE email = :'email')`,
    { email },
  );
};

/** Returns the text of the latest mail with `subject`, once the worker has sent `count` of them. */
export const waitForMail = async (app: AppDriver, to: string, subject: string, count = 1) => {
  const listTexts = async (): Promise<string[]> => {
    const response = await app.page.request.get('/api/dev/mail/messages', { params: { to } });
    const mails: { subject: string; text: string }[] = (await response.json()).results;
    return mails.filter(mail => mail.subject === subject).map(mail => mail.text);
  };
  await expect.poll(listTexts).toHaveLength(count);
  return (await listTexts())[0]!;
};

export const waitForCode = async (...args: Parameters<typeof waitForMail>): Promise<string> =>
  /\b\d{6}\b/.exec(await waitForMail(...args))![0];
