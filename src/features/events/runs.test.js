import { act, screen } from '@testing-library/react-native';
import { buildEvent } from '../../../test/builders';
import { buildRecordingFarm } from '../../../test/buildRecordingFarm';
import { expectServerEvent, expectServerRecord, openEventEditor, openZoneDetail } from '../../../test/recordingActions';
import { NOW, renderApp } from '../../../test/renderApp';
import { enterText, pickDateTime, pressButton } from '../../../test/userActions';

const RUN_START = '2026-01-20T09:45:00.000Z';

const renderRunningFarm = (run) => renderApp({ records: buildRecordingFarm({ run: { start: RUN_START, ...run } }) });

test('Start saves a run that starts now', async () => {
  const app = await renderApp({ records: buildRecordingFarm() });

  await openZoneDetail();
  await pressButton('Start');
  await enterText('Meter reading', '1,000');
  await pressButton('Start run');

  await expectServerRecord(app, 'activeRun', { start: NOW, startMeterReading: 1000, deleted: false });
});

test('an event that would end in the future becomes a run after a confirmation', async () => {
  const app = await renderApp({ records: buildRecordingFarm() });

  await openEventEditor();
  await enterText('Duration', '6');
  await pickDateTime('Start', '2026-01-20T09:45');
  await pressButton('Save event');
  await pressButton('Save as running');

  await expectServerRecord(app, 'activeRun', { start: RUN_START });
  expect(app.api.getRecords('irrigationEvent')).toEqual([]);
});

test('Stop restores the cost and notes that were typed before the event became a run', async () => {
  const app = await renderApp({ records: buildRecordingFarm() });
  await openEventEditor();
  await enterText('Duration', '6');
  await pickDateTime('Start', '2026-01-20T09:45');
  await pressButton('Cost: Pump rate');
  await enterText('Cost of this event', '75');
  await pressButton(/^Notes/);
  await enterText('Notes on this event', 'Urea added');
  await pressButton('Save event');
  await pressButton('Save as running');

  await pressButton('Stop North Block');
  await pressButton('Save event');

  await expectServerEvent(app, { cost: 7500, notes: 'Urea added' });
});

test('the banner shows the pump and the elapsed time', async () => {
  await renderRunningFarm();

  expect(await screen.findByText('Pump A · 2 h 15 min')).toBeOnTheScreen();
});

test('Event Editor warns that the pump is running', async () => {
  await renderRunningFarm();

  await openEventEditor();
  await enterText('Duration', '1');

  expect(await screen.findByText(/^Pump A is already running on North Block/)).toBeOnTheScreen();
});

test('Stop replaces the run with an event from its start until now', async () => {
  const app = await renderRunningFarm();

  await pressButton('Stop North Block');
  await pressButton('Save event');

  await expectServerEvent(app, { start: RUN_START, end: NOW, volumeM3: 225 });
  await expectServerRecord(app, 'activeRun', { deleted: true });
});

test('the toast after a Stop has no Undo', async () => {
  await renderRunningFarm();

  await pressButton('Stop North Block');
  await pressButton('Save event');

  await screen.findByText('Saved 225 m³ on North Block');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('Stop asks for the end reading of a run that has a start reading', async () => {
  const app = await renderRunningFarm({ startMeterReading: 1000 });

  await pressButton('Stop North Block');
  await enterText('End reading', '1210');
  await pressButton('Save event');

  await expectServerEvent(app, { volumeM3: 210, volumeSource: 'meter' });
});

test('Stop asks for the real end after 240 h', async () => {
  const app = await renderRunningFarm({ start: '2026-01-01T06:00:00.000Z' });

  await pressButton('Stop North Block');
  await screen.findByText(/^This was started more than 240 h ago/);
  await pickDateTime('End', '2026-01-01T18:00');
  await pressButton('Save event');

  await expectServerEvent(app, { durationH: 12 });
});

test("a Stop is superseded by another device's Stop that arrives while Event Editor is open", async () => {
  const app = await renderRunningFarm();
  const [run] = app.api.getRecords('activeRun');
  await pressButton('Stop North Block');
  await screen.findByLabelText('Duration');

  await act(async () => {
    const otherEvent = buildEvent({ ...run, durationH: 2 });
    app.api.putRecords({ activeRun: [{ ...run, deleted: true, updatedAt: NOW }], irrigationEvent: [otherEvent] });
    await jest.advanceTimersByTimeAsync(2000);
  });
  await pressButton('Save event');
  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(app.api.getRevisions('irrigationEvent', run.id)).toMatchObject([{ outcome: 'superseded' }]);
});

test('cancelling a run deletes it and saves no event', async () => {
  const app = await renderRunningFarm();

  await pressButton(/^North Block is running/);
  await pressButton('Cancel run');
  await screen.findByText('Cancel this run?');
  await pressButton('Cancel run');

  await expectServerRecord(app, 'activeRun', { deleted: true });
  expect(app.api.getRecords('irrigationEvent')).toEqual([]);
});
