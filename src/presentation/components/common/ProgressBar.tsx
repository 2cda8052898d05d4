import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { brandColors, useTheme } from '../../theme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  isOnGradient?: boolean;
}

const HEIGHT = 8;

export const ProgressBar: FC<Props> = ({ fraction, label, isOnGradient }) => {
  const { colors } = useTheme();
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  const shownPercent = percent * useEntranceProgress();
  const trackColor = isOnGradient ? brandColors.gradientOverlay : colors.muted;
  const fillColor = isOnGradient ? colors.onGradient : colors.primary;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: trackColor }]}
    >
      {percent > 0 && (
        <View style={[styles.fill, { width: `${shownPercent}%`, backgroundColor: fillColor }]} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: HEIGHT, borderRadius: HEIGHT / 2 },
  fill: { height: HEIGHT, minWidth: HEIGHT, borderRadius: HEIGHT / 2 },
});
