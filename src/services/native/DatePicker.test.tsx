import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import type { DatePickerProps } from '../datePicker';
import { DatePicker } from './DatePicker';
import { mockAndroid } from './testing/mockAndroid';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const LATE_ON_JANUARY_20 = new Date(2027, 0, 20, 23, 30);
const props: DatePickerProps = {
  label: 'From',
  value: '2027-01-11',
  maximumDate: '2027-01-31',
  colorScheme: 'dark',
  accentColor: 'blue',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  const getCalendarProps = () => jest.mocked(DateTimePicker).mock.lastCall?.[0];

  it('shows an inline calendar with local dates', () => {
    render(<DatePicker {...props} />);

    expect(getCalendarProps()).toMatchObject({
      display: 'inline',
      themeVariant: 'dark',
      value: new Date(2027, 0, 11),
      minimumDate: undefined,
      maximumDate: new Date(2027, 0, 31),
    });
  });

  it('reports the selected local day', () => {
    render(<DatePicker {...props} />);

    getCalendarProps()?.onValueChange?.(CHANGE_EVENT, LATE_ON_JANUARY_20);

    expect(props.onSelect).toHaveBeenCalledWith('2027-01-20');
  });
});

describe('on Android', () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

  beforeEach(() => {
    mockAndroid(36);
    render(<DatePicker {...props} />);
  });

  it('opens one dialog however often it renders', () => {
    screen.rerender(<DatePicker {...props} onSelect={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('opens a new dialog for another field', () => {
    screen.rerender(<DatePicker {...props} label="To" value="2027-01-15" />);

    expect(getDialogOptions()?.value).toEqual(new Date(2027, 0, 15));
  });

  it('reports the selected local day to the latest handler', () => {
    const onSelect = jest.fn();
    screen.rerender(<DatePicker {...props} onSelect={onSelect} />);

    getDialogOptions()?.onValueChange?.(CHANGE_EVENT, LATE_ON_JANUARY_20);

    expect(onSelect).toHaveBeenCalledWith('2027-01-20');
  });

  it('reports a dismissal', () => {
    getDialogOptions()?.onDismiss?.();

    expect(props.onDismiss).toHaveBeenCalled();
  });

  it('reports a failure to open as a dismissal', () => {
    getDialogOptions()?.onError?.(new Error('No activity'));

    expect(props.onDismiss).toHaveBeenCalled();
  });

  it('closes the dialog on unmount without reporting a dismissal', () => {
    screen.unmount();
    getDialogOptions()?.onDismiss?.();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    expect(props.onDismiss).not.toHaveBeenCalled();
  });
});
