import { Linking } from 'react-native';
import type { DeepLinks } from '../deepLinks';

export const deepLinks: DeepLinks = {
  async getInitialUrl() {
    return (await Linking.getInitialURL()) ?? null;
  },
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
