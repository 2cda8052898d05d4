import type { Services } from '..';
import { clipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { deepLinks } from './deepLinks';
import { files } from './files';
import { imagePicker } from './imagePicker';
import { createPush } from './push';
import { createPushGateway } from './pushGateway';
import { secureRandom } from './secureRandom';
import { createSecureStorage } from './secureStorage';
import { share } from './share';
import { createStorage } from './storage';
import { systemBrowser } from './systemBrowser';

/**
 * Call once, while the entry point loads: it also registers the background push handlers, which
 * Android invokes without mounting a component.
 */
export const createNativeServices = ({ apiBaseUrl }: { apiBaseUrl: string }): Services => {
  // A separate database, so that clearing `storage` at sign-out keeps the installation's markers.
  const installationStorage = createStorage('installation');
  return {
    clipboard,
    connectivity: createConnectivity(apiBaseUrl),
    DatePicker,
    deepLinks,
    files,
    imagePicker,
    push: createPush({ gateway: createPushGateway(), installationStorage }),
    secureRandom,
    secureStorage: createSecureStorage(installationStorage),
    share,
    storage: createStorage('app'),
    systemBrowser,
  };
};
