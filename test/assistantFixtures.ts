import type { ChatMessage } from '../src/data/api';
import { requestSession } from '../src/data/session/sessionThunks';
import { createAppStore, type AppStore } from '../src/store/createAppStore';
import { createFakeServices } from './fakeServices';
import { createFakeTransport } from './fakeTransport';

/** Returns a stored question and its reply, newest first. */
export const createMessagePair = (
  key: string,
  replyChanges: Partial<ChatMessage> = {},
): [reply: ChatMessage, question: ChatMessage] => {
  const question: ChatMessage = {
    id: `question-${key}`,
    role: 'user',
    text: `Question ${key}`,
    status: 'complete',
    createdAt: '2027-01-11T09:00:00Z',
    idempotencyKey: key,
    cards: [],
    actions: [],
    sources: [],
    suggestions: [],
  };
  const reply = { ...question, id: `reply-${key}`, text: `Reply ${key}` };
  return [{ ...reply, role: 'assistant', ...replyChanges }, question];
};

/** Requires fake timers. The history route answers with the current content of `messages`. */
export const createSignedInStore = async (messages: ChatMessage[] = []): Promise<AppStore> => {
  const dataByUrl: Record<string, () => unknown> = {
    '/auth/login': () => ({ accessToken: 'first-token', refreshToken: 'refresh-token' }),
    '/auth/refresh': () => ({ accessToken: 'second-token', refreshToken: 'refresh-token' }),
    '/assistant/messages': () => ({ results: [...messages], next: null }),
    '/assistant/suggestions': () => ({ suggestions: [], topics: [] }),
  };
  const store = createAppStore({
    services: createFakeServices(),
    apiBaseUrl: 'https://api.example',
    httpAdapter: createFakeTransport(({ url = '' }) => ({ data: dataByUrl[url]?.() })),
  });
  await jest.advanceTimersByTimeAsync(0);
  await store.dispatch(requestSession('/auth/login', {}));
  return store;
};
