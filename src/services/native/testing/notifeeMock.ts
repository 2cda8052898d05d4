import { NativeModules } from 'react-native';

// Notifee subscribes to its native module on import.
NativeModules.NotifeeApiModule = { addListener: jest.fn(), removeListeners: jest.fn() };

/** Notifee's real constants with mocked methods. */
export const notifeeMock = {
  ...jest.requireActual<object>('@notifee/react-native'),
  __esModule: true,
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    openNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
  },
};
