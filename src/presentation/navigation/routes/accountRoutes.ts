import { EmailAuthScreen } from '../../screens/auth/EmailAuthScreen';
import { PasswordResetScreen } from '../../screens/auth/PasswordResetScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import { ChangePasswordScreen } from '../../screens/profile/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/profile/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/profile/EditProfileScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { TradingAccountScreen } from '../../screens/profile/TradingAccountScreen';
import { VerifyEmailScreen } from '../../screens/profile/VerifyEmailScreen';
import type { StackRoute } from '../types';

export type AccountParams = {
  Welcome: undefined;
  EmailAuth: undefined;
  PasswordReset: { email: string };
  Profile: undefined;
  EditProfile: undefined;
  TradingAccount: undefined;
  VerifyEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

const passwordResetRoute: StackRoute = { name: 'PasswordReset', component: PasswordResetScreen };

export const signedOutRoutes: StackRoute[] = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'EmailAuth', component: EmailAuthScreen },
  passwordResetRoute,
];

/** For a signed-in user who has no partner yet. */
export const onboardingAccountRoutes: StackRoute[] = [
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  passwordResetRoute,
];

export const accountRoutes: StackRoute[] = [
  { name: 'Profile', component: ProfileScreen },
  { name: 'EditProfile', component: EditProfileScreen },
  { name: 'TradingAccount', component: TradingAccountScreen },
  { name: 'VerifyEmail', component: VerifyEmailScreen },
  { name: 'ChangePassword', component: ChangePasswordScreen },
  ...onboardingAccountRoutes,
];
