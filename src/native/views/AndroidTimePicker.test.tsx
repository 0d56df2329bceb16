import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidTimePicker } from './AndroidTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function buildPicker(onConfirm = jest.fn()) {
  return (
    <AndroidTimePicker
      title="Start"
      value="02:30"
      confirmLabel="Done"
      cancelLabel="Cancel"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

test("the dialog opens at the value, in the phone's zone", () => {
  render(buildPicker());

  const { value } = openDialog.mock.lastCall[0];

  expect([value.getHours(), value.getMinutes()]).toEqual([2, 30]);
});

test('the chosen time is confirmed as HH:mm', () => {
  const onConfirm = jest.fn();
  render(buildPicker(onConfirm));

  openDialog.mock.lastCall[0].onValueChange({}, new Date(2020, 0, 15, 7, 5));

  expect(onConfirm).toHaveBeenCalledWith('07:05');
});

test('a render with new callbacks does not reset the dialog', () => {
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(openDialog).toHaveBeenCalledTimes(1);
});
