import type { FC } from 'react';
import { Icon, Text, Touchable, type IconName } from '../common';
import { FieldFrame, useFieldStyles } from './FieldFrame';

interface Props {
  label: string;
  /** The chosen value as text; empty shows `placeholder`. */
  text: string | undefined;
  placeholder: string;
  onPress(): void;
  icon?: IconName;
  isActive?: boolean;
  hint?: string;
  error?: string;
}

/** A field whose value is chosen in a sheet or picker. */
export const SelectField: FC<Props> = ({
  text,
  placeholder,
  onPress,
  icon = 'chevron-down',
  isActive,
  ...frame
}) => {
  const styles = useFieldStyles();
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${text || placeholder}`}
        onPress={onPress}
        style={[
          styles.box,
          isActive && styles.focused,
          frame.error !== undefined && styles.invalid,
        ]}
      >
        <Text color={text ? 'text' : 'textSecondary'} fill>
          {text || placeholder}
        </Text>
        <Icon name={icon} size={18} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
};
