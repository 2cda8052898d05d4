import type { DatePicker } from '../../../src/services/datePicker';

const INPUT_STYLE = {
  height: 44,
  padding: '0 12px',
  border: '1px solid',
  borderRadius: 12,
  font: '15px NotoSans-Regular',
};

export const BrowserDatePicker: DatePicker = props => (
  <input
    type="date"
    aria-label={`${props.label} date picker`}
    defaultValue={props.value}
    min={props.minimumDate}
    max={props.maximumDate}
    style={{ ...INPUT_STYLE, colorScheme: props.colorScheme, borderColor: props.accentColor }}
    onChange={({ target }) =>
      target.value !== '' && target.validity.valid && props.onSelect(target.value)
    }
  />
);
