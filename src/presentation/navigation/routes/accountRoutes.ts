import { EmailAuthScreen } from '../../screens/auth/EmailAuthScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import type { StackRoute } from '../types';

export type AccountParams = {
  Welcome: undefined;
  EmailAuth: undefined;
  Profile: undefined;
  TradingAccount: undefined;
};

export const signedOutRoutes: StackRoute[] = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'EmailAuth', component: EmailAuthScreen },
];

export const accountRoutes: StackRoute[] = [];

/** For a signed-in user who has no partner yet. */
export const onboardingAccountRoutes: StackRoute[] = [];
