import { act, screen } from '@testing-library/react-native';
import { buildRecordingFarm } from '../buildRecordingFarm';
import { openEventEditor } from '../recordingActions';
import { renderApp, renderSignedOutApp } from '../renderApp';
import { enterText, openTab, pressButton } from '../userActions';

test('acceptance 10: an event added offline is sent on reconnect and appears on a second device', async () => {
  const { api, adapters } = await renderApp({ records: buildRecordingFarm() });
  await act(() => adapters.network.setOnline(false));

  await openEventEditor();
  await enterText('Duration', '3');
  await pressButton('Save event');
  await openTab('Settings');
  expect(await screen.findByText('1 to send')).toBeOnTheScreen();

  await act(() => adapters.network.setOnline(true));
  expect(await screen.findByText('0 to send')).toBeOnTheScreen();

  await screen.unmount();
  await renderSignedOutApp({ api });
  await enterText('E-mail', 'pat@example.com');
  await enterText('Password', 'correct horse');
  await pressButton('Sign in');
  await openTab('Log');
  expect(await screen.findByRole('button', { name: /^North Block, 300 m³/ })).toBeOnTheScreen();
});
