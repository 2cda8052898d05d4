import { Linking } from 'react-native';
import NativeShare from 'react-native-share';
import { share } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('shares text as a message that can be cancelled', async () => {
  await share.shareText({ message: 'Join me', subject: 'Invitation' });

  expect(NativeShare.open).toHaveBeenLastCalledWith({
    message: 'Join me',
    subject: 'Invitation',
    failOnCancel: false,
  });
});

it('shares a file with its type and without text', async () => {
  await share.shareFile({ uri: 'file:///cache/qr.png', name: 'qr.png', mimeType: 'image/png' });

  expect(NativeShare.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/qr.png',
    type: 'image/png',
    failOnCancel: false,
  });
});

it('rejects when the share sheet cannot open', async () => {
  jest.mocked(NativeShare.open).mockRejectedValueOnce(new Error('not_available'));

  await expect(share.shareText({ message: 'Join me' })).rejects.toThrow('not_available');
});

it('opens a URL in the app that handles it', async () => {
  await share.openUrl('whatsapp://send?text=Hi');

  expect(Linking.openURL).toHaveBeenCalledWith('whatsapp://send?text=Hi');
});

it('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(share.openUrl('tg://msg?text=Hi')).rejects.toThrow('Unable to open URL');
});
