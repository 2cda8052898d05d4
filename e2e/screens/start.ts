import { chooseCountry, fillOnboarding, registerWithEmail } from '../support/onboarding';
import type { Scenario } from './scenario';

export const startScenarios: Scenario[] = [
  { name: 'welcome', open: app => app.getButton('Continue with email').waitFor() },
  { name: 'disclosure', open: app => app.tap(/Read the disclosure/) },
  {
    name: 'email-errors',
    open: async app => {
      await app.tap('Continue with email');
      await app.tap('Create account');
    },
  },
  {
    name: 'onboarding-closed-country',
    open: async app => {
      await registerWithEmail(app);
      await app.getField('Display name').fill('Ada Obi');
      await chooseCountry(app, 'United States of America');
    },
  },
  {
    name: 'onboarding-countries',
    open: async app => {
      await registerWithEmail(app);
      await app.tap(/^Country/);
    },
  },
  {
    name: 'onboarding-audience',
    open: async app => {
      await registerWithEmail(app);
      await fillOnboarding(app);
      await app.tap('Back');
    },
  },
  {
    name: 'onboarding-terms',
    open: async app => {
      await registerWithEmail(app);
      await fillOnboarding(app);
    },
  },
  ...(['busy', 'new', 'master', 'restricted', 'under_review', 'suspended'] as const).map(
    (persona): Scenario => ({
      name: `home-${persona}`,
      persona,
      open: app => app.getText('First-time traders').waitFor(),
    }),
  ),
];
