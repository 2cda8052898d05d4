import type { FC } from 'react';
import { View } from 'react-native';
import { createStyleHook, GAP, TOUCH_TARGET } from '../../theme';
import { Column, Icon, Text, Touchable } from '../common';
import { FieldError } from './FieldFrame';

interface Props {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  error?: string;
}

export const Checkbox: FC<Props> = ({ label, isChecked, onChange, error }) => {
  const styles = useStyles();
  return (
    <Column gap={4}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={label}
        onPress={() => onChange(!isChecked)}
        style={styles.row}
      >
        <View
          style={[styles.box, error !== undefined && styles.invalid, isChecked && styles.checked]}
        >
          {isChecked && <Icon name="check" size={16} color="onPrimary" />}
        </View>
        <Text fill>{label}</Text>
      </Touchable>
      <FieldError message={error} />
    </Column>
  );
};

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, minHeight: TOUCH_TARGET },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  invalid: { borderColor: colors.danger },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
