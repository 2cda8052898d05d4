import {
  createValueAxis,
  createValueScale,
  findBarIndex,
  getBarCenter,
  getBarWidth,
  getSlotWidth,
  layoutStack,
  listLabelledIndexes,
  MIN_SEGMENT_HEIGHT,
} from './stackedBarLayout';

const HEIGHT = 140;

/** Lays out the first stack of a chart that holds all of `stacks`. */
const layoutFirstStack = (...stacks: [number[], ...number[][]]) => {
  const getY = createValueScale(createValueAxis(stacks), HEIGHT);
  const segments = layoutStack(
    stacks[0].map(value => ({ value })),
    getY,
  );
  return { baseline: getY(0), segments };
};

describe('createValueAxis', () => {
  it('rounds the tallest stack up to a tick', () => {
    expect(createValueAxis([[100, 70], [20]])).toEqual({ min: 0, max: 200, ticks: [0, 100, 200] });
  });

  it('adds no tick for a stack that is just above one', () => {
    expect(createValueAxis([[205]])).toEqual({ min: 0, max: 205, ticks: [0, 100, 200] });
  });

  it('covers gains and reversals separately instead of their net sum', () => {
    expect(createValueAxis([[100, -130]])).toEqual({ min: -130, max: 100, ticks: [-100, 0, 100] });
  });

  it('adds no tick for a small reversal', () => {
    expect(createValueAxis([[200], [-1]]).ticks).toEqual([0, 100, 200]);
  });

  it('ends at zero when every value is negative', () => {
    expect(createValueAxis([[-30]])).toMatchObject({ min: -30, max: 0 });
  });

  it('has ticks for a fraction of a coin', () => {
    expect(createValueAxis([[0.00012345]]).ticks).toEqual(
      [0, 0.00005, 0.0001].map(tick => expect.closeTo(tick, 10)),
    );
  });

  it('has a range when every value is zero', () => {
    expect(createValueAxis([[0], []])).toEqual({ min: 0, max: 1, ticks: [0] });
  });
});

describe('layoutStack', () => {
  it('draws positive values above the axis and negative values below it', () => {
    const { baseline, segments } = layoutFirstStack([100, -130]);
    const [gain, reversal] = segments.map(({ y, height }) => ({ top: y, bottom: y + height }));
    expect(gain?.bottom).toBeLessThan(baseline);
    expect(reversal?.top).toBeGreaterThan(baseline);
  });

  it('stacks segments outwards without overlap', () => {
    const { segments } = layoutFirstStack([50, 30, 20]);
    const edges = segments.flatMap(({ y, height }) => [y + height, y]);
    expect(edges).toEqual([...edges].sort((first, second) => second - first));
  });

  it('keeps a cent visible beside a billion', () => {
    const { segments } = layoutFirstStack([0.01, -0.01], [1e9]);
    expect(segments.map(({ height }) => height)).toEqual([MIN_SEGMENT_HEIGHT, MIN_SEGMENT_HEIGHT]);
  });

  it('gives a zero no height', () => {
    expect(layoutFirstStack([0], [10]).segments[0]?.height).toBe(0);
  });

  it.each([
    [[299.97, 0.01, 0.01, 0.01]],
    [[-299.97, -0.01, -0.01, -0.01]],
    [[1e9, -0.01, -0.01, -0.01]],
    [[-1e9, 0.01, 0.01, 0.01]],
  ])('keeps the stack %j inside the plot', values => {
    for (const { y, height } of layoutFirstStack(values).segments) {
      expect(y).toBeGreaterThanOrEqual(0);
      expect(y + height).toBeLessThanOrEqual(HEIGHT);
    }
  });
});

describe('horizontal layout', () => {
  const plot = { left: 40, width: 250, barCount: 90 };

  it('finds each bar at its own centre', () => {
    const indexes = [...Array(plot.barCount).keys()];
    expect(indexes.map(index => findBarIndex(plot, getBarCenter(plot, index)))).toEqual(indexes);
  });

  it('finds the nearest bar for a touch outside the plot', () => {
    expect([findBarIndex(plot, -20), findBarIndex(plot, 400)]).toEqual([0, 89]);
  });

  it('does not stretch a single bar across the plot', () => {
    expect(getBarWidth({ ...plot, barCount: 1 })).toBe(32);
  });

  it('labels every bar when the labels fit', () => {
    expect(listLabelledIndexes({ ...plot, barCount: 3 }, 50)).toEqual([0, 1, 2]);
  });

  it('spaces the labels of narrow bars by at least their width', () => {
    const [, stride = 0] = listLabelledIndexes(plot, 54);
    expect(stride * getSlotWidth(plot)).toBeGreaterThanOrEqual(54);
  });
});
