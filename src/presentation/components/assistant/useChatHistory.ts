import { useState } from 'react';
import type { ChatMessage, ChatMessagePage } from '../../../data/api';
import { EMPTY_HISTORY, fetchOlderPage, mergeNewestPage } from '../../../data/assistant/history';
import { useCachedQuery, type QueryState } from '../../hooks/useCachedQuery';
import type { Paging } from '../../hooks/usePagedQuery';
import { useAppDispatch } from '../../redux/hooks';

export interface ChatHistory {
  /** The newest page, which reloads on return to the foreground and on reconnecting. */
  query: QueryState<ChatMessagePage>;
  /** Every loaded message, newest first. */
  messages: ChatMessage[];
  hasOlderMessages: boolean;
  paging: Paging;
}

/** Unlike `usePagedQuery`, it keeps the older pages when the newest reloads after each reply. */
export const useChatHistory = (): ChatHistory => {
  const dispatch = useAppDispatch();
  const query = useCachedQuery('listAssistantMessages', {});
  const [mergedPage, setMergedPage] = useState(query.data);
  const [history, setHistory] = useState(query.data ?? EMPTY_HISTORY);
  const [status, setStatus] = useState<Paging['status']>('idle');
  if (query.data && query.data !== mergedPage) {
    setMergedPage(query.data);
    setHistory(mergeNewestPage(history, query.data));
    setStatus(current => (current === 'failed' ? 'idle' : current));
  }

  const loadNextPage = async () => {
    const cursor = history.next;
    if (cursor === null || status === 'loading') {
      return;
    }
    setStatus('loading');
    try {
      const page = await dispatch(fetchOlderPage(cursor));
      setHistory(current =>
        current.next === cursor
          ? { results: [...current.results, ...page.results], next: page.next }
          : current,
      );
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  };

  return {
    query,
    messages: history.results,
    hasOlderMessages: history.next !== null,
    paging: { status, loadNextPage },
  };
};
