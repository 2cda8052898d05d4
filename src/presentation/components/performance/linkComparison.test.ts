import type { LinkResult } from '../../../data/api';
import { filterLinks, getLinkFlag, sortLinks, toggleSort } from './linkComparison';

const createLink = (fields: Partial<LinkResult>): LinkResult => ({
  id: 'link',
  label: 'Link',
  campaign: null,
  archived: false,
  isDefault: false,
  clickCount: 0,
  signupCount: 0,
  depositorCount: 0,
  firstTradeCount: 0,
  earnings: [],
  ...fields,
});

const listIds = (links: LinkResult[]) => links.map(link => link.id);

describe('getLinkFlag', () => {
  it.each<[string, Partial<LinkResult>, string | null]>([
    ['no activity', {}, 'idle'],
    ['nine clicks', { clickCount: 9 }, null],
    ['ten clicks and no sign-up', { clickCount: 10 }, 'noSignups'],
    ['sign-ups and no deposit', { clickCount: 10, signupCount: 3 }, 'noDeposits'],
    ['a depositor', { clickCount: 10, depositorCount: 1 }, null],
    ['earnings from earlier clients', { earnings: [{ currency: 'EUR', amount: '5.00' }] }, null],
    [
      'only a reversal',
      { clickCount: 10, earnings: [{ currency: 'USD', amount: '-5.00' }] },
      'noSignups',
    ],
    ['the archived state', { clickCount: 10, archived: true }, null],
  ])('for a link with %s', (_, fields, expected) => {
    expect(getLinkFlag(createLink(fields))).toBe(expected);
  });
});

describe('filterLinks', () => {
  it('lists an archived link only while it has activity', () => {
    const links = [
      createLink({ id: 'idle', archived: true }),
      createLink({ id: 'clicked', archived: true, clickCount: 1 }),
    ];
    expect(listIds(filterLinks(links, 'all'))).toEqual(['clicked']);
  });
});

describe('sortLinks', () => {
  it('sorts earnings in the given currency only', () => {
    const links = [
      createLink({ id: 'yen', earnings: [{ currency: 'JPY', amount: '1500' }] }),
      createLink({ id: 'dollars', earnings: [{ currency: 'USD', amount: '10.00' }] }),
    ];
    const sorted = sortLinks(links, { metric: 'earnings', direction: 'descending' }, 'USD');
    expect(listIds(sorted)).toEqual(['dollars', 'yen']);
  });

  it('breaks a tie by clicks, highest first', () => {
    const links = [
      createLink({ id: 'few', clickCount: 2 }),
      createLink({ id: 'many', clickCount: 90 }),
    ];
    const sorted = sortLinks(links, { metric: 'depositorCount', direction: 'ascending' }, 'USD');
    expect(listIds(sorted)).toEqual(['many', 'few']);
  });
});

describe('toggleSort', () => {
  it('starts a new metric descending', () => {
    expect(toggleSort({ metric: 'clickCount', direction: 'ascending' }, 'earnings')).toEqual({
      metric: 'earnings',
      direction: 'descending',
    });
  });
});
