import type { ComponentType } from 'react';

/** Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  label: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onSelect(date: string): void;
  onDismiss(): void;
}

/** Open while mounted: an inline calendar on iOS, a dialog on Android. */
export type DatePicker = ComponentType<DatePickerProps>;
