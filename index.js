import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { name as appName } from './app.json';
import { App } from './src/presentation/App';
import { createNativeServices } from './src/services/native';
import { createAppStore } from './src/store/createAppStore';

if (!Config.API_BASE_URL) {
  throw new Error('API_BASE_URL is not set. Copy .env.example to .env and rebuild the app.');
}
const apiBaseUrl = Config.API_BASE_URL.replace(/\/+$/, '');

// Also registers the background push handlers, so it must run while this module loads.
const services = createNativeServices({ apiBaseUrl });

// Android runs this module headless for a background push, which needs no store. It can also
// recreate the activity in the same process, which must reuse the store.
let store;

AppRegistry.registerComponent(appName, () => {
  store ??= createAppStore({ services, apiBaseUrl });
  return () => <App services={services} store={store} />;
});
