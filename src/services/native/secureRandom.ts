import type { SecureRandom } from '../secureRandom';

/** Installed by react-native-get-random-values, the first import of `index.js`. */
declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

export const secureRandom: SecureRandom = {
  getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
};
