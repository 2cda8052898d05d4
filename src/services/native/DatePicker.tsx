import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../datePicker';

/** Both conversions use local time, as the pickers do; UTC would shift the day. */
const parseDate = (date: string) => dayjs(date).toDate();
const formatDate = (date: Date) => dayjs(date).format('YYYY-MM-DD');

const getDateOptions = ({ value, minimumDate, maximumDate }: DatePickerProps) => ({
  mode: 'date' as const,
  value: parseDate(value),
  minimumDate: minimumDate ? parseDate(minimumDate) : undefined,
  maximumDate: maximumDate ? parseDate(maximumDate) : undefined,
});

const InlineCalendar = (props: DatePickerProps) => (
  <DateTimePicker
    {...getDateOptions(props)}
    display="inline"
    accessibilityLabel={props.label}
    accentColor={props.accentColor}
    themeVariant={props.colorScheme}
    onValueChange={(_event, date) => props.onSelect(formatDate(date))}
  />
);

/** The dialog takes its colours from the Android theme. */
const CalendarDialog = (props: DatePickerProps) => {
  const getInitialOptions = useEffectEvent(() => getDateOptions(props));
  const handleSelect = useEffectEvent((date: Date) => props.onSelect(formatDate(date)));
  const handleDismiss = useEffectEvent(() => props.onDismiss());

  useEffect(() => {
    let isMounted = true;
    // Closing the dialog on unmount also reports a dismissal, which the parent must not receive.
    const reportDismissal = () => isMounted && handleDismiss();
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      onValueChange: (_event, date) => handleSelect(date),
      onDismiss: reportDismissal,
      onError: reportDismissal,
    });
    return () => {
      isMounted = false;
      void DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
};

/** The key reopens the dialog when one mounted picker moves on to another field. */
export const DatePicker = (props: DatePickerProps) =>
  Platform.OS === 'android' ? (
    <CalendarDialog key={props.label} {...props} />
  ) : (
    <InlineCalendar {...props} />
  );
