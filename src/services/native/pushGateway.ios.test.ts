import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createPushGateway } from './pushGateway.ios';
import { PAYOUT_MESSAGE } from './testing/pushMessageFixture';

// Runs the library's real JavaScript over a mocked native module.
jest.mock('@react-native-community/push-notification-ios', () => {
  require('react-native').NativeModules.RNCPushNotificationIOS = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    requestPermissions: jest.fn(),
  };
  return jest.requireActual('@react-native-community/push-notification-ios');
});

const requestPermissions: jest.Mock = NativeModules.RNCPushNotificationIOS.requestPermissions;
const listener = jest.fn();

const emitRegistration = (deviceToken: string) =>
  DeviceEventEmitter.emit('remoteNotificationsRegistered', { deviceToken });

/** The native module adds `remote` and its own `notificationId` to what AppDelegate forwards. */
const emitRemoteNotification = (payload: object) =>
  DeviceEventEmitter.emit('remoteNotificationReceived', {
    payload,
    notificationId: 'native-uuid',
    remote: true,
  });

beforeEach(() => {
  jest.useFakeTimers();
  listener.mockClear();
  requestPermissions.mockResolvedValue({ alert: true, badge: true, sound: true });
});
afterEach(() => {
  DeviceEventEmitter.removeAllListeners();
  jest.useRealTimers();
});

describe('getToken', () => {
  it('returns the token that APNs issues', async () => {
    const tokenPromise = createPushGateway().getToken();

    emitRegistration('a1b2');

    expect(await tokenPromise).toEqual({ platform: 'ios', token: 'a1b2' });
  });

  it('rejects when registration fails', async () => {
    const tokenPromise = createPushGateway().getToken();

    DeviceEventEmitter.emit('remoteNotificationRegistrationError', {
      code: 3000,
      message: 'no valid "aps-environment" entitlement',
    });

    await expect(tokenPromise).rejects.toThrow('code 3000');
  });

  it('rejects when the authorization request fails', async () => {
    requestPermissions.mockRejectedValue(new Error('Push authorization request failed.'));

    await expect(createPushGateway().getToken()).rejects.toThrow('authorization');
  });

  it('rejects when APNs does not answer', async () => {
    const tokenPromise = createPushGateway().getToken();

    jest.advanceTimersByTime(15_000);

    await expect(tokenPromise).rejects.toThrow('timed out');
  });
});

it('reports a token only when it differs from the previous one', () => {
  createPushGateway().subscribeToTokenChanges(listener);

  ['a1b2', 'a1b2', 'c3d4'].forEach(emitRegistration);

  expect(listener.mock.calls).toEqual([[{ platform: 'ios', token: 'c3d4' }]]);
});

it("reports a foreground message with the server's notificationId", () => {
  createPushGateway().subscribeToMessages(listener);

  emitRemoteNotification({ ...PAYOUT_MESSAGE, aps: { sound: 'default' } });

  expect(listener).toHaveBeenCalledWith(PAYOUT_MESSAGE);
});

it('ignores an unrecognized message', () => {
  createPushGateway().subscribeToMessages(listener);

  emitRemoteNotification({ aps: { alert: 'Test' } });

  expect(listener).not.toHaveBeenCalled();
});
