import type { SystemBrowser } from '../../../src/services/systemBrowser';

const CLOSE_POLL_INTERVAL_MS = 200;

let popup: Window | null = null;

export const browserSystemBrowser: SystemBrowser = {
  open: async (url, onClose) => {
    // This cookie makes the dev server end the flow on deep-link.html instead of the app's scheme.
    document.cookie = 'isPreview=true; path=/';
    popup = window.open(url, 'systemBrowser', 'popup,width=420,height=640');
    if (!popup) {
      throw new Error('The browser blocked the sign-in popup.');
    }
    const timer = setInterval(() => {
      if (popup?.closed) {
        clearInterval(timer);
        onClose?.();
      }
    }, CLOSE_POLL_INTERVAL_MS);
  },
  close: () => popup?.close(),
};
