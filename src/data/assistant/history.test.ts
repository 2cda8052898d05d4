import { createMessagePair } from '../../../test/assistantFixtures';
import type { LocalExchange } from './assistantSlice';
import { EMPTY_HISTORY, listExchanges, mergeNewestPage } from './history';

const createMessages = (...keys: string[]) => keys.flatMap(key => createMessagePair(key));

const createLocalExchange = (key: string): LocalExchange => ({
  key,
  request: { text: `Question ${key}` },
  status: 'streaming',
  partialText: '',
  isRetry: false,
});

describe('mergeNewestPage', () => {
  const history = { results: createMessages('c', 'b', 'a'), next: 'before-a' };

  test('keeps the older messages and their cursor', () => {
    const page = { results: createMessages('d', 'c'), next: 'before-c' };
    expect(mergeNewestPage(history, page)).toEqual({
      results: createMessages('d', 'c', 'b', 'a'),
      next: 'before-a',
    });
  });

  test('drops the older messages when there may be a gap', () => {
    const page = { results: createMessages('f', 'e'), next: 'before-e' };
    expect(mergeNewestPage(history, page)).toEqual(page);
  });

  test('follows a chat that was cleared on another phone', () => {
    expect(mergeNewestPage(history, EMPTY_HISTORY)).toEqual(EMPTY_HISTORY);
  });
});

describe('listExchanges', () => {
  test('lists stored exchanges oldest first, then the local ones', () => {
    const exchanges = listExchanges(createMessages('b', 'a'), [createLocalExchange('c')]);
    expect(exchanges.map(exchange => exchange.key)).toEqual(['a', 'b', 'c']);
  });

  test('shows a retry at the position of its stored question', () => {
    const exchanges = listExchanges(createMessages('b', 'a'), [createLocalExchange('a')]);
    expect(exchanges.map(exchange => exchange.status)).toEqual(['streaming', 'complete']);
  });

  test('marks a partial reply as incomplete and keeps its text', () => {
    expect(listExchanges(createMessagePair('a', { status: 'partial' }), [])).toMatchObject([
      { status: 'incomplete', partialText: 'Reply a' },
    ]);
  });

  test('does not give an unanswered question the reply to another', () => {
    const [, unansweredQuestion] = createMessagePair('a');
    const [exchange] = listExchanges([...createMessages('b'), unansweredQuestion], []);
    expect(exchange).toMatchObject({ key: 'a', status: 'incomplete', partialText: '' });
  });

  test('omits a reply whose question is on the next page', () => {
    const [reply] = createMessagePair('a');
    expect(listExchanges([reply], [])).toEqual([]);
  });
});
