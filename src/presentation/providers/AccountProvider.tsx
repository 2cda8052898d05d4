import { useEffect, useEffectEvent, useRef, type FC, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { RECONNECT_INTERVAL_MS } from '../../constants/timing';
import { showToast } from '../components/common';
import { AccountContext } from '../hooks/useAccount';
import { useCachedQuery } from '../hooks/useCachedQuery';
import { useAppSelector, useIsOffline } from '../redux/hooks';

/** Holds the one subscription to `/me` and announces features that go off. */
export const AccountProvider: FC<PropsWithChildren> = ({ children }) => {
  const { t } = useTranslation();
  const isSignedIn = useAppSelector(state => state.session.status === 'signedIn');
  const isOffline = useIsOffline();
  const query = useCachedQuery('getAccount', undefined, { skip: !isSignedIn });

  // A failed write also marks the app offline, and only a later response can clear that.
  const probeServer = useEffectEvent(() => query.refetch());
  useEffect(() => {
    const timer = isOffline ? setInterval(() => probeServer(), RECONNECT_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }, [isOffline]);

  const features = query.data?.partner ? query.data.enabledFeatures : undefined;
  const previousFeatures = useRef(features);
  useEffect(() => {
    const [removed, ...others] =
      previousFeatures.current?.filter(feature => features?.includes(feature) === false) ?? [];
    previousFeatures.current = features;
    if (removed) {
      showToast(t(`compliance.featureRemoved.${others.length > 0 ? 'several' : removed}`), 'info');
    }
  }, [features, t]);

  return <AccountContext value={query}>{children}</AccountContext>;
};
