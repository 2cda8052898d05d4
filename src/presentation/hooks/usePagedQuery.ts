import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { api, type QueryArgs, type QueryData, type QueryName } from '../../data/api';
import { useAppDispatch } from '../redux/hooks';
import { getQueryKey, useCachedQuery, type QueryState } from './useCachedQuery';

interface Page<Item> {
  results: Item[];
  next: string | null;
}

type PagedQueryName = {
  [Name in QueryName]: QueryData<Name> extends Page<unknown> ? Name : never;
}[QueryName];

type PageItem<Name extends PagedQueryName> = QueryData<Name>['results'][number];

export interface Paging {
  status: 'idle' | 'loading' | 'failed';
  loadNextPage(): void;
}

export interface PagedQueryState<Name extends PagedQueryName> extends QueryState<QueryData<Name>> {
  /** The items of every loaded page; `data` is the first page. */
  items: PageItem<Name>[];
  paging: Paging;
}

interface LaterPages<Item> {
  queryKey: string;
  pages: Page<Item>[];
  status: Paging['status'];
}

/** Reads a cursor-paged route. Refreshing the first page also reloads the later ones. */
export const usePagedQuery = <Name extends PagedQueryName>(
  name: Name,
  args: QueryArgs<Name>,
  getItemKey: (item: PageItem<Name>) => string,
): PagedQueryState<Name> => {
  type Item = PageItem<Name>;
  const dispatch = useAppDispatch();
  const query = useCachedQuery(name, args);
  const firstPage = query.data as Page<Item> | undefined;
  const queryKey = getQueryKey(name, args);
  const [later, setLater] = useState<LaterPages<Item>>({ queryKey, pages: [], status: 'idle' });
  if (later.queryKey !== queryKey) {
    setLater({ queryKey, pages: [], status: 'idle' });
  }

  const fetchPage = (cursor: string): Promise<Page<Item>> => {
    // Every paged endpoint has this shape; TypeScript cannot call the union of their signatures.
    const endpoint = api.endpoints[name] as typeof api.endpoints.listPayouts;
    const options = { subscribe: false, forceRefetch: true };
    return dispatch(endpoint.initiate({ ...args, cursor }, options)).unwrap() as Promise<
      Page<Item>
    >;
  };

  const loadPages = async (keptPages: Page<Item>[], pageCount: number) => {
    const update = (changes: Partial<LaterPages<Item>>) =>
      setLater(current => (current.queryKey === queryKey ? { ...current, ...changes } : current));
    update({ status: 'loading' });
    const pages = [...keptPages];
    try {
      let cursor = (pages.at(-1) ?? firstPage)?.next;
      while (cursor && pages.length < pageCount) {
        const page = await fetchPage(cursor);
        pages.push(page);
        cursor = page.next;
      }
      update({ pages, status: 'idle' });
    } catch {
      update({ status: 'failed' });
    }
  };

  const reloadLaterPages = useEffectEvent(() => {
    if (later.pages.length > 0) {
      void loadPages([], later.pages.length);
    }
  });
  useEffect(() => reloadLaterPages(), [query.fetchedAt]);

  const loadNextPage = () => {
    const hasNextPage = Boolean((later.pages.at(-1) ?? firstPage)?.next);
    if (hasNextPage && later.status !== 'loading' && !query.isPlaceholder) {
      void loadPages(later.pages, later.pages.length + 1);
    }
  };

  const items = useMemo(() => {
    const itemsByKey = new Map<string, Item>();
    for (const item of [firstPage, ...later.pages].flatMap(page => page?.results ?? [])) {
      if (!itemsByKey.has(getItemKey(item))) {
        itemsByKey.set(getItemKey(item), item);
      }
    }
    return [...itemsByKey.values()];
  }, [firstPage, later.pages, getItemKey]);

  return { ...query, items, paging: { status: later.status, loadNextPage } };
};
