import type { FC } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';

interface Props {
  values: number[];
  height: number;
  color: string;
}

const STROKE_WIDTH = 2;

/** The harmonic mean of the slopes on both sides, or 0 at a turn or plateau, so the curve never overshoots. */
const getSlope = (heights: number[], index: number): number => {
  const [previous, current = 0, next] = [heights[index - 1], heights[index], heights[index + 1]];
  const before = current - (previous ?? current);
  const after = (next ?? current) - current;
  return before * after > 0 ? (2 * before * after) / (before + after) : 0;
};

const buildCurve = (heights: number[], step: number): string =>
  heights
    .map((y, index) => {
      const previous = heights[index - 1];
      if (previous === undefined) {
        return `M0 ${y}`;
      }
      const x = index * step;
      const startControl = `${x - (step * 2) / 3} ${previous + getSlope(heights, index - 1) / 3}`;
      const endControl = `${x - step / 3} ${y - getSlope(heights, index) / 3}`;
      return `C${startControl} ${endControl} ${x} ${y}`;
    })
    .join('');

/** A decorative trend line over a tinted area. `values` needs at least two items. */
export const Sparkline: FC<Props> = ({ values, height, color }) => {
  const [width, handleLayout] = useLayoutWidth();
  const progress = useEntranceProgress();
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum || 1;
  const drawableHeight = (height - 3 * STROKE_WIDTH) * progress;
  const heights = values.map(
    value => height - 2 * STROKE_WIDTH - ((value - minimum) / range) * drawableHeight,
  );
  const curve = buildCurve(heights, width / (values.length - 1));
  return (
    <View aria-hidden onLayout={handleLayout}>
      <Svg width={width} height={height}>
        <Path d={`${curve}V${height}H0Z`} fill={color} fillOpacity={0.14} />
        <Path d={curve} fill="none" stroke={color} strokeWidth={STROKE_WIDTH} />
      </Svg>
    </View>
  );
};
