import { createFakeStorage } from '../../test/fakeServices';
import { recordTier } from './tierHistory';

const recordTiers = async (tiers: string[]): Promise<boolean[]> => {
  const storage = createFakeStorage();
  const results = [];
  for (const tier of tiers) {
    results.push(await recordTier(storage, 'partner-1', tier));
  }
  return results;
};

test('the first tier seen is not a rise', async () => {
  expect(await recordTiers(['gold'])).toEqual([false]);
});

test('each rise is reported once', async () => {
  const results = await recordTiers(['bronze', 'silver', 'silver', 'platinum_plus']);

  expect(results).toEqual([false, true, false, true]);
});

test('a return to an earlier highest tier is not a rise', async () => {
  expect(await recordTiers(['gold', 'silver', 'gold'])).toEqual([false, false, false]);
});

test('each partner has a separate history', async () => {
  const storage = createFakeStorage();
  await recordTier(storage, 'partner-1', 'bronze');

  expect(await recordTier(storage, 'partner-2', 'gold')).toBe(false);
});
