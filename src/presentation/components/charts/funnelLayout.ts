export const MIN_FUNNEL_BAR_WIDTH = 6;

/** Scales to the largest count, which need not be the first. A non-zero count stays visible. */
export const getFunnelBarWidths = (counts: number[], chartWidth: number): number[] => {
  const maxCount = Math.max(...counts);
  return counts.map(count =>
    count === 0 ? 0 : Math.max((count / maxCount) * chartWidth, MIN_FUNNEL_BAR_WIDTH),
  );
};
