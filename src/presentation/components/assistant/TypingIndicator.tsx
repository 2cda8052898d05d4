import { useEffect, type FC } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStyleHook } from '../../theme';
import { Row, Text } from '../common';
import { ReplyBubble } from './bubbles';

const DOT_INDEXES = [0, 1, 2];
const PULSE_DURATION_MS = 450;
const STAGGER_MS = 150;
const MIN_OPACITY = 0.25;

const Dot: FC<{ index: number }> = ({ index }) => {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  useEffect(() => {
    if (!isMotionReduced) {
      const pulse = withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true);
      opacity.set(withDelay(index * STAGGER_MS, pulse));
    }
  }, [index, isMotionReduced, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, animatedStyle]} />;
};

export const TypingIndicator: FC<{ label: string }> = ({ label }) => (
  <ReplyBubble isCompact>
    <Row gap={10} role="status" aria-live="polite">
      <Row gap={4} aria-hidden>
        {DOT_INDEXES.map(index => (
          <Dot key={index} index={index} />
        ))}
      </Row>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
    </Row>
  </ReplyBubble>
);

const useStyles = createStyleHook(colors => ({
  dot: { width: 7, height: 7, borderRadius: 3.5, backgroundColor: colors.primary },
}));
