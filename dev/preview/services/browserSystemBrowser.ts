import type { SystemBrowser } from '../../../src/services/systemBrowser';

let popup: Window | null = null;

export const browserSystemBrowser: SystemBrowser = {
  open: async url => {
    popup = window.open(url);
  },
  close: () => popup?.close(),
};
