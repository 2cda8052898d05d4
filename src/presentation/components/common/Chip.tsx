import type { FC } from 'react';
import { createStyleHook, radius, TOUCH_TARGET } from '../../theme';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  /** Pass it, true or false, when the chip is one of a set of filters. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export const Chip: FC<Props> = ({
  label,
  isSelected,
  icon,
  trailingIcon,
  accessibilityLabel,
  ...props
}) => {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      {...props}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      style={styles.target}
    >
      <Row gap={6} style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="secondary" weight="semiBold" color={color} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </Row>
    </Touchable>
  );
};

const useStyles = createStyleHook(colors => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', flexShrink: 1 },
  chip: {
    minHeight: 38,
    paddingHorizontal: 13,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primaryTint, backgroundColor: colors.primaryTint },
}));
