import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderScreen } from '../../jest/renderScreen';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    DateTimePickerAndroid.open.mockClear();
  });
  afterAll(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  function openDialog(props) {
    render(<DateTimePicker mode="date" {...props} />);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  test("the dialog starts on the value's day in the phone's zone", () => {
    const { value } = openDialog({ value: '2027-02-18' });

    expect(value).toEqual(new Date(2027, 1, 18));
  });

  test.each([
    ['date', '2027-02-18'],
    ['time', '23:05'],
  ])('a chosen %s is returned as text', (mode, expected) => {
    const onSelect = jest.fn();
    const dialog = openDialog({ mode, onSelect });
    dialog.onValueChange({}, new Date(2027, 1, 18, 23, 5));

    expect(onSelect).toHaveBeenCalledWith(expected);
  });

  test('dismissing the dialog closes the picker', () => {
    const onClose = jest.fn();
    openDialog({ onClose }).onDismiss();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('a render does not reopen the dialog', () => {
    openDialog({ onSelect: () => {} });
    screen.rerender(<DateTimePicker mode="date" onSelect={() => {}} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

test('on iOS a date is returned only when it is confirmed', async () => {
  const onSelect = jest.fn();
  renderScreen(() => <DateTimePicker mode="date" onSelect={onSelect} />);
  const picker = screen.UNSAFE_getByType('NativePicker');
  fireEvent(picker, 'valueChange', {}, new Date(2027, 2, 1));
  expect(onSelect).not.toHaveBeenCalled();

  await userEvent.press(screen.getByRole('button', { name: 'Tamam' }));
  expect(onSelect).toHaveBeenCalledWith('2027-03-01');
});
