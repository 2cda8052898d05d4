import { createFakeStorage } from '../../../test/fakeServices';
import { createCacheStorage } from './cacheStorage';
import { MAX_CACHE_SIZE, MAX_CACHED_RESPONSES, selectEvictions } from './responseCacheThunks';

const createResponse = (url: string, fetchedAt: number, size = 2) => ({
  url,
  queryKey: url,
  fetchedAt,
  size,
  data: {},
});

describe('selectEvictions', () => {
  test('evicts the oldest responses past the size limit', () => {
    const responses = [1, 2, 3].map(time => createResponse(`/${time}`, time, MAX_CACHE_SIZE / 2));

    expect(selectEvictions(responses)).toEqual([responses[0]]);
  });

  test('evicts the oldest responses past the count limit', () => {
    const responses = Array.from({ length: MAX_CACHED_RESPONSES + 1 }, (_, time) =>
      createResponse(`/${time}`, time),
    );

    expect(selectEvictions(responses)).toEqual([responses[0]]);
  });

  test('keeps the account', () => {
    const responses = [createResponse('/me', 1), createResponse('/links', 2, MAX_CACHE_SIZE)];

    expect(selectEvictions(responses)).toEqual([]);
  });
});

describe('cacheStorage', () => {
  test('loads an entry of format version 1', async () => {
    const entry =
      '{"url":"/links","queryKey":"listLinks(undefined)","data":{"results":[]},"fetchedAt":5,"size":14}';
    const storage = createFakeStorage(new Map([['response:v1:account:/links', entry]]));

    expect(await createCacheStorage(storage).load('account')).toEqual([JSON.parse(entry)]);
  });

  test('deletes the responses of another account', async () => {
    const storage = createFakeStorage();
    await createCacheStorage(storage).save('first', createResponse('/links', 1));

    expect(await createCacheStorage(storage).load('second')).toEqual([]);
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('skips a corrupt entry and keeps the rest', async () => {
    const cacheStorage = createCacheStorage(
      createFakeStorage(new Map([['response:v1:account:/me', '{"url']])),
    );
    await cacheStorage.save('account', createResponse('/links', 1));

    expect(await cacheStorage.load('account')).toEqual([createResponse('/links', 1)]);
  });
});
