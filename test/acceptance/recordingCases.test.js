import { screen, waitFor } from '@testing-library/react-native';
import { Settings } from 'luxon';
import { buildRecordingFarm } from '../buildRecordingFarm';
import { editLoggedEvent, expectServerEvent, openEventEditor, openZoneDetail } from '../recordingActions';
import { renderApp } from '../renderApp';
import { enterText, openTab, pickDateTime, pressButton, pressControl } from '../userActions';

const SWEDISH_LOCALE = { languageCode: 'sv', regionCode: 'SE', languageTag: 'sv-SE', decimalSeparator: ',' };

function waitForRevisionCount({ api }, revisionCount) {
  const getRevisions = () => api.getRevisions('irrigationEvent', api.getRecords('irrigationEvent')[0].id);
  return waitFor(() => expect(getRevisions()).toHaveLength(revisionCount));
}

async function saveEventWithNewNotes() {
  await editLoggedEvent();
  await pressButton(/^Notes/);
  await enterText('Notes on this event', 'Checked');
  await pressButton('Save event');
}

afterEach(() => {
  Settings.defaultZone = 'system';
});

test('the duration "1,5" at 100 m³/h gives 150 m³ on an English device', async () => {
  const app = await renderApp({ records: buildRecordingFarm() });

  await openEventEditor();
  await enterText('Duration', '1,5');
  await pressButton('Save event');

  await expectServerEvent(app, { volumeM3: 150 });
});

describe('on a Swedish device', () => {
  test('"1." stays in the duration field while the user types', async () => {
    await renderApp({ records: buildRecordingFarm(), locale: SWEDISH_LOCALE });

    await openEventEditor();
    await enterText('Duration', '1.');

    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('1.');
  });

  test('the duration "1.5" is 1.5 h after saving, reopening and saving', async () => {
    const app = await renderApp({ records: buildRecordingFarm(), locale: SWEDISH_LOCALE });

    await openEventEditor();
    await enterText('Duration', '1.5');
    await pressButton('Save event');
    await saveEventWithNewNotes();

    await waitForRevisionCount(app, 2);
    await expectServerEvent(app, { durationH: 1.5, volumeM3: 150 });
  });
});

describe('a pump of 50 L/s that is added from Event Editor', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ records: { ...buildRecordingFarm(), pump: [], zonePump: [] } });
    await openEventEditor();
    await enterText('Duration', '12');
    await pressButton('Add a pump');
    await enterText('Pump name', 'Bore');
    await pressControl('radio', 'L/s');
    await enterText('Flow rate', '50');
    await pressButton('Save pump');
    await screen.findByRole('radio', { name: 'Bore · 50 L/s' });
    await pressButton('Save event');
  });

  test('gives 2,160 m³ in 12 h', async () => {
    await expectServerEvent(app, { volumeM3: 2160 });
  });

  test('reopens as 50 L/s', async () => {
    await openZoneDetail();
    await pressButton('Bore');

    expect(await screen.findByLabelText('Flow rate')).toHaveDisplayValue('50');
    expect(screen.getByRole('radio', { name: 'L/s' })).toBeChecked();
  });
});

test('the readings 99900 and 00180 give 280 m³ once the user confirms a rollover', async () => {
  const app = await renderApp({ records: buildRecordingFarm() });

  await openEventEditor();
  await enterText('Duration', '3');
  await pressButton(/^Meter reading/);
  await pressControl('radio', 'Start and end readings');
  await enterText('Start reading', '99900');
  await enterText('End reading', '00180');
  expect(screen.getByLabelText('Volume: – m³')).toBeOnTheScreen();
  await pressButton('Save event');
  await pressButton('Yes, save 280 m³');

  await expectServerEvent(app, { volumeM3: 280, startMeterReading: 99_900, endMeterReading: 180 });
});

describe('an event at 06:00 on 1 July in Brisbane, saved again on a device in Los Angeles', () => {
  const start = '2026-06-30T20:00:00.000Z';
  let app;

  beforeEach(async () => {
    Settings.defaultZone = 'America/Los_Angeles';
    app = await renderApp({
      records: buildRecordingFarm({ farm: { timeZone: 'Australia/Brisbane', seasonStartMonth: 7 }, event: { start } }),
      locale: { timeZone: 'America/Los_Angeles' },
      now: '2026-07-10T00:00:00.000Z',
    });
    await saveEventWithNewNotes();
    await waitForRevisionCount(app, 1);
  });

  test('keeps its instant', async () => {
    await expectServerEvent(app, { start });
  });

  test('counts in the season that starts in July', async () => {
    await pressButton('Back');
    await openTab('Zones');
    await openZoneDetail();

    expect((await screen.findByText('300')).parent).toHaveTextContent('300m³ applied');
  });
});

test('22:00 to 06:00 over the start of daylight saving in Auckland is 7 h and 700 m³', async () => {
  const records = buildRecordingFarm({ farm: { timeZone: 'Pacific/Auckland' } });
  const app = await renderApp({ records, now: '2026-09-28T00:00:00.000Z' });

  await openEventEditor();
  await pickDateTime('Start', '2026-09-26T22:00');
  await pickDateTime('End', '2026-09-27T06:00');
  await pressButton('Save event');

  await expectServerEvent(app, { durationH: 7, volumeM3: 700 });
});
