import {
  isFulfilled,
  isRejectedWithValue,
  type Middleware,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from '../data/api';
import type { ResponseMeta } from '../data/api/baseApi';
import type { ResponseCacheState } from '../data/cache/responseCacheSlice';
import { cacheResponse } from '../data/cache/responseCacheThunks';
import type { Dependencies } from '../data/dependencies';
import { toApiError } from '../data/network/apiError';

interface State {
  api: ReturnType<typeof api.reducer>;
  responseCache: ResponseCacheState;
}

interface QueryMeta {
  requestId: string;
  arg: { queryCacheKey?: string };
  baseQueryMeta?: ResponseMeta;
}

type AppMiddleware = Middleware<object, State, ThunkDispatch<State, Dependencies, UnknownAction>>;

/** Copies each GET response into the response cache. */
export const responseCacheMiddleware: AppMiddleware = store => next => action => {
  const result = next(action);
  if (isFulfilled(action)) {
    const { requestId, arg, baseQueryMeta } = action.meta as QueryMeta;
    const url = baseQueryMeta?.cacheUrl;
    const queryKey = arg?.queryCacheKey;
    // A request that outlived its session no longer has an entry.
    if (url && queryKey && store.getState().api.queries[queryKey]?.requestId === requestId) {
      void store.dispatch(cacheResponse({ url, queryKey, data: action.payload }));
    }
  }
  return result;
};

/** A refused feature means that the cached flags are stale. */
export const featureRefreshMiddleware: AppMiddleware = store => next => action => {
  const result = next(action);
  if (isRejectedWithValue(action) && toApiError(action.payload).code === 'feature_unavailable') {
    store.dispatch(api.util.invalidateTags(['me']));
  }
  return result;
};
