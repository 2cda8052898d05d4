import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../clipboard';

export const clipboard: Clipboard = {
  async setText(text) {
    NativeClipboard.setString(text);
  },
};
