import { createMessagePair, createSignedInStore } from '../../../test/assistantFixtures';
import { FakeXmlHttpRequest } from '../../../test/FakeXmlHttpRequest';
import type { AppStore } from '../../store/createAppStore';
import { api, type ChatMessage } from '../api';
import { reachabilityChanged } from '../session/sessionSlice';
import { signOut } from '../session/sessionThunks';
import {
  draftChanged,
  draftSent,
  questionAsked,
  questionRetried,
  replyStopped,
} from './assistantSlice';
import { clearHistory } from './history';

let store: AppStore;
let storedMessages: ChatMessage[];

const { getLatest: getLatestRequest } = FakeXmlHttpRequest;
const getState = () => store.getState().assistant;
const getLatestKey = () => getLatestRequest().headers['Idempotency-Key'] ?? '';
const flushTimers = () => jest.advanceTimersByTimeAsync(1000);
const listSentBodies = () => FakeXmlHttpRequest.sentRequests.map(request => request.body);

const askQuestion = async (text = 'First?') => {
  store.dispatch(questionAsked({ text }));
  await flushTimers();
};

const receiveDelta = async (text: string) => {
  getLatestRequest().receiveEvent('delta', { text });
  await flushTimers();
};

const receiveError = async (status: number, code: string) => {
  getLatestRequest().receiveError(status, code);
  await flushTimers();
};

const completeReply = async () => {
  const [message, question] = createMessagePair(getLatestKey());
  storedMessages.unshift(message, question);
  getLatestRequest().receiveEvent('done', { message, question });
  getLatestRequest().receiveEnd();
  await flushTimers();
};

const dropStream = async (partialText: string) => {
  await askQuestion();
  await receiveDelta(partialText);
  getLatestRequest().receiveEnd();
  await flushTimers();
};

const retryQuestion = async () => {
  const request = { text: 'First?' };
  store.dispatch(questionRetried({ key: getLatestKey(), request, partialText: '' }));
  await flushTimers();
};

beforeEach(async () => {
  jest.useFakeTimers();
  FakeXmlHttpRequest.install();
  storedMessages = [];
  store = await createSignedInStore(storedMessages);
});

describe('a complete reply', () => {
  test('reaches the offline copy while no screen is open', async () => {
    await askQuestion();
    await completeReply();
    expect(Object.values(store.getState().responseCache)).toMatchObject([
      { url: '/assistant/messages', data: { results: storedMessages } },
    ]);
  });

  test('leaves the local state once the history holds it', async () => {
    await askQuestion();
    await completeReply();
    expect(getState().exchanges).toEqual([]);
  });
});

describe('an interrupted reply', () => {
  test('keeps its text when the response ends without done', async () => {
    await dropStream('Half of it');
    expect(getState().exchanges).toMatchObject([{ status: 'failed', partialText: 'Half of it' }]);
  });

  test('keeps the reason of an error event', async () => {
    await askQuestion();
    getLatestRequest().receiveEvent('error', { code: 'reply_failed', message: 'Try again.' });
    await flushTimers();
    expect(getState().exchanges).toMatchObject([{ error: { message: 'Try again.' } }]);
  });

  test('is retried with the same idempotency key', async () => {
    await dropStream('Half of it');
    const firstKey = getLatestKey();
    await retryQuestion();
    expect(FakeXmlHttpRequest.sentRequests).toHaveLength(2);
    expect(getLatestKey()).toBe(firstKey);
  });

  test('keeps its text when the retry is refused', async () => {
    await dropStream('Half of it');
    await retryQuestion();
    await receiveError(429, 'throttled');
    expect(getState().exchanges).toMatchObject([{ status: 'failed', partialText: 'Half of it' }]);
  });

  test('keeps its text when the history has only the question', async () => {
    await dropStream('Half of it');
    storedMessages.push(createMessagePair(getLatestKey())[1]);
    store.dispatch(api.util.prefetch('listAssistantMessages', {}, { force: true }));
    await flushTimers();
    expect(getState().exchanges).toMatchObject([{ partialText: 'Half of it' }]);
  });
});

describe('aborting', () => {
  beforeEach(async () => {
    await askQuestion();
    await receiveDelta('So far');
  });

  test('stop aborts the request and keeps the text', async () => {
    store.dispatch(replyStopped());
    await flushTimers();
    expect(getLatestRequest().isAborted).toBe(true);
    expect(getState().exchanges).toMatchObject([{ status: 'stopped', partialText: 'So far' }]);
  });

  test('sign-out aborts the request and forgets the chat', async () => {
    await store.dispatch(signOut());
    expect(getLatestRequest().isAborted).toBe(true);
    expect(getState().exchanges).toEqual([]);
  });

  test('clear aborts the request and empties the chat', async () => {
    await store.dispatch(clearHistory());
    expect(getLatestRequest().isAborted).toBe(true);
    expect(getState().exchanges).toEqual([]);
  });

  test('stop starts the queued question without failing it', async () => {
    await askQuestion('Second?');
    store.dispatch(replyStopped());
    await flushTimers();
    expect(getState().exchanges).toMatchObject([{ status: 'stopped' }, { status: 'streaming' }]);
  });
});

describe('the queue', () => {
  test('holds a question until the connection returns', async () => {
    store.dispatch(reachabilityChanged(false));
    await askQuestion();
    expect(listSentBodies()).toEqual([]);
    store.dispatch(reachabilityChanged(true));
    await flushTimers();
    expect(listSentBodies()).toEqual([{ text: 'First?' }]);
  });

  test('holds a question until the current reply ends', async () => {
    await askQuestion();
    await askQuestion('Second?');
    expect(listSentBodies()).toEqual([{ text: 'First?' }]);
    await completeReply();
    expect(listSentBodies()).toEqual([{ text: 'First?' }, { text: 'Second?' }]);
  });

  test('ignores a repeat of the pending question', async () => {
    await askQuestion();
    await askQuestion();
    expect(getState().exchanges).toHaveLength(1);
  });
});

describe('a refused question', () => {
  test('is sent again with a refreshed token after a 401', async () => {
    await askQuestion();
    await receiveError(401, 'not_authenticated');
    expect(getLatestRequest().headers.Authorization).toBe('Bearer second-token');
  });

  test('fails after a second 401', async () => {
    await askQuestion();
    await receiveError(401, 'not_authenticated');
    await receiveError(401, 'not_authenticated');
    expect(FakeXmlHttpRequest.sentRequests).toHaveLength(2);
    expect(getState().exchanges).toMatchObject([{ status: 'failed' }]);
  });

  test.each([422, 429])('returns to the draft after a %i', async status => {
    await askQuestion();
    await receiveError(status, 'refused');
    expect(getState()).toMatchObject({ draft: 'First?', exchanges: [] });
  });

  test('does not overwrite a newer draft', async () => {
    await askQuestion();
    store.dispatch(draftChanged('Second?'));
    await receiveError(429, 'throttled');
    expect(getState()).toMatchObject({ draft: 'Second?', exchanges: [{ status: 'failed' }] });
  });

  test('keeps its context when it is sent again from the draft', async () => {
    const request = { text: 'Why?', context: { payoutId: 'payout-1' } };
    store.dispatch(questionAsked(request));
    await flushTimers();
    await receiveError(429, 'throttled');
    store.dispatch(draftSent());
    await flushTimers();
    expect(listSentBodies()).toEqual([request, request]);
  });
});
