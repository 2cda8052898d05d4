import NativeClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

it('writes the text to the system clipboard', async () => {
  await clipboard.setText('https://broker.example/?ref=AB12');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('https://broker.example/?ref=AB12');
});

it('rejects when the native call throws', async () => {
  jest.mocked(NativeClipboard.setString).mockImplementationOnce(() => {
    throw new Error('Clipboard unavailable');
  });

  await expect(clipboard.setText('text')).rejects.toThrow('Clipboard unavailable');
});
