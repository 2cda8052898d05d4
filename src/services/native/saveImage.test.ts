import { copyFile, scanFile } from '@dr.pogodin/react-native-fs';
import NativeShare from 'react-native-share';
import { saveImage } from './saveImage';
import { mockAndroid } from './testing/mockAndroid';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  PicturesDirectoryPath: '/Pictures',
  copyFile: jest.fn(),
  scanFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const IMAGE = { uri: 'file:///cache/qr.png', name: 'qr.png', mimeType: 'image/png' };

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  it('exports to the Files app', async () => {
    expect(await saveImage(IMAGE)).toBe('saved');
    expect(NativeShare.open).toHaveBeenLastCalledWith(
      expect.objectContaining({ url: IMAGE.uri, saveToFiles: true }),
    );
  });

  it('reports a closed document picker as cancelled', async () => {
    const cancellation = Object.assign(new Error('CANCELLED'), { code: 'CANCELLED' });
    jest.mocked(NativeShare.open).mockRejectedValueOnce(cancellation);

    expect(await saveImage(IMAGE)).toBe('cancelled');
  });

  it('rejects on any other failure', async () => {
    jest.mocked(NativeShare.open).mockRejectedValueOnce(new Error('no data'));

    await expect(saveImage(IMAGE)).rejects.toThrow('no data');
  });
});

describe('on Android', () => {
  it('adds the image to the gallery under a unique name from Android 11', async () => {
    mockAndroid(30);
    jest.spyOn(Date, 'now').mockReturnValue(1234);

    expect(await saveImage(IMAGE)).toBe('saved');
    expect(copyFile).toHaveBeenLastCalledWith(IMAGE.uri, '/Pictures/1234-qr.png');
    expect(scanFile).toHaveBeenLastCalledWith('/Pictures/1234-qr.png');
  });

  it('rejects when the copy fails', async () => {
    mockAndroid(30);
    jest.mocked(copyFile).mockRejectedValueOnce(new Error('EACCES'));

    await expect(saveImage(IMAGE)).rejects.toThrow('EACCES');
  });

  it('opens the share sheet before Android 11', async () => {
    mockAndroid(29);

    expect(await saveImage(IMAGE)).toBe('delegated');
    expect(NativeShare.open).toHaveBeenLastCalledWith({
      url: IMAGE.uri,
      type: 'image/png',
      failOnCancel: false,
    });
  });
});
