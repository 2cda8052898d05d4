import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../session/sessionSlice';

export interface CachedResponse {
  url: string;
  /** RTK Query's key for the endpoint and arguments that produce `url`. */
  queryKey: string;
  fetchedAt: number;
  /** The length of `data` as JSON. */
  size: number;
  data: unknown;
}

export type ResponseCacheState = Record<string, CachedResponse>;

const initialState: ResponseCacheState = {};

/** The last response to each GET, which a screen shows until a fresh one arrives. */
export const responseCacheSlice = createSlice({
  name: 'responseCache',
  initialState,
  reducers: {
    cacheRestored: (_, action: PayloadAction<CachedResponse[]>) =>
      Object.fromEntries(action.payload.map(response => [response.queryKey, response])),
    responseCached: (state, action: PayloadAction<CachedResponse>) => {
      state[action.payload.queryKey] = action.payload;
    },
    responsesEvicted: (state, action: PayloadAction<string[]>) => {
      action.payload.forEach(queryKey => delete state[queryKey]);
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { cacheRestored, responseCached, responsesEvicted } = responseCacheSlice.actions;
