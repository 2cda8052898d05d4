import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { formatDate } from '../../../domain/dates';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';
import { Column } from '../common';
import { SelectField } from './SelectField';

interface Props {
  label: string;
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  /** The date on which the picker opens while `value` is empty. */
  initialDate: string;
  onChange(date: string): void;
  minimumDate?: string;
  maximumDate?: string;
  hint?: string;
  error?: string;
}

/** Give it the full width: iOS shows its calendar below the field. */
export const DateField: FC<Props> = ({
  value,
  initialDate,
  onChange,
  minimumDate,
  maximumDate,
  ...field
}) => {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { colors, scheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  const togglePicker = () => {
    Keyboard.dismiss();
    // The iOS calendar reports no tap on the day that it opens on, so that day is the value.
    if (value === '') {
      onChange(initialDate);
    }
    setIsOpen(!isOpen);
  };

  return (
    <Column gap={6}>
      <SelectField
        {...field}
        icon="calendar"
        text={value && formatDate(value)}
        placeholder={t('common.chooseDate')}
        isActive={isOpen}
        onPress={togglePicker}
      />
      {isOpen && (
        <DatePicker
          label={field.label}
          value={value || initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          colorScheme={scheme}
          accentColor={colors.primary}
          onDismiss={() => setIsOpen(false)}
          onSelect={date => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </Column>
  );
};
