import { createFakeStorage } from '../../../test/fakeServices';
import { createFakeTransport, type FakeResponse } from '../../../test/fakeTransport';
import { createTokenStore } from '../session/tokenStore';
import { createHttpClient } from './httpClient';

const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };

/** Returns a client whose access token has expired. */
const createExpiredClient = async (
  respondToRefresh: () => FakeResponse | Promise<FakeResponse>,
) => {
  const tokenStore = createTokenStore(createFakeStorage());
  await tokenStore.start({ accessToken: 'old-access', refreshToken: 'old-refresh' });
  const refresh = jest.fn(respondToRefresh);
  const onSessionExpired = jest.fn();
  const adapter = createFakeTransport(({ url, headers }) => {
    if (url === '/auth/refresh') {
      return refresh();
    }
    return headers.Authorization === 'Bearer new-access' ? { data: url } : { status: 401 };
  });
  const client = createHttpClient({
    baseUrl: '',
    tokenStore,
    adapter,
    onSessionExpired,
    onReachabilityChange: jest.fn(),
  });
  return { client, tokenStore, refresh, onSessionExpired };
};

test('concurrent 401s share one refresh', async () => {
  const { client, refresh } = await createExpiredClient(() => ({ data: NEW_TOKENS }));

  const results = await Promise.all(['/a', '/b', '/c'].map(url => client.request({ url })));

  expect(results).toEqual(['/a', '/b', '/c']);
  expect(refresh).toHaveBeenCalledTimes(1);
});

test('a refused refresh ends the session', async () => {
  const { client, onSessionExpired } = await createExpiredClient(() => ({ status: 401 }));

  await expect(client.request({ url: '/a' })).rejects.toMatchObject({ status: 401 });

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test.each<FakeResponse>(['unreachable', { status: 503 }, { status: 429 }])(
  'a refresh that fails with %j keeps the session',
  async response => {
    const { client, onSessionExpired } = await createExpiredClient(() => response);

    await expect(client.request({ url: '/a' })).rejects.toBeDefined();

    expect(onSessionExpired).not.toHaveBeenCalled();
  },
);

test('a refresh that finishes after sign-out stores no tokens', async () => {
  const { client, tokenStore } = await createExpiredClient(async () => {
    await tokenStore.clear();
    return { data: NEW_TOKENS };
  });

  await expect(client.request({ url: '/a' })).rejects.toMatchObject({ status: 401 });

  expect(tokenStore.getTokens()).toBeUndefined();
});
