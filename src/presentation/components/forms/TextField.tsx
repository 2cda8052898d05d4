import { useState, type ReactNode } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme';
import { FieldFrame, useFieldStyles } from './FieldFrame';

export type TextFieldProps<Values extends FieldValues> = Pick<
  UseControllerProps<Values, FieldPath<Values>>,
  'control' | 'name' | 'rules'
> &
  Omit<TextInputProps, 'value' | 'onChangeText'> & {
    label: string;
    hint?: string;
    trailing?: ReactNode;
  };

export const TextField = <Values extends FieldValues>({
  control,
  name,
  rules,
  label,
  hint,
  trailing,
  style,
  ...inputProps
}: TextFieldProps<Values>) => {
  const styles = useFieldStyles();
  const { colors, scheme } = useTheme();
  const { field, fieldState } = useController({ control, name, rules });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <View style={[styles.box, isFocused && styles.focused, fieldState.invalid && styles.invalid]}>
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          {...inputProps}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
};
