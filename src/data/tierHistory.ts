import { getTierRank } from '../domain/tiers';
import type { KeyValueStorage } from '../services/storage';

/**
 * Stores the highest tier that this phone has seen for `partnerId`, and returns true when `tier`
 * exceeds it. The first tier seen is the baseline, so a new phone celebrates nothing.
 */
export const recordTier = async (
  storage: KeyValueStorage,
  partnerId: string,
  tier: string,
): Promise<boolean> => {
  const key = `highestTier:v1:${partnerId}`;
  const highestTier = await storage.getItem(key);
  if (highestTier !== null && getTierRank(tier) <= getTierRank(highestTier)) {
    return false;
  }
  await storage.setItem(key, tier);
  return highestTier !== null;
};
