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
