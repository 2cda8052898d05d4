import type { FC } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyleHook } from '../../theme';
import { IconTile, ListRow, Touchable, type IconName } from '../common';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const SLIDE_DURATION_MS = 150;

interface Props {
  icon: IconName;
  title: string;
  subtitle: string;
  isOn: boolean;
  disabled: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch. */
export const SwitchRow: FC<Props> = ({ icon, title, subtitle, isOn, disabled, onChange }) => {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) },
      ],
    }),
    [isOn],
  );
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={title}
      accessibilityHint={subtitle}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        leading={<IconTile icon={icon} tone="neutral" />}
        title={title}
        subtitle={subtitle}
        trailing={
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, thumbPosition]} />
          </View>
        }
      />
    </Touchable>
  );
};

const useStyles = createStyleHook(colors => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: THUMB_SIZE,
    backgroundColor: colors.controlBorder,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.onPrimary,
  },
}));
