import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { api, type ChatMessage, type ChatMessagePage } from '../api';
import type { DataThunk, Dependencies } from '../dependencies';
import type { ApiError } from '../network/apiError';
import { replyStopped, type LocalExchange } from './assistantSlice';
import { MESSAGES_URL } from './streamReply';

export const EMPTY_HISTORY: ChatMessagePage = { results: [], next: null };

/** A question and its reply, as the thread shows them. */
export interface Exchange {
  key: string;
  questionText: string;
  /** Undefined until the question is in the loaded history. */
  question?: ChatMessage;
  /** `incomplete` is a stored question whose reply is partial or missing. */
  status: LocalExchange['status'] | 'incomplete';
  partialText: string;
  reply?: ChatMessage;
  error?: ApiError;
}

/** Bypasses the response cache: a cursor changes with every new message, so no copy is reused. */
export const fetchOlderPage =
  (cursor: string): DataThunk<Promise<ChatMessagePage>> =>
  (_dispatch, _getState, { httpClient }) =>
    httpClient.request({ url: MESSAGES_URL, params: { cursor } });

/** Empties the thread as soon as the server confirms, without waiting for the reload. */
export const clearHistory =
  (): ThunkAction<
    Promise<void>,
    { api: ReturnType<typeof api.reducer> },
    Dependencies,
    UnknownAction
  > =>
  async dispatch => {
    dispatch(replyStopped());
    await dispatch(api.endpoints.clearAssistantMessages.initiate()).unwrap();
    dispatch(api.util.updateQueryData('listAssistantMessages', {}, () => EMPTY_HISTORY));
  };

/** Replaces the newest messages. Older ones are kept if `page` joins them without a gap. */
export const mergeNewestPage = (
  history: ChatMessagePage,
  page: ChatMessagePage,
): ChatMessagePage => {
  const oldestId = page.results.at(-1)?.id;
  const overlapIndex = history.results.findIndex(message => message.id === oldestId);
  return page.next === null || overlapIndex < 0
    ? page
    : {
        results: [...page.results, ...history.results.slice(overlapIndex + 1)],
        next: history.next,
      };
};

/** A reply whose question is on the next page is left out until that page has loaded. */
const pairMessages = (messages: ChatMessage[]): Exchange[] =>
  messages.flatMap((question, index): Exchange[] => {
    if (question.role !== 'user') {
      return [];
    }
    const newerMessage = messages[index - 1];
    const reply = newerMessage?.role === 'assistant' ? newerMessage : undefined;
    const base = { key: question.idempotencyKey ?? question.id, questionText: question.text };
    return reply?.status === 'complete'
      ? [{ ...base, question, status: 'complete', partialText: '', reply }]
      : [{ ...base, question, status: 'incomplete', partialText: reply?.text ?? '' }];
  });

/** Returns the thread, oldest first, from `messages` (newest first) and the local exchanges. */
export const listExchanges = (
  messages: ChatMessage[],
  localExchanges: LocalExchange[],
): Exchange[] => {
  const storedExchanges = pairMessages(messages).reverse();
  const exchangesByKey = new Map(storedExchanges.map(exchange => [exchange.key, exchange]));
  for (const { key, request, status, partialText, reply, error } of localExchanges) {
    exchangesByKey.set(key, {
      key,
      questionText: request.text,
      question: exchangesByKey.get(key)?.question,
      status,
      partialText,
      reply,
      error,
    });
  }
  return [...exchangesByKey.values()];
};
