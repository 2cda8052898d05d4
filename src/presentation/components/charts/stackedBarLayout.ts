export const MIN_SEGMENT_HEIGHT = 2;
const SEGMENT_GAP = 1;
/** Space above and below the value range for four segments raised to the minimum height. */
const VERTICAL_PADDING = 4 * (MIN_SEGMENT_HEIGHT + SEGMENT_GAP);
const MAX_BAR_WIDTH = 32;
const BAR_TO_SLOT_RATIO = 0.7;
const MAX_TICK_INTERVALS = 3;
const TICK_MULTIPLIERS = [1, 2, 2.5, 5, 10];

export interface ValueAxis {
  min: number;
  max: number;
  ticks: number[];
}

export interface SegmentLayout {
  y: number;
  height: number;
}

/** The horizontal extent of the bars, which share it in equal slots. */
export interface Plot {
  left: number;
  width: number;
  barCount: number;
}

const sumValues = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);

const getTickInterval = (range: number): number => {
  const minInterval = range / MAX_TICK_INTERVALS;
  const magnitude = 10 ** Math.floor(Math.log10(minInterval));
  return magnitude * (TICK_MULTIPLIERS.find(factor => factor * magnitude >= minInterval) ?? 10);
};

/**
 * Covers each stack's positive and negative sums. The top extends to a tick only when one is near,
 * and the bottom never does, so that a small excess or reversal does not take a whole interval.
 */
export const createValueAxis = (stacks: number[][]): ValueAxis => {
  const highest = Math.max(0, ...stacks.map(stack => sumValues(stack.filter(value => value > 0))));
  const lowest = Math.min(0, ...stacks.map(stack => sumValues(stack.filter(value => value < 0))));
  if (highest === lowest) {
    return { min: 0, max: 1, ticks: [0] };
  }
  const interval = getTickInterval(highest - lowest);
  const negativeTickCount = Math.floor(-lowest / interval);
  const positiveTickCount = Math.round(highest / interval);
  const ticks = Array.from(
    { length: negativeTickCount + 1 + positiveTickCount },
    (_, index) => (index - negativeTickCount) * interval,
  );
  return { min: lowest, max: Math.max(highest, positiveTickCount * interval), ticks };
};

/** Returns the function that maps a value to its y coordinate. */
export const createValueScale = ({ min, max }: ValueAxis, height: number) => {
  const drawableHeight = height - VERTICAL_PADDING * (min < 0 ? 2 : 1);
  return (value: number): number =>
    VERTICAL_PADDING + ((max - value) / (max - min)) * drawableHeight;
};

/** Stacks positive values up from zero and negative values down. A zero has no height. */
export const layoutStack = <Segment extends { value: number }>(
  segments: Segment[],
  getY: (value: number) => number,
): (Segment & SegmentLayout)[] => {
  const baseline = getY(0);
  let top = baseline;
  let bottom = baseline;
  return segments.map(segment => {
    const { value } = segment;
    if (value === 0) {
      return { ...segment, y: baseline, height: 0 };
    }
    const extent = Math.max(Math.abs(getY(value) - baseline), MIN_SEGMENT_HEIGHT + SEGMENT_GAP);
    const height = extent - SEGMENT_GAP;
    if (value > 0) {
      top -= extent;
      return { ...segment, y: top, height };
    }
    bottom += extent;
    return { ...segment, y: bottom - height, height };
  });
};

export const getSlotWidth = (plot: Plot): number => plot.width / plot.barCount;

export const getBarWidth = (plot: Plot): number =>
  Math.min(getSlotWidth(plot) * BAR_TO_SLOT_RATIO, MAX_BAR_WIDTH);

export const getBarCenter = (plot: Plot, index: number): number =>
  plot.left + (index + 0.5) * getSlotWidth(plot);

/** Returns the bar nearest to `x`, also when `x` is outside the plot. */
export const findBarIndex = (plot: Plot, x: number): number =>
  Math.min(Math.max(Math.floor((x - plot.left) / getSlotWidth(plot)), 0), plot.barCount - 1);

/** Returns evenly spaced bars whose labels, each `labelWidth` wide, fit without overlapping. */
export const listLabelledIndexes = (plot: Plot, labelWidth: number): number[] => {
  const stride = Math.ceil(labelWidth / getSlotWidth(plot));
  return Array.from({ length: Math.ceil(plot.barCount / stride) }, (_, index) => index * stride);
};
