import { testEnvironment } from '../../dev/scripts/environment';
import { ageSignIn, continueWithProvider, openProfile, signInWithEmail } from '../support/accounts';
import type { AppDriver, Persona } from '../support/AppDriver';
import { completeOnboarding, createEmail, registerWithEmail } from '../support/onboarding';
import type { Scenario } from './scenario';

const LONG_PROFILE_SQL = `
  UPDATE partner SET display_name = 'The Pan-African Trading and Investment Education Academy Ltd',
    country = 'CD', pending_plan_id = 'turnover', pending_plan_from = '2099-02-01'
  WHERE id = :'partnerId';
  UPDATE account_emailaddress SET verified = false
  WHERE user_id = (SELECT user_id FROM partner WHERE id = :'partnerId')`;

/** Opens Profile and taps each of `buttonNames` in turn. */
const createProfileScenario = (
  name: string,
  persona: Persona,
  buttonNames: (string | RegExp)[],
  setupSql?: string,
): Scenario => ({
  name,
  persona,
  setupSql,
  open: async app => {
    await openProfile(app);
    for (const buttonName of buttonNames) {
      await app.tap(buttonName);
    }
  },
});

const openPasswordReset = async (app: AppDriver) => {
  await signInWithEmail(app, createEmail(), 'forgotten');
  await app.tap('Forgot your password?');
};

const openReauthentication = async (app: AppDriver, email: string) => {
  await app.getTab('Home').waitFor();
  ageSignIn(email);
  await app.tap(/^Add your trading account/);
  await app.getField('Trading account ID').fill('CR55550001');
  await app.tap('Save');
  await app.getByRole('heading', 'Confirm it’s you').waitFor();
};

const joinWithGoogle = async (app: AppDriver): Promise<string> => {
  const email = createEmail();
  await continueWithProvider(app, 'Google', email);
  await completeOnboarding(app);
  return email;
};

export const accountScenarios: Scenario[] = [
  {
    name: 'auth-provider-error',
    open: async app => {
      await continueWithProvider(app, 'Facebook', (await app.createPartner('new')).email);
      await app.getByRole('alert').waitFor();
    },
  },
  {
    name: 'auth-offline',
    open: async app => {
      await app.setOffline(true);
      await app.launch();
      await app.getButton('Try again').waitFor();
    },
  },
  { name: 'auth-wrong-password', open: app => signInWithEmail(app, createEmail(), 'forgotten') },
  { name: 'auth-reset-email', open: openPasswordReset },
  {
    name: 'auth-reset-code',
    open: async app => {
      await openPasswordReset(app);
      await app.tap('Email me a code');
      await app.getField('6-digit code').fill('482193');
    },
  },
  {
    name: 'auth-confirm-password',
    persona: 'new',
    open: (app, { email }) => openReauthentication(app, email),
  },
  {
    name: 'auth-confirm-provider',
    open: async app => openReauthentication(app, await joinWithGoogle(app)),
  },
  createProfileScenario('profile', 'acceptance', []),
  createProfileScenario('profile-long', 'new', [], LONG_PROFILE_SQL),
  {
    name: 'profile-end',
    open: async app => {
      await joinWithGoogle(app);
      await openProfile(app);
      await app.getText(/^Tributary \d/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'profile-offline',
    persona: 'new',
    open: async app => {
      await openProfile(app);
      await app.setOffline(true);
      await app.returnToForeground();
      await app.getText('You’re offline.').waitFor();
    },
  },
  createProfileScenario('profile-edit', 'new', ['Edit']),
  createProfileScenario('profile-sign-out', 'new', ['Sign out']),
  createProfileScenario('profile-password', 'new', ['Change password', 'Save password']),
  createProfileScenario('profile-trading-account', 'acceptance', [/^Trading account/]),
  createProfileScenario('profile-verify', 'new', ['Verify'], LONG_PROFILE_SQL),
  createProfileScenario(
    'profile-verify-code',
    'new',
    ['Verify', 'I already have a code', 'Verify'],
    LONG_PROFILE_SQL,
  ),
  createProfileScenario('deletion-master', 'master', ['Delete account']),
  createProfileScenario('deletion-unticked', 'new', ['Delete account', 'Delete my account']),
  {
    name: 'deletion-onboarding',
    open: async app => {
      await registerWithEmail(app);
      await app.tap(/Delete this account/);
    },
  },
  ...(['delay', '503'] as const).map((kind): Scenario => ({
    name: `deletion-${kind}`,
    persona: 'new',
    open: async app => {
      await app.injectFault({ kind, path: '/account', delayMs: 30_000 });
      await openProfile(app);
      await app.tap('Delete account');
    },
  })),
  {
    name: 'deletion-web-page',
    open: async app => {
      await app.page.goto(`http://localhost:${testEnvironment.API_PORT}/delete-account`);
    },
  },
];
