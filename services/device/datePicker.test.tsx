import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { nativeDatePicker, type DatePickerProps } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

/** Returns the props that the platform's picker receives. */
function openPicker(props: DatePickerProps) {
  if (nativeDatePicker.presentation === 'dialog') {
    nativeDatePicker.open(props);
    return jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];
  }
  render(<nativeDatePicker.Picker {...props} label="Date" locale="en" accentColor="teal" />);
  return jest.mocked(DateTimePicker).mock.calls[0][0];
}

it('opens on the given day in the local time zone', () => {
  const { value } = openPicker({ mode: 'date', value: '2027-06-10', onChange: jest.fn() });

  expect([value.getFullYear(), value.getMonth(), value.getDate()]).toEqual([2027, 5, 10]);
});

it.each([
  ['date', '2027-01-01', '2027-06-10'],
  ['time', '12:00', '23:45'],
] as const)('reports the picked %s as local text', (mode, value, expectedValue) => {
  const onChange = jest.fn();

  openPicker({ mode, value, onChange }).onValueChange?.(
    CHANGE_EVENT,
    new Date(2027, 5, 10, 23, 45),
  );

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
