import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../i18n/createI18n';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return function NativeDateTimePicker(props) {
    return <View testID="native-picker" {...props} />;
  };
});

const INITIAL_INSTANT = '2027-01-05T20:00:00.000Z';
const TIME_ZONE = 'Australia/Brisbane';

async function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await render(
    <I18nextProvider i18n={createI18n('en')}>
      <IosDateTimePicker title="Start" mode="datetime" value={INITIAL_INSTANT} timeZone={TIME_ZONE} {...callbacks} />
    </I18nextProvider>,
  );
  return callbacks;
}

test('shows value in timeZone', async () => {
  await renderPicker();
  expect(screen.getByTestId('native-picker').props).toMatchObject({
    value: new Date(INITIAL_INSTANT),
    timeZoneName: TIME_ZONE,
  });
});

test('Done confirms the selected minute', async () => {
  const { onConfirm } = await renderPicker();
  await fireEvent(screen.getByTestId('native-picker'), 'valueChange', {}, new Date('2027-01-02T22:30:45.500Z'));
  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onConfirm.mock.calls).toEqual([['2027-01-02T22:30:00.000Z']]);
});

test('Close cancels', async () => {
  const { onCancel } = await renderPicker();
  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onCancel).toHaveBeenCalledTimes(1);
});
