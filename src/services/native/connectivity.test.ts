import NetInfo from '@react-native-community/netinfo';
import type { NetInfoState } from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const API_BASE_URL = 'https://api.example';

it("probes the app's own server", () => {
  createConnectivity(API_BASE_URL);

  expect(NetInfo.configure).toHaveBeenLastCalledWith({
    reachabilityUrl: 'https://api.example/health',
    reachabilityMethod: 'HEAD',
    useNativeReachability: false,
  });
});

it.each([
  { isConnected: true, isInternetReachable: true, expected: true },
  { isConnected: true, isInternetReachable: null, expected: true },
  { isConnected: null, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: null, expected: false },
])(
  'reports $expected for isConnected $isConnected and isInternetReachable $isInternetReachable',
  ({ expected, ...state }) => {
    const listener = jest.fn();
    createConnectivity(API_BASE_URL).subscribe(listener);

    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);

    expect(listener).toHaveBeenCalledWith(expected);
  },
);

it('removes the NetInfo listener on unsubscribe', () => {
  const removeListener = jest.fn();
  jest.mocked(NetInfo.addEventListener).mockReturnValueOnce(removeListener);

  createConnectivity(API_BASE_URL).subscribe(jest.fn())();

  expect(removeListener).toHaveBeenCalled();
});
