import { closeBrowser, openBrowser } from '@swan-io/react-native-browser';
import { systemBrowser } from './systemBrowser';

jest.mock('@swan-io/react-native-browser', () => ({
  openBrowser: jest.fn(),
  closeBrowser: jest.fn(),
}));

const SIGN_IN_URL = 'https://api.example/auth/google';

it('opens the URL with the close handler', async () => {
  const onClose = jest.fn();

  await systemBrowser.open(SIGN_IN_URL, onClose);

  expect(openBrowser).toHaveBeenCalledWith(SIGN_IN_URL, { onClose });
});

it('rejects when a browser is already open', async () => {
  jest.mocked(openBrowser).mockRejectedValueOnce(new Error('already visible'));

  await expect(systemBrowser.open(SIGN_IN_URL)).rejects.toThrow('already visible');
});

it('closes the browser', () => {
  systemBrowser.close();

  expect(closeBrowser).toHaveBeenCalled();
});
