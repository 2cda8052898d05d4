import notifee from '@notifee/react-native';
import { getApps } from '@react-native-firebase/app';
import * as Messaging from '@react-native-firebase/messaging';
import { createPushGateway } from './pushGateway.android';
import { PAYOUT_MESSAGE } from './testing/pushMessageFixture';

jest.mock('@notifee/react-native', () => require('./testing/notifeeMock').notifeeMock);
jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/messaging', () => ({
  getMessaging: jest.fn(),
  getToken: jest.fn(),
  onMessage: jest.fn(),
  onTokenRefresh: jest.fn(),
  setBackgroundMessageHandler: jest.fn(),
}));

const messaging = jest.mocked(Messaging);
const listener = jest.fn();

const createRemoteMessage = (data: object): Messaging.RemoteMessage => ({
  data: { ...data },
  fcmOptions: {},
});
const receiveInForeground = (data: object) =>
  messaging.onMessage.mock.lastCall?.[1](createRemoteMessage(data));
const receiveInBackground = (data: object) =>
  messaging.setBackgroundMessageHandler.mock.lastCall?.[1](createRemoteMessage(data));

beforeEach(() => jest.resetAllMocks());

describe('with google-services.json', () => {
  beforeEach(() => {
    jest.mocked(getApps).mockReturnValue([{ name: '[DEFAULT]' }] as ReturnType<typeof getApps>);
    jest.mocked(notifee.createChannel).mockImplementation(async channel => channel.id);
  });

  it('returns the FCM token', async () => {
    messaging.getToken.mockResolvedValue('fcm-1');

    expect(await createPushGateway().getToken()).toEqual({ platform: 'android', token: 'fcm-1' });
  });

  it('rejects when FCM is unreachable', async () => {
    messaging.getToken.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

    await expect(createPushGateway().getToken()).rejects.toThrow('SERVICE_NOT_AVAILABLE');
  });

  it('reports a refreshed token', () => {
    createPushGateway().subscribeToTokenChanges(listener);

    messaging.onTokenRefresh.mock.lastCall?.[1]('fcm-2');

    expect(listener).toHaveBeenCalledWith({ platform: 'android', token: 'fcm-2' });
  });

  it('displays a background message as a notification that opens the app', async () => {
    createPushGateway();

    await receiveInBackground(PAYOUT_MESSAGE);

    expect(notifee.displayNotification).toHaveBeenCalledWith({
      id: PAYOUT_MESSAGE.notificationId,
      title: PAYOUT_MESSAGE.title,
      body: PAYOUT_MESSAGE.body,
      data: PAYOUT_MESSAGE,
      android: expect.objectContaining({
        channelId: 'updates',
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      }),
    });
  });

  it('displays and reports a foreground message', async () => {
    createPushGateway().subscribeToMessages(listener);

    await receiveInForeground(PAYOUT_MESSAGE);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
    expect(listener).toHaveBeenCalledWith(PAYOUT_MESSAGE);
  });

  it('ignores an unrecognized message', async () => {
    createPushGateway().subscribeToMessages(listener);

    await receiveInForeground({ kind: 'tier' });
    await receiveInBackground({ kind: 'tier' });

    expect(notifee.displayNotification).not.toHaveBeenCalled();
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('without google-services.json', () => {
  beforeEach(() => {
    jest.mocked(getApps).mockReturnValue([]);
  });

  it('is unconfigured and makes no messaging call', () => {
    const gateway = createPushGateway();
    gateway.subscribeToMessages(listener)();
    gateway.subscribeToTokenChanges(listener)();

    expect(gateway.isConfigured).toBe(false);
    expect(messaging.getMessaging).not.toHaveBeenCalled();
  });

  it('rejects a token request', async () => {
    await expect(createPushGateway().getToken()).rejects.toThrow('google-services.json');
  });
});
