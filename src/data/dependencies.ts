import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../services';
import type { CacheStorage } from './cache/cacheStorage';
import type { HttpClient } from './network/httpClient';
import type { TokenStore } from './session/tokenStore';

/** The thunk `extraArgument`. */
export interface Dependencies {
  services: Services;
  httpClient: HttpClient;
  tokenStore: TokenStore;
  cacheStorage: CacheStorage;
}

export type DataThunk<Result> = ThunkAction<Result, unknown, Dependencies, UnknownAction>;
