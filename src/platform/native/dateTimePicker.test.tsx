import NativePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import type { DateTimePickerProps } from '../dateTimePicker';
import { dateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');

const { Picker } = dateTimePicker;

function createProps(
  mode: 'date' | 'time',
  value: string,
): DateTimePickerProps {
  const callbacks = { onChange: jest.fn(), onDismiss: jest.fn() };
  return {
    mode,
    value,
    label: 'Due',
    language: 'en',
    isDark: false,
    ...callbacks,
  };
}

const getNativePicker = () => screen.UNSAFE_getByType(NativePicker);

test.each([
  ['date', '2027-01-09', '2027-03-28'],
  ['time', '10:00', '00:30'],
] as const)(
  'a chosen %s is the one that the picker showed',
  (mode, value, expected) => {
    const props = createProps(mode, value);
    render(<Picker {...props} />);

    fireEvent(
      getNativePicker(),
      'valueChange',
      {},
      new Date(2027, 2, 28, 0, 30),
    );

    expect(props.onChange).toHaveBeenCalledWith(expected);
  },
);

test('cancelling Android’s dialog chooses nothing', () => {
  const props = createProps('date', '2027-01-09');
  render(<Picker {...props} />);

  (getNativePicker().props as DateTimePickerProps).onDismiss();

  expect(props.onDismiss).toHaveBeenCalled();
  expect(props.onChange).not.toHaveBeenCalled();
});

test('a render does not reopen Android’s dialog with new callbacks', () => {
  render(<Picker {...createProps('date', '2027-01-09')} />);
  const expected: unknown = getNativePicker().props;

  screen.rerender(<Picker {...createProps('date', '2027-01-09')} />);

  expect(getNativePicker().props).toEqual(expected);
});
