import type { Services } from '../../../src/services';
import { browserConnectivity } from './browserConnectivity';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDeepLinks } from './browserDeepLinks';
import { browserFiles } from './browserFiles';
import { browserImagePicker } from './browserImagePicker';
import { browserPush } from './browserPush';
import { browserClipboard, browserShare } from './browserShare';
import { browserSecureStorage, browserStorage } from './browserStorage';
import { browserSystemBrowser } from './browserSystemBrowser';

export const browserServices: Services = {
  clipboard: browserClipboard,
  connectivity: browserConnectivity,
  DatePicker: BrowserDatePicker,
  deepLinks: browserDeepLinks,
  files: browserFiles,
  imagePicker: browserImagePicker,
  push: browserPush,
  secureRandom: { getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)) },
  secureStorage: browserSecureStorage,
  share: browserShare,
  storage: browserStorage,
  systemBrowser: browserSystemBrowser,
};
