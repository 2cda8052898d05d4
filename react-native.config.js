/** Firebase is Android's push client only; iOS registers with APNs directly. */
const ANDROID_ONLY = { platforms: { ios: null } };

module.exports = {
  dependencies: {
    '@react-native-firebase/app': ANDROID_ONLY,
    '@react-native-firebase/messaging': ANDROID_ONLY,
  },
};
