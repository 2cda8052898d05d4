import { launchImageLibrary } from 'react-native-image-picker';
import type { ImagePickerResponse } from 'react-native-image-picker';
import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const uri = 'file:///tmp/logo.png';

const pickWithResponse = (response: ImagePickerResponse) => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce(response);
  return imagePicker.pickImage();
};

it('requests one downscaled image in a compatible format', async () => {
  await pickWithResponse({ didCancel: true });

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    selectionLimit: 1,
    maxWidth: 1024,
    maxHeight: 1024,
    quality: 0.8,
    assetRepresentationMode: 'compatible',
  });
});

it('returns the image as a form part', async () => {
  const result = await pickWithResponse({
    assets: [{ uri, fileName: 'logo.png', type: 'image/png' }],
  });

  expect(result).toEqual({
    status: 'picked',
    image: { uri, formPart: { uri, name: 'logo.png', type: 'image/png' } },
  });
});

it('supplies a name and a type when the picker omits them', async () => {
  expect(await pickWithResponse({ assets: [{ uri }] })).toMatchObject({
    image: { formPart: { name: 'image.jpg', type: 'image/jpeg' } },
  });
});

it.each<[ImagePickerResponse, string]>([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'others' }, 'failed'],
  [{ errorCode: 'camera_unavailable' }, 'failed'],
  [{ assets: [] }, 'failed'],
])('reports %j as %s', async (response, expectedStatus) => {
  expect(await pickWithResponse(response)).toEqual({ status: expectedStatus });
});

it('reports a rejection as failed', async () => {
  jest.mocked(launchImageLibrary).mockRejectedValueOnce(new Error('No activity'));

  expect(await imagePicker.pickImage()).toEqual({ status: 'failed' });
});
