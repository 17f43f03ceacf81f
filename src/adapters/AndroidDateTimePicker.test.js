import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_INSTANT = '2027-01-05T20:00:00.000Z';
const CHOSEN_DAY = '2027-01-02T20:00:00.000Z';
const CHOSEN_TIME = '2027-01-02T22:30:00.000Z';
const TIME_ZONE = 'Australia/Brisbane';

async function renderPicker(mode) {
  const props = { mode, value: INITIAL_INSTANT, timeZone: TIME_ZONE, onConfirm: jest.fn(), onCancel: jest.fn() };
  await render(<AndroidDateTimePicker {...props} />);
  return props;
}

const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
const confirmDialog = (instant) => act(async () => getDialog().onValueChange({}, new Date(instant)));

beforeEach(() => jest.clearAllMocks());

test('opens the date dialog on value, in timeZone', async () => {
  await renderPicker('datetime');
  expect(getDialog()).toMatchObject({ mode: 'date', value: new Date(INITIAL_INSTANT), timeZoneName: TIME_ZONE });
});

test('opens the time dialog on the chosen day', async () => {
  await renderPicker('datetime');
  await confirmDialog(CHOSEN_DAY);
  expect(getDialog()).toMatchObject({ mode: 'time', value: new Date(CHOSEN_DAY), timeZoneName: TIME_ZONE });
});

test('confirms once, after both dialogs', async () => {
  const { onConfirm } = await renderPicker('datetime');
  await confirmDialog(CHOSEN_DAY);
  await confirmDialog(CHOSEN_TIME);
  expect(onConfirm.mock.calls).toEqual([[CHOSEN_TIME]]);
});

test('confirms after the date dialog in date mode', async () => {
  const { onConfirm } = await renderPicker('date');
  await confirmDialog(CHOSEN_DAY);
  expect(onConfirm).toHaveBeenCalledWith(CHOSEN_DAY);
});

test.each(['onDismiss', 'onError'])('cancels after %s of the time dialog', async (callbackName) => {
  const { onCancel } = await renderPicker('datetime');
  await confirmDialog(CHOSEN_DAY);
  await act(async () => getDialog()[callbackName]());
  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('does not open the dialog again when its props change', async () => {
  const props = await renderPicker('date');
  await screen.rerender(<AndroidDateTimePicker {...props} value={CHOSEN_TIME} onCancel={jest.fn()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('calls the onConfirm of the latest render', async () => {
  const props = await renderPicker('date');
  const onConfirm = jest.fn();
  await screen.rerender(<AndroidDateTimePicker {...props} onConfirm={onConfirm} />);
  await confirmDialog(CHOSEN_DAY);
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('dismisses its dialogs on unmount', async () => {
  await renderPicker('datetime');
  await screen.unmount();
  expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['date'], ['time']]);
});
