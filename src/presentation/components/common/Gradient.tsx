import { useId, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface Props {
  colors: readonly [string, string];
  direction?: 'diagonal' | 'vertical';
  startOpacity?: number;
  /** Where the second colour is reached, from 0 to 1. */
  endOffset?: number;
}

/** Fills its parent. */
export const Gradient: FC<Props> = ({
  colors,
  direction = 'diagonal',
  startOpacity = 1,
  endOffset = 1,
}) => {
  const id = useId();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={direction === 'diagonal' ? 1 : 0} y2={1}>
            <Stop offset={0} stopColor={colors[0]} stopOpacity={startOpacity} />
            <Stop offset={endOffset} stopColor={colors[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
