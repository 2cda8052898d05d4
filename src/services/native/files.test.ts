import { downloadFile, writeFile } from '@dr.pogodin/react-native-fs';
import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

describe('writeCacheFile', () => {
  const STATEMENT = {
    name: 'may.csv',
    mimeType: 'text/csv',
    content: 'a,b',
    encoding: 'utf8',
  } as const;

  it('writes the content to the cache directory', async () => {
    const file = await files.writeCacheFile(STATEMENT);

    expect(writeFile).toHaveBeenLastCalledWith('/cache/may.csv', 'a,b', 'utf8');
    expect(file).toEqual({ uri: 'file:///cache/may.csv', name: 'may.csv', mimeType: 'text/csv' });
  });

  it('replaces path separators and URL syntax in the name', async () => {
    const file = await files.writeCacheFile({ ...STATEMENT, name: '../50% off #1.csv' });

    expect(file.uri).toBe('file:///cache/..-50-off-1.csv');
  });

  it('rejects when the disk is full', async () => {
    jest.mocked(writeFile).mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(files.writeCacheFile(STATEMENT)).rejects.toThrow('ENOSPC');
  });
});

describe('downloadCacheFile', () => {
  const BANNER = { url: 'https://api.example/banner', name: 'banner.png', mimeType: 'image/png' };

  const mockResponseStatus = (statusCode: number) =>
    jest.mocked(downloadFile).mockReturnValueOnce({
      jobId: 1,
      promise: Promise.resolve({ jobId: 1, statusCode, bytesWritten: 10 }),
    });

  it('downloads to the cache directory', async () => {
    mockResponseStatus(200);

    const file = await files.downloadCacheFile(BANNER);

    expect(downloadFile).toHaveBeenLastCalledWith(
      expect.objectContaining({ fromUrl: BANNER.url, toFile: '/cache/banner.png' }),
    );
    expect(file.uri).toBe('file:///cache/banner.png');
  });

  it('rejects an error status, which the library resolves', async () => {
    mockResponseStatus(404);

    await expect(files.downloadCacheFile(BANNER)).rejects.toThrow('status 404');
  });
});
