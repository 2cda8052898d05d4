import type { FC, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, radius, TOUCH_TARGET, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary', border: 'primary' },
  tinted: { foreground: 'primary', background: 'primaryTint', border: 'primaryTint' },
  outline: { foreground: 'text', background: 'surface', border: 'border' },
  danger: { foreground: 'danger', background: 'dangerTint', border: 'dangerTint' },
} as const satisfies Record<string, Record<string, ColorName>>;

interface BaseProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
  isLoading?: boolean;
}

interface ButtonProps extends BaseProps {
  size?: 'large' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  /** Drawn in place of `icon`. */
  leading?: ReactNode;
  /** Shares a row equally with its siblings. */
  fill?: boolean;
  accessibilityLabel?: string;
}

const useVariantStyle = (variant: keyof typeof VARIANTS) => {
  const { colors } = useTheme();
  const { foreground, background, border } = VARIANTS[variant];
  return {
    foreground,
    spinner: <ActivityIndicator aria-hidden color={colors[foreground]} />,
    colorStyle: { backgroundColor: colors[background], borderColor: colors[border] },
  };
};

export const Button: FC<ButtonProps> = props => {
  const { label, variant = 'primary', size = 'large', icon, trailingIcon, isLoading } = props;
  const { foreground, spinner, colorStyle } = useVariantStyle(variant);
  const leading = props.leading ?? (icon && <Icon name={icon} size={18} color={foreground} />);
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={props.disabled}
      onPress={() => !isLoading && props.onPress()}
      style={[styles.button, styles[size], props.fill && styles.fill, colorStyle]}
    >
      {isLoading ? spinner : leading}
      <Text
        color={foreground}
        weight="semiBold"
        align="center"
        style={size === 'large' ? styles.largeLabel : styles.smallLabel}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
    </Touchable>
  );
};

/** A round button; `label` is what a screen reader says. */
export const IconButton: FC<BaseProps & { icon: IconName }> = props => {
  const { foreground, spinner, colorStyle } = useVariantStyle(props.variant ?? 'outline');
  return (
    <Touchable
      aria-label={props.label}
      aria-busy={props.isLoading}
      disabled={props.disabled}
      onPress={() => !props.isLoading && props.onPress()}
      style={[styles.button, styles.round, colorStyle]}
    >
      {props.isLoading ? spinner : <Icon name={props.icon} color={foreground} />}
    </Touchable>
  );
};

/** A text-only action, such as "See all". */
export const TextButton: FC<Omit<BaseProps, 'variant' | 'isLoading'> & { color?: ColorName }> = ({
  label,
  color = 'primary',
  ...props
}) => (
  <Touchable {...props} style={styles.text}>
    <Text color={color} weight="semiBold" align="center" style={styles.smallLabel}>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  large: { minHeight: CONTROL_HEIGHT, paddingHorizontal: 18, paddingVertical: 6 },
  small: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 13,
    paddingVertical: 4,
    gap: 6,
  },
  round: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  text: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  fill: { flex: 1, paddingHorizontal: 8 },
  largeLabel: { fontSize: 16 },
  smallLabel: { fontSize: 14, lineHeight: 20 },
});
