import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildWaterSource } from '../../../../test/builders';
import { buildRecordingFarm } from '../../../../test/buildRecordingFarm';
import { editLoggedEvent, expectServerEvent, openEventEditor } from '../../../../test/recordingActions';
import { NOW, renderApp } from '../../../../test/renderApp';
import { enterText, openTab, pressButton, pressControl } from '../../../../test/userActions';

const SYNC_DELAY_MS = 2000;

const renderFarm = (options) => renderApp({ records: buildRecordingFarm(options) });

async function enterThreeHours() {
  await openEventEditor();
  await enterText('Duration', '3');
}

describe('a new event', () => {
  test('asks for the zone when the route names none', async () => {
    const records = buildRecordingFarm();
    const app = await renderApp({ records });

    await openTab('Log');
    await pressButton('Record irrigation');
    await pressControl('radio', 'North Block');
    await pressButton('6 h');
    await pressButton('Save event');

    await expectServerEvent(app, { zoneId: records.zone[0].id, end: NOW, durationH: 6 });
  });

  test('is saved once when Save is pressed twice', async () => {
    const app = await renderFarm();
    await enterThreeHours();

    const saveButton = screen.getByRole('button', { name: 'Save event' });
    // The outer act keeps React from rendering between the two presses.
    await act(async () => {
      await fireEvent.press(saveButton);
      await fireEvent.press(saveButton);
    });

    await expectServerEvent(app, { volumeM3: 300 });
    expect(app.api.getCalls('/sync/push').flatMap(({ body }) => body.changes)).toHaveLength(1);
  });

  test('is deleted by Undo in the toast that confirms its volume', async () => {
    const app = await renderFarm();
    await enterThreeHours();
    await pressButton('Save event');

    await screen.findByText('Saved 300 m³ on North Block');
    await pressButton('Undo');

    await expectServerEvent(app, { deleted: true });
  });

  test("dismisses the previous event's toast", async () => {
    await renderFarm();
    await enterThreeHours();
    await pressButton('Save event');
    await screen.findByRole('button', { name: 'Undo' });

    await openEventEditor();

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('gets the colon of "1:30" from the key in the duration field', async () => {
    await renderFarm();
    await enterThreeHours();

    await fireEvent(screen.getByLabelText('Duration'), 'focus');
    await pressButton('Add minutes');

    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('3:');
  });

  test('opens a collapsed row that has an error, with its text intact', async () => {
    await renderFarm();
    await enterThreeHours();
    await pressButton('Cost: Pump rate');
    await enterText('Cost of this event', '60 dollars');
    await pressButton('Cost');

    await pressButton('Save event');

    expect(await screen.findByText('Enter a number, using digits only')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cost of this event')).toHaveDisplayValue('60 dollars');
  });

  test('asks before it is closed with changes', async () => {
    await renderFarm();
    await enterThreeHours();

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('is saved despite the warning that its pump has an overlapping event', async () => {
    await renderFarm({ event: { start: '2026-01-20T07:00:00.000Z' } });
    await openEventEditor();

    await screen.findByText(/^Pump A is also recorded on North Block: Today 07:00 – Today 10:00/);
    await pressButton('Save event');

    expect(await screen.findByText('Saved 300 m³ on North Block')).toBeOnTheScreen();
  });

  test("warns when it exceeds the allocation of its pump's water source", async () => {
    const waterSource = buildWaterSource({ allocations: [{ seasonStartYear: 2026, volumeM3: 200 }] });
    const records = buildRecordingFarm({ pump: { waterSourceId: waterSource.id } });
    await renderApp({ records: { ...records, waterSource: [waterSource] } });

    await enterThreeHours();

    expect(await screen.findByText(/River licence is 0\.1 ML over/)).toBeOnTheScreen();
  });

  test('needs a confirmation for a volume over 10 times the calculated one', async () => {
    const app = await renderFarm();
    await enterThreeHours();
    await pressButton(/^Meter reading/);
    await enterText('Meter volume', '48210');

    await pressButton('Save event');
    await pressButton('Check it');
    await enterText('Meter volume', '310');
    await pressButton('Save event');

    await expectServerEvent(app, { volumeM3: 310 });
  });

  test('offers a typed volume when the end reading is below the prefilled start', async () => {
    await renderFarm({ event: { volumeSource: 'meter', startMeterReading: 700, endMeterReading: 1000 } });
    await openEventEditor();
    await pressButton(/^Meter reading/);
    await enterText('End reading', '20');

    await pressButton('Save event');
    await pressButton('Type the volume instead');

    expect(await screen.findByLabelText('Meter volume')).toBeOnTheScreen();
  });
});

describe('a saved event whose pump has been re-rated', () => {
  let app;

  beforeEach(async () => {
    app = await renderFarm({ pump: { flowRateM3h: 150, costPerHour: 3000 }, event: {} });
    await editLoggedEvent();
  });

  test('keeps its volume and cost when its notes are edited', async () => {
    await pressButton(/^Notes/);
    await enterText('Notes on this event', 'Leak at the riser');
    await pressButton('Save event');

    await expectServerEvent(app, { notes: 'Leak at the riser', volumeM3: 300, cost: 6000 });
  });

  test('is recalculated by "Use current rates"', async () => {
    await pressButton('Use current rates');
    await pressButton('Save event');

    await expectServerEvent(app, { volumeM3: 450, cost: 9000 });
  });

  test('returns to its previous version on Undo', async () => {
    await enterText('Duration', '4');
    await pressButton('Save event');
    await expectServerEvent(app, { volumeM3: 400 });

    await pressButton('Undo');

    await expectServerEvent(app, { volumeM3: 300, deleted: false });
  });

  test('is deleted after a confirmation', async () => {
    await screen.findByLabelText('Duration');
    await pressButton('Delete event');
    await pressButton('Delete');

    await expectServerEvent(app, { deleted: true });
  });
});

test('Save without an edit adds no version to the history', async () => {
  const { api } = await renderFarm({ event: {} });
  const expectedEvents = api.getRecords('irrigationEvent');
  await editLoggedEvent();

  await pressButton('Save event');
  await act(() => jest.advanceTimersByTimeAsync(SYNC_DELAY_MS));

  expect(api.getRecords('irrigationEvent')).toEqual(expectedEvents);
});

test('Save without an edit sends a rejected event again', async () => {
  const app = await renderFarm();
  app.api.rejectRecords(() => [{ field: 'end', code: 'in_future', message: '' }]);
  await enterThreeHours();
  await pressButton('Save event');
  await act(() => jest.advanceTimersByTimeAsync(SYNC_DELAY_MS));
  await screen.findByText('1 not accepted');
  app.api.rejectRecords(() => null);

  await editLoggedEvent();
  await pressButton('Save event');

  await expectServerEvent(app, { volumeM3: 300 });
});

describe('notes that are saved after another device has changed the event', () => {
  async function saveNotesAfterPull(pulledFields) {
    const app = await renderFarm({ event: {} });
    const [event] = app.api.getRecords('irrigationEvent');
    await editLoggedEvent();
    await pressButton(/^Notes/);
    await enterText('Notes on this event', 'Leak');
    await act(async () => {
      app.api.putRecords({ irrigationEvent: [{ ...event, ...pulledFields, updatedAt: NOW }] });
      await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
    });
    await pressButton('Save event');
    await expectServerEvent(app, { notes: 'Leak' });
    return app;
  }

  test("keep that device's volume", async () => {
    const app = await saveNotesAfterPull({ volumeM3: 280, volumeSource: 'meter' });

    await expectServerEvent(app, { volumeM3: 280 });
  });

  test("return to that device's version on Undo", async () => {
    const app = await saveNotesAfterPull({ volumeM3: 280, volumeSource: 'meter' });

    await pressButton('Undo');

    await expectServerEvent(app, { notes: '', volumeM3: 280 });
  });

  test('restore an event that it deleted', async () => {
    const app = await saveNotesAfterPull({ deleted: true });

    await expectServerEvent(app, { deleted: false });
  });
});
