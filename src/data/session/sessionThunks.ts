import { api } from '../api';
import { cacheRestored } from '../cache/responseCacheSlice';
import type { DataThunk } from '../dependencies';
import { isTransientError, toApiError } from '../network/apiError';
import { signedIn, signedOut } from './sessionSlice';
import type { Tokens } from './tokenStore';

const ENDED_SESSION_KEY = 'endedSession';

export const restoreSession =
  (): DataThunk<Promise<void>> =>
  async (dispatch, _, { tokenStore, cacheStorage }) => {
    await Promise.allSettled([tokenStore.restore()]);
    const accountKey = tokenStore.getAccountKey();
    dispatch(cacheRestored(await cacheStorage.load(accountKey).catch(() => [])));
    dispatch(accountKey ? signedIn() : signedOut({ hasExpired: false }));
  };

/**
 * Posts `body` to a route that answers with tokens, and signs in. It bypasses RTK Query, which
 * would keep the password and the tokens in the store.
 */
export const requestSession =
  (url: string, body: object): DataThunk<Promise<void>> =>
  async (dispatch, _, { tokenStore, httpClient }) => {
    await tokenStore.start(await httpClient.request<Tokens>({ url, method: 'POST', body }));
    dispatch(api.util.resetApiState());
    dispatch(signedIn());
  };

/** Removes the tokens and every cached response from the phone. */
export const discardSession =
  (reason: { hasExpired: boolean }): DataThunk<Promise<void>> =>
  async (dispatch, _, { tokenStore, cacheStorage }) => {
    const removals = [tokenStore.clear(), cacheStorage.clear()];
    dispatch(signedOut(reason));
    dispatch(api.util.resetApiState());
    await Promise.allSettled(removals);
  };

/** Asks the server to revoke a session that ended on this phone; until then it still gets pushes. */
export const revokeEndedSession =
  (): DataThunk<Promise<void>> =>
  async (_, __, { services: { secureStorage }, httpClient }) => {
    const refreshToken = await secureStorage.getItem(ENDED_SESSION_KEY).catch(() => null);
    if (refreshToken === null) {
      return;
    }
    const isSettled = await httpClient
      .request({ url: '/auth/logout', method: 'POST', body: { refreshToken } })
      .then(
        () => true,
        error => !isTransientError(toApiError(error)),
      );
    if (isSettled) {
      await secureStorage.removeItem(ENDED_SESSION_KEY);
    }
  };

/** Signs out at once, also when offline. */
export const signOut =
  (): DataThunk<Promise<void>> =>
  async (dispatch, _, { tokenStore, services }) => {
    const refreshToken = tokenStore.getTokens()?.refreshToken;
    await dispatch(discardSession({ hasExpired: false }));
    if (refreshToken) {
      await services.secureStorage.setItem(ENDED_SESSION_KEY, refreshToken);
      await dispatch(revokeEndedSession());
    }
  };
