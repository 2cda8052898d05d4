import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import type { AxiosAdapter } from 'axios';
import { AppState } from 'react-native';
import { api } from '../data/api';
import { createAssistantMiddleware } from '../data/assistant/assistantMiddleware';
import { assistantSlice } from '../data/assistant/assistantSlice';
import { createCacheStorage } from '../data/cache/cacheStorage';
import { responseCacheSlice } from '../data/cache/responseCacheSlice';
import type { Dependencies } from '../data/dependencies';
import { createHttpClient } from '../data/network/httpClient';
import { preferencesSlice, restorePreferences } from '../data/preferences';
import {
  connectivityChanged,
  reachabilityChanged,
  sessionSlice,
} from '../data/session/sessionSlice';
import { discardSession, restoreSession, revokeEndedSession } from '../data/session/sessionThunks';
import { createTokenStore } from '../data/session/tokenStore';
import type { Services } from '../services';
import { featureRefreshMiddleware, responseCacheMiddleware } from './apiMiddleware';

interface Options {
  services: Services;
  apiBaseUrl: string;
  /** Replaces axios's transport. */
  httpAdapter?: AxiosAdapter;
}

const rootReducer = combineSlices(
  api,
  assistantSlice,
  preferencesSlice,
  responseCacheSlice,
  sessionSlice,
);

const configureAppStore = (dependencies: Dependencies) =>
  configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both walk the whole cache on every action, which stalls debug builds.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        api.middleware,
        responseCacheMiddleware,
        featureRefreshMiddleware,
        createAssistantMiddleware(dependencies),
      ),
  });

export type AppStore = ReturnType<typeof configureAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type RootState = ReturnType<typeof rootReducer>;

/** Builds the store and starts restoring the preferences, the session and the response cache. */
export const createAppStore = ({ services, apiBaseUrl, httpAdapter }: Options): AppStore => {
  const tokenStore = createTokenStore(services.secureStorage);
  const httpClient = createHttpClient({
    baseUrl: apiBaseUrl,
    adapter: httpAdapter,
    tokenStore,
    onReachabilityChange: isReachable => store.dispatch(reachabilityChanged(isReachable)),
    onSessionExpired: () => store.dispatch(discardSession({ hasExpired: true })),
  });
  const cacheStorage = createCacheStorage(services.storage);
  const store = configureAppStore({ services, httpClient, tokenStore, cacheStorage });

  setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
    const appStateSubscription = AppState.addEventListener('change', state =>
      dispatch(state === 'active' ? onFocus() : onFocusLost()),
    );
    const unsubscribeFromConnectivity = services.connectivity.subscribe(isReachable => {
      const wasReachable = !store.getState().session.isOffline;
      dispatch(connectivityChanged(isReachable));
      if (isReachable) {
        void store.dispatch(revokeEndedSession());
      }
      if (isReachable !== wasReachable) {
        dispatch(isReachable ? onOnline() : onOffline());
      }
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromConnectivity();
    };
  });

  void store.dispatch(restorePreferences()).then(() => store.dispatch(restoreSession()));
  return store;
};
