import { closeBrowser, openBrowser } from '@swan-io/react-native-browser';
import type { SystemBrowser } from '../systemBrowser';

/** `SFSafariViewController` on iOS, a Custom Tab on Android. */
export const systemBrowser: SystemBrowser = {
  open: (url, onClose) => openBrowser(url, { onClose }),
  close: () => closeBrowser(),
};
