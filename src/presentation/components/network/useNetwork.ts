import { useState } from 'react';
import { requestLimits } from '../../../data/api';
import { getItemId } from '../../../utils/getItemId';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { PeriodSelection } from '../periods';
import type { SortSelection } from './SortPicker';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = requestLimits.ProfileChangesRequest.displayName.maxLength;

/** Holds the Network tab's filters and queries. */
export const useNetwork = () => {
  const [period, setPeriod] = useState<PeriodSelection>({ period: 'this_month' });
  const [sort, setSort] = useState<SortSelection>({});
  /** Null while the search bar is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const debouncedSearch = useDebouncedValue(searchText?.trim(), SEARCH_DELAY_MS);
  const search = searchText === null ? undefined : debouncedSearch;

  // Both queries are one request until a search or sort is set; then the summary stays as it is.
  const summaryQuery = useCachedQuery('getNetwork', period);
  const listQuery = usePagedQuery(
    'getNetwork',
    { ...period, ...sort, ...(search ? { search } : {}) },
    getItemId,
  );

  return {
    summaryQuery,
    listQuery,
    period,
    changePeriod: (selection: PeriodSelection) => {
      setPeriod(selection);
      // The new period may have no commission in the selected currency.
      setSort(current => (current.currency ? {} : current));
    },
    sort,
    changeSort: setSort,
    searchText,
    openSearch: () => setSearchText(''),
    closeSearch: () => setSearchText(null),
    changeSearchText: (text: string) =>
      setSearchText([...text].slice(0, MAX_SEARCH_LENGTH).join('')),
  };
};
