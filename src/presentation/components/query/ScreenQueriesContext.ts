import { createContext } from 'react';
import type { QueryState } from '../../hooks/useCachedQuery';

/** All of a screen's queries, so that one retry button retries every failure. */
export const ScreenQueriesContext = createContext<QueryState[]>([]);
