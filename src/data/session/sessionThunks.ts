import { api } from '../api';
import { cacheRestored } from '../cache/responseCacheSlice';
import type { DataThunk } from '../dependencies';
import { signedIn, signedOut } from './sessionSlice';
import type { Tokens } from './tokenStore';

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

/** Signs out at once, also when offline, and asks the server to revoke the session. */
export const signOut =
  (): DataThunk<Promise<void>> =>
  async (dispatch, _, { tokenStore, httpClient }) => {
    const body = { refreshToken: tokenStore.getTokens()?.refreshToken };
    await dispatch(discardSession({ hasExpired: false }));
    await Promise.allSettled([httpClient.request({ url: '/auth/logout', method: 'POST', body })]);
  };
