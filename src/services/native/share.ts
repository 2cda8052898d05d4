import { Linking } from 'react-native';
import NativeShare from 'react-native-share';
import type { Share } from '../share';

export const share: Share = {
  async shareText({ message, subject }) {
    await NativeShare.open({ message, subject, failOnCancel: false });
  },
  async shareFile(file) {
    await NativeShare.open({ url: file.uri, type: file.mimeType, failOnCancel: false });
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
