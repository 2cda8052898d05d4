import { useContext, type FC, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { QueryState } from '../../hooks/useCachedQuery';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Column, EmptyState } from '../common';
import { Skeleton } from '../skeletons';
import { ScreenQueriesContext } from './ScreenQueriesContext';

interface Props<Data> {
  query: QueryState<Data>;
  /** The content's shape, made of `SkeletonBlock`s. */
  skeleton: ReactNode;
  isEmpty?(data: Data): boolean;
  empty?: ReactNode;
  /** For a secondary section, whose failure the screen's main query already reports. */
  hidesError?: boolean;
  children(data: Data): ReactNode;
}

const QueryError: FC<{ query: QueryState }> = ({ query }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const failedQueries = useContext(ScreenQueriesContext).filter(other => other.error);
  const isUnreachable = query.error?.status === null;
  return (
    <EmptyState
      icon={isUnreachable ? 'wifi-off' : 'cloud-alert'}
      tone={isUnreachable ? 'warning' : 'danger'}
      title={t(isUnreachable ? 'common.offline.noDataTitle' : 'common.errors.loadTitle')}
      message={isUnreachable ? t('common.offline.noData') : getErrorMessage(query.error)}
      action={{
        label: t('common.retry'),
        variant: 'tinted',
        icon: 'refresh-cw',
        isLoading: query.isFetching,
        onPress: () => [query, ...failedQueries].forEach(failed => failed.refetch()),
      }}
    />
  );
};

/** Gives a query its skeleton, error, offline, empty and dimmed states. */
export const QueryView = <Data,>({
  query,
  skeleton,
  isEmpty,
  empty,
  hidesError,
  children,
}: Props<Data>) => {
  if (query.data === undefined) {
    return query.error
      ? !hidesError && <QueryError query={query} />
      : skeleton && <Skeleton>{skeleton}</Skeleton>;
  }
  const content = isEmpty?.(query.data) ? empty : children(query.data);
  return content ? (
    <Column aria-busy={query.isPlaceholder} style={query.isPlaceholder && placeholderStyle}>
      {content}
    </Column>
  ) : null;
};

export const { placeholderStyle } = StyleSheet.create({ placeholderStyle: { opacity: 0.45 } });
