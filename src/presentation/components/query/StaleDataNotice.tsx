import dayjs from 'dayjs';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../hooks/useCachedQuery';
import { useIsOffline } from '../../redux/hooks';
import { Notice, OfflineNotice } from '../common';

interface Props {
  queries: QueryState[];
  /** Says which of the screen's actions need a connection. */
  offlineHint?: string;
}

/** Gives the age of the oldest shown response while the server is unreachable or failing. */
export const StaleDataNotice: FC<Props> = ({ queries, offlineHint }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const staleQueries = queries.filter(
    query => query.data !== undefined && (isOffline || query.error),
  );
  const fetchTimes = staleQueries.flatMap(query => query.fetchedAt ?? []);
  if (fetchTimes.length === 0) {
    return null;
  }

  const fetchedAt = dayjs(Math.min(...fetchTimes));
  const asOf = t(fetchedAt.isSame(dayjs(), 'day') ? 'common.asOfToday' : 'common.asOfDate', {
    time: fetchedAt.format('HH:mm'),
    date: fetchedAt.format('D MMM'),
  });
  return isOffline ? (
    <OfflineNotice message={offlineHint ? `${asOf} ${offlineHint}` : asOf} />
  ) : (
    <Notice
      tone="warning"
      icon="cloud-alert"
      title={t('common.errors.refreshTitle')}
      message={asOf}
      action={{
        label: t('common.retry'),
        onPress: () => staleQueries.forEach(query => query.refetch()),
      }}
    />
  );
};
