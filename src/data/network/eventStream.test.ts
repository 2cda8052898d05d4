import { FakeXmlHttpRequest } from '../../../test/FakeXmlHttpRequest';
import { REQUEST_TIMEOUT_MS } from '../../constants/timing';
import { UNREACHABLE_ERROR } from './apiError';
import { readEventStream, type StreamEvent } from './eventStream';

const openStream = (controller = new AbortController()) => {
  const events: StreamEvent[] = [];
  const result = readEventStream({
    url: 'https://api.example/stream',
    body: { text: 'Hello' },
    headers: {},
    signal: controller.signal,
    onEvent: event => events.push(event),
  });
  return { events, result };
};

beforeEach(() => {
  jest.useFakeTimers();
  FakeXmlHttpRequest.install();
});

test('joins an event that is split across chunks', () => {
  const { events } = openStream();
  FakeXmlHttpRequest.getLatest().receiveChunk('event: delta\ndata: {"te');
  FakeXmlHttpRequest.getLatest().receiveChunk('xt": "Hi"}\n\n');
  expect(events).toEqual([{ name: 'delta', data: { text: 'Hi' } }]);
});

test('parses text that arrives only with the load event', async () => {
  const { events, result } = openStream();
  FakeXmlHttpRequest.getLatest().receiveEvent('delta', {});
  FakeXmlHttpRequest.getLatest().receiveEnd('event: done\ndata: {}\n\n');
  await result;
  expect(events.map(event => event.name)).toEqual(['delta', 'done']);
});

test('rejects with the JSON error of another status', async () => {
  const { result } = openStream();
  FakeXmlHttpRequest.getLatest().receiveError(429, 'throttled');
  await expect(result).rejects.toMatchObject({ status: 429, code: 'throttled' });
});

test('rejects a proxy error page as unexpected', async () => {
  const { result } = openStream();
  FakeXmlHttpRequest.getLatest().receiveEnd('<html>Bad gateway</html>', 502);
  await expect(result).rejects.toMatchObject({ status: 502, code: 'unexpected' });
});

test('rejects as unreachable when the connection is lost', async () => {
  const { result } = openStream();
  FakeXmlHttpRequest.getLatest().loseConnection();
  await expect(result).rejects.toBe(UNREACHABLE_ERROR);
});

test('aborts a stream that stays idle for the timeout', async () => {
  const { result } = openStream();
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  await expect(result).rejects.toBe(UNREACHABLE_ERROR);
  expect(FakeXmlHttpRequest.getLatest().isAborted).toBe(true);
});

test('restarts the idle timer on a keep-alive comment', () => {
  openStream();
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
  FakeXmlHttpRequest.getLatest().receiveChunk(': keep-alive\n\n');
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
  expect(FakeXmlHttpRequest.getLatest().isAborted).toBe(false);
});

test('sends nothing when the signal has already aborted', async () => {
  const controller = new AbortController();
  controller.abort();
  await expect(openStream(controller).result).rejects.toBe(UNREACHABLE_ERROR);
  expect(FakeXmlHttpRequest.sentRequests).toEqual([]);
});
