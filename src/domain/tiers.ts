interface TierProgress {
  points: number;
  current: { minPoints: number };
  next: { minPoints: number } | null;
}

/** How far the points are between the current tier and the next, from 0 to 1. */
export const getTierFraction = ({ points, current, next }: TierProgress): number =>
  next
    ? Math.max(points - current.minPoints, 0) / Math.max(next.minPoints - current.minPoints, 1)
    : 1;

const TIERS_ASCENDING = ['bronze', 'silver', 'gold', 'platinum', 'platinum_plus'];

/** Returns -1 for a value that is not a tier. */
export const getTierRank = (tier: string): number => TIERS_ASCENDING.indexOf(tier);
