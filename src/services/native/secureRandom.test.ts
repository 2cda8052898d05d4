import { secureRandom } from './secureRandom';

it('returns the requested number of bytes', () => {
  expect(secureRandom.getRandomBytes(32)).toHaveLength(32);
});

it('returns different bytes on each call', () => {
  expect(secureRandom.getRandomBytes(32)).not.toEqual(secureRandom.getRandomBytes(32));
});
