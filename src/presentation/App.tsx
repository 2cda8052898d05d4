import type { FC } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Services } from '../services';
import type { AppStore } from '../store/createAppStore';
import { ToastHost } from './components/common';
import { ErrorBoundary } from './components/layout';
import { ServicesContext } from './hooks/useServices';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { AccountProvider } from './providers/AccountProvider';
import { ThemeProvider } from './providers/ThemeProvider';

interface Props {
  services: Services;
  store: AppStore;
}

export const App: FC<Props> = ({ services, store }) => (
  <GestureHandlerRootView>
    <Provider store={store}>
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary>
                  <AccountProvider>
                    <RootNavigator />
                  </AccountProvider>
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </ServicesContext>
    </Provider>
  </GestureHandlerRootView>
);
