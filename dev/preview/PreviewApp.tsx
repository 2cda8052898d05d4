import type { FC } from 'react';
import { TextInput } from 'react-native';
import { api } from '../../src/data/api';
import { savePreferences } from '../../src/data/preferences';
import { requestSession, signOut } from '../../src/data/session/sessionThunks';
import { App } from '../../src/presentation/App';
import { createAppStore } from '../../src/store/createAppStore';
import { browserServices } from './services';
import { setOffline } from './services/browserConnectivity';
import { openDeepLink } from './services/browserDeepLinks';
import { deviceEvents } from './services/deviceEvents';

// The sheet's text input calls a method that react-native-web has under its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

const store = createAppStore({ services: browserServices, apiBaseUrl: `${location.origin}/api` });

const signOutIfSignedIn = async () => {
  if (store.getState().session.status === 'signedIn') {
    await store.dispatch(signOut());
  }
};

window.preview = {
  deviceEvents,
  signIn: async credentials => {
    await signOutIfSignedIn();
    await store.dispatch(requestSession('/auth/login', credentials));
  },
  isAccountLoading: () => api.endpoints.getAccount.select()(store.getState()).isLoading,
  signOut: signOutIfSignedIn,
  setOffline,
  setAppearance: appearance => store.dispatch(savePreferences({ appearance })),
  openDeepLink,
};

export const PreviewApp: FC = () => <App services={browserServices} store={store} />;
