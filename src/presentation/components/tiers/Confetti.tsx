import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { useTheme } from '../../theme';

const PIECE_COUNT = 34;
const GOLDEN_ANGLE_DEGREES = 137.5;

/** A sunflower spiral, stretched sideways, scatters the pieces evenly without randomness. */
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => {
  const rotation = index * GOLDEN_ANGLE_DEGREES;
  const radians = (rotation * Math.PI) / 180;
  const distance = 0.62 + (0.38 * index) / PIECE_COUNT;
  return {
    x: Math.cos(radians) * distance * 148,
    y: Math.sin(radians) * distance * 78,
    rotation,
    length: index % 3 === 0 ? 6 : 13,
  };
});

/** Fills its parent and bursts once from the centre. */
export const Confetti: FC = () => {
  const { series1, series2, series3, series4 } = useTheme().colors;
  const fills = [series1, series2, series3, series4];
  const progress = useEntranceProgress();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="-164 -90 328 180">
        {PIECES.map(({ x, y, rotation, length }, index) => (
          <Rect
            key={index}
            width={length}
            height={6}
            rx={3}
            fill={fills[index % fills.length]}
            transform={`translate(${x * progress} ${y * progress}) rotate(${rotation * 2})`}
          />
        ))}
      </Svg>
    </View>
  );
};
