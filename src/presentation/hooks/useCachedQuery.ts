import { defaultSerializeQueryArgs, type TypedUseQuery } from '@reduxjs/toolkit/query/react';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { RECONNECT_INTERVAL_MS } from '../../constants/timing';
import { api, type QueryArgs, type QueryData, type QueryName } from '../../data/api';
import type { AppBaseQuery } from '../../data/api/baseApi';
import { isTransientError, toApiError, type ApiError } from '../../data/network/apiError';
import { useAppSelector } from '../redux/hooks';

export interface QueryState<Data = unknown> {
  /** The fresh response, else the cached one, else that of the previous arguments. */
  data: Data | undefined;
  error: ApiError | undefined;
  isFetching: boolean;
  /** True while `data` belongs to the previous arguments. */
  isPlaceholder: boolean;
  fetchedAt: number | undefined;
  refetch(): Promise<unknown>;
}

export const getQueryKey = (endpointName: QueryName, queryArgs: unknown): string =>
  defaultSerializeQueryArgs({ endpointName, queryArgs } as Parameters<
    typeof defaultSerializeQueryArgs
  >[0]);

/** Reads a GET route: the cached response at once, then the server's. */
export const useCachedQuery = <Name extends QueryName>(
  name: Name,
  args: QueryArgs<Name>,
  { skip = false } = {},
): QueryState<QueryData<Name>> => {
  type Data = QueryData<Name>;
  const useQuery = api.endpoints[name].useQuery as unknown as TypedUseQuery<
    Data,
    unknown,
    AppBaseQuery
  >;
  const query = useQuery(args, { skip });
  const { isFetching, isUninitialized, refetch: refetchQuery } = query;
  const queryKey = getQueryKey(name, args);
  const cached = useAppSelector(state => (skip ? undefined : state.responseCache[queryKey]));

  const error = useMemo(() => query.error && toApiError(query.error), [query.error]);
  // A row that no longer exists must not live on in the cache.
  const currentData =
    error?.status === 404 ? undefined : (query.currentData ?? (cached?.data as Data | undefined));
  const [previousData, setPreviousData] = useState(currentData);
  // `skip` discards it, or one account's `/me` would be the placeholder for the next account's.
  const latestData = skip ? undefined : (currentData ?? previousData);
  if (latestData !== previousData) {
    setPreviousData(latestData);
  }
  const data = error ? currentData : latestData;

  const refetch = useCallback(
    async () => (isUninitialized ? undefined : refetchQuery()),
    [isUninitialized, refetchQuery],
  );

  const shouldRetry = error !== undefined && isTransientError(error) && !isFetching;
  useEffect(() => {
    const timer = shouldRetry ? setTimeout(refetch, RECONNECT_INTERVAL_MS) : undefined;
    return () => clearTimeout(timer);
  }, [shouldRetry, refetch]);

  const isPlaceholder = data !== undefined && data !== currentData;
  const fetchedAt = cached?.fetchedAt ?? query.fulfilledTimeStamp;
  return useMemo(
    () => ({ data, error, isFetching, isPlaceholder, fetchedAt, refetch }),
    [data, error, isFetching, isPlaceholder, fetchedAt, refetch],
  );
};
