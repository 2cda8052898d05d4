import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type FC } from 'react';
import type { Account } from '../../data/api';
import { InviteCodeContext } from '../components/onboarding/InviteCodeContext';
import { useAccountQuery } from '../hooks/useAccount';
import { useAppLink } from '../hooks/useAppLink';
import { useAppSelector } from '../redux/hooks';
import { RiskDisclosureScreen } from '../screens/compliance/RiskDisclosureScreen';
import { AccountLoadingScreen, SplashScreen } from '../screens/onboarding/AccountLoadingScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { useTheme } from '../theme';
import { accountRoutes, onboardingAccountRoutes, signedOutRoutes } from './routes/accountRoutes';
import { assistantRoutes } from './routes/assistantRoutes';
import { dashboardRoutes } from './routes/dashboardRoutes';
import { linkRoutes } from './routes/linkRoutes';
import { programmeRoutes } from './routes/programmeRoutes';
import { toolkitRoutes } from './routes/toolkitRoutes';
import { TabNavigator } from './TabNavigator';
import { filterRoutes, type RootStackParamList, type StackRoute } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const PARTNER_ROUTES: StackRoute[] = [
  { name: 'Tabs', component: TabNavigator },
  ...linkRoutes,
  ...dashboardRoutes,
  ...assistantRoutes,
  ...programmeRoutes,
  ...toolkitRoutes,
  ...accountRoutes,
];

/** The navigator closes any open screen that is missing from `routes`. */
const selectStack = (isSignedIn: boolean, account: Account | undefined) => {
  const createStack = (key: string, routes: StackRoute[]) => ({ key, routes });
  if (!isSignedIn) {
    return createStack('signedOut', signedOutRoutes);
  }
  if (!account) {
    return createStack('loading', [{ name: 'AccountLoading', component: AccountLoadingScreen }]);
  }
  if (!account.partner) {
    return createStack('onboarding', [
      { name: 'Onboarding', component: OnboardingScreen },
      ...onboardingAccountRoutes,
    ]);
  }
  return createStack('partner', filterRoutes(PARTNER_ROUTES, account.enabledFeatures));
};

export const RootNavigator: FC = () => {
  const { colors, scheme } = useTheme();
  const status = useAppSelector(state => state.session.status);
  const { key, routes } = selectStack(status === 'signedIn', useAccountQuery().data);
  const [inviteCode, setInviteCode] = useState('');
  useAppLink('invite', ({ code = '' }) => setInviteCode(code));

  if (status === 'restoring') {
    return <SplashScreen />;
  }
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <InviteCodeContext value={inviteCode}>
      {/* The key unmounts the previous stack's screens and sheets together with their account. */}
      <NavigationContainer
        key={key}
        theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      >
        <BottomSheetModalProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {routes.map(({ name, component }) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
            <Stack.Screen name="RiskDisclosure" component={RiskDisclosureScreen} />
          </Stack.Navigator>
        </BottomSheetModalProvider>
      </NavigationContainer>
    </InviteCodeContext>
  );
};
