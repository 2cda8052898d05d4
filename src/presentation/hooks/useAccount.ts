import { createContext, useContext } from 'react';
import type { Account, Feature, Partner } from '../../data/api';
import type { QueryState } from './useCachedQuery';

export const AccountContext = createContext<QueryState<Account> | null>(null);

export const useAccountQuery = (): QueryState<Account> => {
  const query = useContext(AccountContext);
  if (!query) {
    throw new Error('useAccountQuery requires an AccountProvider.');
  }
  return query;
};

/** For screens behind sign-in, which mount only once `/me` is known. */
export const useAccount = (): Account => {
  const { data } = useAccountQuery();
  if (!data) {
    throw new Error('useAccount requires a signed-in account.');
  }
  return data;
};

/** For screens behind onboarding. */
export const usePartner = (): Partner => {
  const { partner } = useAccount();
  if (!partner) {
    throw new Error('usePartner requires an onboarded partner.');
  }
  return partner;
};

export const useFeature = (feature: Feature): boolean =>
  useAccount().enabledFeatures.includes(feature);
