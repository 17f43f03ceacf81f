import { act, screen, waitFor } from '@testing-library/react-native';
import { buildActiveRun, buildEvent, buildPump } from '../../../test/builders';
import { buildRecordingFarm } from '../../../test/buildRecordingFarm';
import { renderApp } from '../../../test/renderApp';
import { enterText, openTab, pressButton } from '../../../test/userActions';

test('a notice says that the server renamed a pump, until it is dismissed', async () => {
  const { api, adapters } = await renderApp({ records: buildRecordingFarm() });
  await act(() => adapters.network.setOnline(false));
  api.putRecords({ pump: [buildPump({ name: 'Bore' })] });
  await openTab('Pumps');
  await pressButton('Add a pump');
  await enterText('Pump name', 'Bore');
  await enterText('Flow rate', '100');
  await pressButton('Save pump');
  await act(() => adapters.network.setOnline(true));

  await openTab('Zones');
  await pressButton('Synced · 1 notice');
  expect(await screen.findByText(/so this one is now “Bore \(2\)”/)).toBeOnTheScreen();

  await pressButton('Dismiss: Pump: Bore (2)');
  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('the notice of a superseded edit opens the event, whose history has that edit', async () => {
  const records = buildRecordingFarm({ event: {} });
  const { api, adapters } = await renderApp({ records, isTablet: true });
  await act(() => adapters.network.setOnline(false));
  const laterEdit = { ...records.irrigationEvent[0], notes: 'Leak', updatedAt: '2026-01-21T00:00:00.000Z' };
  api.putRecords({ irrigationEvent: [laterEdit] });
  await openTab('Log');
  await pressButton('Edit event');
  await enterText('Duration', '2');
  await pressButton('Save event');
  await openTab('Zones');
  await act(() => adapters.network.setOnline(true));

  await pressButton('Synced · 1 notice');
  await pressButton('Open the event');

  expect(await screen.findByRole('button', { name: 'Restore this version' })).toBeOnTheScreen();
});

describe('a run that another device has already stopped', () => {
  async function stopRunSecond() {
    const records = buildRecordingFarm();
    const { zoneId, pumpId } = records.zonePump[0];
    const run = buildActiveRun({ zoneId, pumpId, start: '2026-01-20T09:00:00.000Z' });
    const app = await renderApp({ records: { ...records, activeRun: [run] } });
    await act(() => app.adapters.network.setOnline(false));
    app.api.putRecords({ irrigationEvent: [buildEvent({ ...run, durationH: 2, recordedBy: 'Sam' })] });

    await pressButton('Stop North Block');
    await pressButton('Save event');
    await act(() => app.adapters.network.setOnline(true));
    await screen.findByRole('heading', { name: 'Stopped on two devices' });
    return app;
  }

  test('shows both versions over the whole app', async () => {
    await stopRunSecond();

    expect(screen.getByText('200 m³')).toBeOnTheScreen();
    expect(screen.getByText('300 m³')).toBeOnTheScreen();
    expect(screen.queryAllByRole('tab')).toEqual([]);
  });

  test('asks again after a restart', async () => {
    const { restart } = await stopRunSecond();
    await restart();
    expect(await screen.findByRole('button', { name: 'Keep my version' })).toBeOnTheScreen();
  });

  test.each([
    ['Keep my version', 300],
    ['Keep their version', 200],
  ])('leaves one event after "%s"', async (label, volumeM3) => {
    const { api } = await stopRunSecond();

    await pressButton(label);

    await screen.findByRole('button', { name: 'Synced just now' });
    await waitFor(() => expect(api.getRecords('irrigationEvent')).toMatchObject([{ volumeM3 }]));
  });
});
