import { useEffect } from 'react';
import { api, type Feature } from '../../data/api';
import { getFeedArgs } from '../components/toolkit/feedArgs';
import { useAppDispatch } from '../redux/hooks';
import { useAccount } from './useAccount';

const OPTIONS = { ifOlderThan: 60 };

const { prefetch } = api.util;

/** The arguments equal those of each default view, so that both share a cache entry. */
const PREFETCHES: { feature?: Feature; action: ReturnType<typeof prefetch> }[] = [
  { action: prefetch('getFunnel', { period: 'last_30_days' }, OPTIONS) },
  { action: prefetch('getKpis', { period: 'last_30_days' }, OPTIONS) },
  { action: prefetch('getBalance', undefined, OPTIONS) },
  { action: prefetch('listTiers', undefined, OPTIONS) },
  { feature: 'link_sharing', action: prefetch('listLinks', undefined, OPTIONS) },
  { feature: 'plan_switch', action: prefetch('listPlans', undefined, OPTIONS) },
  { feature: 'content_feed', action: prefetch('listContent', getFeedArgs(), OPTIONS) },
  { feature: 'white_label', action: prefetch('getAppCatalogue', undefined, OPTIONS) },
  { feature: 'white_label', action: prefetch('listWhiteLabelRequests', {}, OPTIONS) },
  { feature: 'sponsorship', action: prefetch('getSponsorshipLimits', undefined, OPTIONS) },
  { feature: 'sponsorship', action: prefetch('listSponsorshipRequests', {}, OPTIONS) },
  { feature: 'network', action: prefetch('getNetwork', { period: 'this_month' }, OPTIONS) },
  { feature: 'assistant', action: prefetch('listAssistantMessages', {}, OPTIONS) },
  { feature: 'assistant', action: prefetch('getAssistantSuggestions', undefined, OPTIONS) },
];

/** Fetches the other tabs' default views once `isReady`, so they open at once and offline. */
export const useTabPrefetch = (isReady: boolean): void => {
  const dispatch = useAppDispatch();
  const { enabledFeatures } = useAccount();
  useEffect(() => {
    if (isReady) {
      PREFETCHES.filter(({ feature }) => !feature || enabledFeatures.includes(feature)).forEach(
        ({ action }) => dispatch(action),
      );
    }
  }, [dispatch, enabledFeatures, isReady]);
};
