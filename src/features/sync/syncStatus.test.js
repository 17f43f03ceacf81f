import { act, screen, waitFor } from '@testing-library/react-native';
import { buildRecordingFarm } from '../../../test/buildRecordingFarm';
import { openEventEditor } from '../../../test/recordingActions';
import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton } from '../../../test/userActions';

const DAY_MS = 86_400_000;

async function recordEvent() {
  await openEventEditor();
  await enterText('Duration', '3');
  await pressButton('Save event');
}

const renderFarm = () => renderApp({ records: buildRecordingFarm() });

test('the pill counts the records saved offline', async () => {
  const { adapters } = await renderFarm();
  await act(() => adapters.network.setOnline(false));

  await recordEvent();

  expect(await screen.findByRole('button', { name: 'Offline · 1 to send' })).toBeOnTheScreen();
});

test('Sync now sends the queue after a refused push', async () => {
  const { api } = await renderFarm();
  api.refuseRequests(400, '/sync/push', 1);
  await recordEvent();
  await pressButton('Not synced · 1 to send');
  await screen.findByText(/The server refused this device’s request/);

  await pressButton('Sync now');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('signing in again after expiry sends the records saved meanwhile', async () => {
  const { api } = await renderFarm();
  await act(() => api.revokeSessions());
  await recordEvent();

  await pressButton('Sign in to sync · 1 to send');
  await pressButton('Sign in again');
  await enterText('Password', 'correct horse');
  await pressButton('Sign in');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  expect(api.getRecords('irrigationEvent')).toHaveLength(1);
});

test('"Send everything again" pushes every record without leaving the screen', async () => {
  const { api } = await renderFarm();
  await pressButton('Synced just now');

  await pressButton('Send everything again');
  await pressButton('Send everything');

  await waitFor(() => expect(api.getCalls('/sync/push')[0].body.changes).toHaveLength(4));
  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

describe('a rejected event', () => {
  async function openRejection({ serverClockOffsetMs = 0 } = {}) {
    const app = await renderFarm();
    app.api.setClockOffset(serverClockOffsetMs);
    app.api.rejectRecords((_table, { durationH }) => durationH === 3 && [{ field: 'end', code: 'in_future' }]);
    await recordEvent();
    await pressButton('1 not accepted');
    return app;
  }

  test('names a device clock that is ahead as the cause', async () => {
    await openRejection({ serverClockOffsetMs: -DAY_MS });

    expect(await screen.findByText(/in the future because this device’s clock is ahead/)).toBeOnTheScreen();
    expect(screen.getByText(/clock is about 1 day ahead/)).toBeOnTheScreen();
  });

  test('is sent after Edit', async () => {
    const { api } = await openRejection();

    await pressButton('Edit: Irrigation on North Block');
    await enterText('Duration', '2');
    await pressButton('Save event');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    expect(api.getRecords('irrigationEvent')).toMatchObject([{ durationH: 2 }]);
  });

  test('is removed by Discard after a confirmation', async () => {
    await openRejection();

    await pressButton('Discard: Irrigation on North Block');
    await screen.findByText('This record is only on this device, so it is removed for good.');
    await pressButton('Discard');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});
