import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { DeviceDatePicker } from './DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => () => null);

function renderNativePicker(onSelect = jest.fn()) {
  render(
    <DeviceDatePicker
      date="2026-10-31"
      maximumDate="2027-01-08"
      language="th"
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />,
  );
  return screen.UNSAFE_getByType(DateTimePicker);
}

test('opens on the given calendar date in the time zone of the device', () => {
  expect(renderNativePicker().props.value).toEqual(new Date(2026, 9, 31));
});

test.each([0, 23])('reports the calendar date that was selected at hour %i', (hour) => {
  const onSelect = jest.fn();

  renderNativePicker(onSelect).props.onValueChange({}, new Date(2026, 10, 1, hour));

  expect(onSelect).toHaveBeenCalledWith('2026-11-01');
});
