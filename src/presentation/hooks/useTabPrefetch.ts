import { useEffect } from 'react';
import { api, type Feature } from '../../data/api';
import { useAppDispatch } from '../redux/hooks';
import { useAccount } from './useAccount';

const OPTIONS = { ifOlderThan: 60 };

/** The arguments equal those of each tab's default view, so that both share a cache entry. */
const listPrefetches = (features: Feature[]) => [
  api.util.prefetch('getFunnel', { period: 'last_30_days' }, OPTIONS),
  api.util.prefetch('getKpis', { period: 'last_30_days' }, OPTIONS),
  api.util.prefetch('getBalance', undefined, OPTIONS),
  ...(features.includes('link_sharing')
    ? [api.util.prefetch('listLinks', undefined, OPTIONS)]
    : []),
];

/** Fetches the other tabs' default views once `isReady`, so they open at once and offline. */
export const useTabPrefetch = (isReady: boolean): void => {
  const dispatch = useAppDispatch();
  const { enabledFeatures } = useAccount();
  useEffect(() => {
    if (isReady) {
      listPrefetches(enabledFeatures).forEach(prefetch => dispatch(prefetch));
    }
  }, [dispatch, enabledFeatures, isReady]);
};
