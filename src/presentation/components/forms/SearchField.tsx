import type { ComponentType, FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { radius, useTheme } from '../../theme';
import { Icon } from '../common';
import { FieldButton } from './FieldButton';
import { useFieldStyles } from './FieldFrame';

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
  /** Inside a sheet, the sheet's own input keeps it above the keyboard. */
  Input?: ComponentType<TextInputProps>;
}

export const SearchField: FC<Props> = ({ label, value, onChange, Input = TextInput }) => {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { colors, scheme } = useTheme();
  return (
    <View style={[fieldStyles.box, styles.pill]}>
      <Icon name="search" size={18} color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={scheme}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={fieldStyles.input}
      />
      {value !== '' && (
        <FieldButton icon="x" label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ pill: { minHeight: 46, borderRadius: radius.pill } });
