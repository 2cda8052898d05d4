import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity';

/** Call before any other use of NetInfo: `configure` drops the existing listeners. */
export const createConnectivity = (apiBaseUrl: string): Connectivity => {
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'HEAD',
    useNativeReachability: false,
  });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(state =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
};
