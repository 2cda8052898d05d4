import { Linking } from 'react-native';
import { deepLinks } from './deepLinks';

const CALLBACK_URL = 'com.tributary.partners://oauth/callback?code=abc';

it('returns the launch URL', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(CALLBACK_URL);

  expect(await deepLinks.getInitialUrl()).toBe(CALLBACK_URL);
});

it('returns null after a launch from the home screen', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(null);

  expect(await deepLinks.getInitialUrl()).toBeNull();
});

it('reports a URL that arrives while the app runs', () => {
  const listener = jest.fn();
  deepLinks.subscribe(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: CALLBACK_URL });

  expect(listener).toHaveBeenCalledWith(CALLBACK_URL);
});

it('removes the Linking listener on unsubscribe', () => {
  deepLinks.subscribe(jest.fn())();

  const subscription = jest.mocked(Linking.addEventListener).mock.results.at(-1)?.value;
  expect(subscription.remove).toHaveBeenCalled();
});
