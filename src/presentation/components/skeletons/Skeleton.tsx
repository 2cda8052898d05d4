import { useEffect, useState, type FC, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { SKELETON_DELAY_MS } from '../../../constants/timing';
import { GAP, useTheme } from '../../theme';

const PULSE_DURATION_MS = 700;

/** Reserves its content's space, appears after `SKELETON_DELAY_MS`, and then pulses. */
export const Skeleton: FC<PropsWithChildren> = ({ children }) => {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [isVisible, setIsVisible] = useState(false);
  const opacity = useSharedValue(0);

  useEffect(() => {
    const timer = setTimeout(() => {
      setIsVisible(true);
      opacity.set(1);
      if (!isMotionReduced) {
        opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
      }
    }, SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isMotionReduced, opacity]);

  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-hidden={!isVisible}
      style={[{ gap: GAP }, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
};

interface BlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export const SkeletonBlock: FC<BlockProps> = ({ borderRadius = 7, ...size }) => (
  <View style={[size, { borderRadius, backgroundColor: useTheme().colors.border }]} />
);
