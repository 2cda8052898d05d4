import { parsePushMessage } from './pushMessage';
import { PAYOUT_MESSAGE } from './testing/pushMessageFixture';

it('keeps only the keys of a message', () => {
  expect(parsePushMessage({ ...PAYOUT_MESSAGE, aps: { sound: 'default' } })).toEqual(
    PAYOUT_MESSAGE,
  );
});

it.each([
  ['no payload', undefined],
  ['an unknown kind', { ...PAYOUT_MESSAGE, kind: 'tier' }],
  ['a numeric id', { ...PAYOUT_MESSAGE, targetId: 7 }],
  ['a missing title', { ...PAYOUT_MESSAGE, title: undefined }],
])('returns null for %s', (_description, payload) => {
  expect(parsePushMessage(payload)).toBeNull();
});
