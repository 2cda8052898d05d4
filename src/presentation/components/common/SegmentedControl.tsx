import { View } from 'react-native';
import { createStyleHook, radius, TOUCH_TARGET } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  /** Also fires for the selected segment. */
  onChange(value: NoInfer<Value>): void;
}

export const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) => {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="secondary"
                weight="semiBold"
                align="center"
                color={isSelected ? 'text' : 'textSecondary'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.muted,
  },
  target: { flexGrow: 1, minHeight: TOUCH_TARGET, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.muted,
  },
  selected: { backgroundColor: colors.raisedSurface, borderColor: colors.border },
}));
