import { randomUUID } from 'node:crypto';
import testLogins from '../../dev/testLogins.json';
import type { AppDriver } from './AppDriver';

export const createEmail = (): string => `partner-${randomUUID().slice(0, 8)}@example.com`;

/** From Welcome to the first onboarding step. */
export const registerWithEmail = async (app: AppDriver, email = createEmail()): Promise<void> => {
  await app.tap('Continue with email');
  await app.getField('Email').fill(email);
  await app.getField('Password').fill(testLogins.password);
  await app.tap('Create account');
};

export const chooseCountry = async (app: AppDriver, country: string): Promise<void> => {
  await app.tap(/^Country/);
  await app.getField('Search countries').fill(country);
  await app
    .getByRole('radio', new RegExp(`^${country}`))
    .first()
    .click();
};

/** From the first onboarding step to the last, with the disclosure acknowledged. */
export const fillOnboarding = async (app: AppDriver): Promise<void> => {
  await app.getField('Display name').fill('Ada Obi');
  await chooseCountry(app, 'Kenya');
  await app.tap('Continue');
  await app.getByRole('radio', 'Social media and video').click();
  await app.tap('Continue');
  await app.getByRole('checkbox').click();
};

export const completeOnboarding = async (app: AppDriver): Promise<void> => {
  await fillOnboarding(app);
  await app.tap('Create my link');
};
