import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { DataThunk, Dependencies } from '../dependencies';
import {
  cacheRestored,
  responseCached,
  responsesEvicted,
  type CachedResponse,
  type ResponseCacheState,
} from './responseCacheSlice';

export const MAX_CACHE_SIZE = 2_000_000;
export const MAX_CACHED_RESPONSES = 200;
/** The app cannot open without it, so it is never evicted. */
const ACCOUNT_URL = '/me';

type CacheThunk = ThunkAction<
  Promise<void>,
  { responseCache: ResponseCacheState },
  Dependencies,
  UnknownAction
>;

/** Returns the oldest responses, those that exceed either limit. */
export const selectEvictions = (responses: CachedResponse[]): CachedResponse[] => {
  let totalSize = 0;
  return [...responses]
    .sort((first, second) => second.fetchedAt - first.fetchedAt)
    .filter((response, index) => {
      totalSize += response.size;
      const isOverLimit = totalSize > MAX_CACHE_SIZE || index >= MAX_CACHED_RESPONSES;
      return isOverLimit && response.url !== ACCOUNT_URL;
    });
};

export const cacheResponse =
  (entry: Pick<CachedResponse, 'url' | 'queryKey' | 'data'>): CacheThunk =>
  async (dispatch, getState, { tokenStore, cacheStorage }) => {
    const accountKey = tokenStore.getAccountKey();
    if (!accountKey) {
      return;
    }
    const response = { ...entry, fetchedAt: Date.now(), size: JSON.stringify(entry.data).length };
    dispatch(responseCached(response));
    // A failed write, as on a full disk, only costs the offline copy.
    const writes = [cacheStorage.save(accountKey, response)];
    const evictions = selectEvictions(Object.values(getState().responseCache));
    if (evictions.length > 0) {
      dispatch(responsesEvicted(evictions.map(({ queryKey }) => queryKey)));
      writes.push(cacheStorage.remove(accountKey, evictions));
    }
    await Promise.allSettled(writes);
  };

export const clearResponseCache =
  (): DataThunk<Promise<void>> =>
  async (dispatch, _, { cacheStorage }) => {
    dispatch(cacheRestored([]));
    await Promise.allSettled([cacheStorage.clear()]);
  };
