import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useAppSelector } from '../../redux/hooks';
import { CONTROL_HEIGHT, radius } from '../../theme';
import { Button, Column, ErrorNotice, Notice } from '../common';
import { Skeleton, SkeletonBlock } from '../skeletons';
import { ProviderButtons } from './ProviderButtons';
import { useOauth } from './useOauth';

const BUTTON_GAP = 10;

const ProviderButtonsSkeleton: FC = () => (
  <Skeleton>
    <Column gap={BUTTON_GAP}>
      {[0, 1, 2].map(index => (
        <SkeletonBlock key={index} height={CONTROL_HEIGHT} borderRadius={radius.pill} />
      ))}
    </Column>
  </Skeleton>
);

/** Email, and each provider for which the server has credentials. */
export const SignInOptions: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const flow = useOauth('sign_in');
  const { data, error, refetch } = useCachedQuery('listProviders', undefined);
  const hasSessionExpired = useAppSelector(state => state.session.hasExpired);
  return (
    <Column gap={BUTTON_GAP}>
      {flow.errorMessage === null ? (
        hasSessionExpired && <Notice message={t('auth.welcome.sessionExpired')} />
      ) : (
        <ErrorNotice message={flow.errorMessage} />
      )}
      <Button
        icon="mail"
        label={t('auth.welcome.continueWithEmail')}
        disabled={flow.busyProvider !== null}
        onPress={() => navigation.navigate('EmailAuth')}
      />
      {data && <ProviderButtons providers={data.providers} flow={flow} />}
      {!data && !error && <ProviderButtonsSkeleton />}
      {!data && error && (
        <Notice
          tone="warning"
          icon="wifi-off"
          message={t('auth.welcome.providersUnavailable')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
    </Column>
  );
};
