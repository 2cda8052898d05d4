import notifee, { EventType } from '@notifee/react-native';
import { observePresses } from './pushPresses';
import { PAYOUT_MESSAGE } from './testing/pushMessageFixture';

jest.mock('@notifee/react-native', () => require('./testing/notifeeMock').notifeeMock);

const PRESS_DETAIL = {
  notification: { data: { ...PAYOUT_MESSAGE } },
  pressAction: { id: 'default' },
};

const emitForegroundEvent = (type: EventType) =>
  jest.mocked(notifee.onForegroundEvent).mock.lastCall?.[0]({ type, detail: PRESS_DETAIL });
const emitBackgroundEvent = (type: EventType) =>
  jest.mocked(notifee.onBackgroundEvent).mock.lastCall?.[0]({ type, detail: PRESS_DETAIL });
const flushPromises = () => new Promise<void>(resolve => setImmediate(resolve));

const listener = jest.fn();

beforeEach(() => jest.resetAllMocks());

it('reports a tap in the foreground', () => {
  observePresses()(listener);

  emitForegroundEvent(EventType.PRESS);

  expect(listener.mock.calls).toEqual([[PAYOUT_MESSAGE]]);
});

it('ignores a dismissal', () => {
  observePresses()(listener);

  emitForegroundEvent(EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

it('holds a background tap for the first subscriber only', async () => {
  const subscribe = observePresses();
  const secondListener = jest.fn();
  await emitBackgroundEvent(EventType.PRESS);

  subscribe(listener);
  subscribe(secondListener);

  expect(listener.mock.calls).toEqual([[PAYOUT_MESSAGE]]);
  expect(secondListener).not.toHaveBeenCalled();
});

it('reports the tap that launched the app', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(PRESS_DETAIL);

  observePresses()(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[PAYOUT_MESSAGE]]);
});

it('reports a tap once when it is both an event and the initial notification', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(PRESS_DETAIL);
  const subscribe = observePresses();
  await emitBackgroundEvent(EventType.PRESS);

  subscribe(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports later taps when reading the initial notification fails', async () => {
  jest.mocked(notifee.getInitialNotification).mockRejectedValue(new Error('No activity'));
  observePresses()(listener);
  await flushPromises();

  emitForegroundEvent(EventType.PRESS);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('stops reporting after unsubscribe', () => {
  const unsubscribe = observePresses()(listener);

  unsubscribe();
  emitForegroundEvent(EventType.PRESS);

  expect(listener).not.toHaveBeenCalled();
});
