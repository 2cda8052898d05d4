import type { Clipboard } from './clipboard';
import type { Connectivity } from './connectivity';
import type { DatePicker } from './datePicker';
import type { DeepLinks } from './deepLinks';
import type { Files } from './files';
import type { ImagePicker } from './imagePicker';
import type { Push } from './push';
import type { SecureRandom } from './secureRandom';
import type { Share } from './share';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { SystemBrowser } from './systemBrowser';

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface Services {
  clipboard: Clipboard;
  connectivity: Connectivity;
  DatePicker: DatePicker;
  deepLinks: DeepLinks;
  files: Files;
  imagePicker: ImagePicker;
  push: Push;
  secureRandom: SecureRandom;
  secureStorage: SecureStorage;
  share: Share;
  storage: KeyValueStorage;
  systemBrowser: SystemBrowser;
}
