import notifee, { AuthorizationStatus } from '@notifee/react-native';
import type { NotificationSettings } from '@notifee/react-native';
import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';
import { Linking } from 'react-native';
import { createPush } from './push';
import { mockAndroid } from './testing/mockAndroid';

jest.mock('@notifee/react-native', () => require('./testing/notifeeMock').notifeeMock);

const launchApp = ({ isConfigured = true } = {}) =>
  createPush({
    gateway: {
      isConfigured,
      getToken: jest.fn(),
      subscribeToMessages: jest.fn(),
      subscribeToTokenChanges: jest.fn(),
    },
    installationStorage: createAsyncStorage('installation'),
  });

const mockAuthorizationStatus = (authorizationStatus: AuthorizationStatus) => {
  const settings = { authorizationStatus } as NotificationSettings;
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue(settings);
  jest.mocked(notifee.requestPermission).mockResolvedValue(settings);
};

beforeEach(() => {
  jest.clearAllMocks();
  clearAllMockStorages();
});
afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ] as const)('reports %s as %s', async (statusName, expectedPermission) => {
    mockAuthorizationStatus(AuthorizationStatus[statusName]);

    expect(await launchApp().getPermission()).toBe(expectedPermission);
  });

  it("returns the user's answer to a request", async () => {
    mockAuthorizationStatus(AuthorizationStatus.AUTHORIZED);

    expect(await launchApp().requestPermission()).toBe('granted');
  });

  it("opens the app's settings", async () => {
    await launchApp().openSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('on Android', () => {
  beforeEach(() => {
    mockAndroid(33);
    mockAuthorizationStatus(AuthorizationStatus.DENIED);
  });

  it('reports undetermined before the first request', async () => {
    expect(await launchApp().getPermission()).toBe('undetermined');
  });

  it('reports denied after a refusal in an earlier launch', async () => {
    await launchApp().requestPermission();

    expect(await launchApp().getPermission()).toBe('denied');
  });

  it('reports denied before Android 13, which has no dialog', async () => {
    mockAndroid(32);

    expect(await launchApp().getPermission()).toBe('denied');
  });

  it('opens the notification settings', async () => {
    await launchApp().openSettings();

    expect(notifee.openNotificationSettings).toHaveBeenCalled();
  });
});

describe('without a push configuration', () => {
  it('reports unavailable', async () => {
    expect(await launchApp({ isConfigured: false }).getPermission()).toBe('unavailable');
  });

  it('shows no permission dialog', async () => {
    expect(await launchApp({ isConfigured: false }).requestPermission()).toBe('unavailable');
    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });
});
