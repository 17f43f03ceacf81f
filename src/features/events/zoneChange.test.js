import { screen } from '@testing-library/react-native';
import { buildZone, buildZonePump } from '../../../test/builders';
import { buildRecordingFarm } from '../../../test/buildRecordingFarm';
import { editLoggedEvent, expectServerEvent, openEventEditor } from '../../../test/recordingActions';
import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton, pressControl } from '../../../test/userActions';

const south = buildZone({ name: 'South Block', crop: 'Oats' });

/** Adds South Block to buildRecordingFarm's records, with Pump A assigned to it if `isPumpShared`. */
function renderTwoZones({ isPumpShared = true, ...options } = {}) {
  const records = buildRecordingFarm(options);
  records.zone.push(south);
  if (isPumpShared) {
    records.zonePump.push(buildZonePump({ zoneId: south.id, pumpId: records.pump[0].id }));
  }
  return renderApp({ records });
}

async function selectSouthBlock() {
  await pressButton('Change zone');
  await pressControl('radio', 'South Block');
}

test("a saved event moves with its own rates, and takes the new zone's crop", async () => {
  const app = await renderTwoZones({ pump: { flowRateM3h: 150 }, event: {} });
  await editLoggedEvent();

  await selectSouthBlock();
  await pressButton('Save event');

  await expectServerEvent(app, { zoneId: south.id, crop: 'Oats', volumeM3: 300 });
});

test('a saved event needs a pump that is assigned to the new zone', async () => {
  await renderTwoZones({ isPumpShared: false, event: {} });
  await editLoggedEvent();

  await selectSouthBlock();
  await pressButton('Save event');

  expect(await screen.findByText('Choose a pump')).toBeOnTheScreen();
});

test('a new event keeps its typed duration and crop', async () => {
  const app = await renderTwoZones();
  await openEventEditor();
  await enterText('Duration', '5');
  await pressButton(/^Crop/);
  await enterText('Crop that was watered', 'Maize');

  await selectSouthBlock();
  await pressButton('Save event');

  await expectServerEvent(app, { zoneId: south.id, durationH: 5, crop: 'Maize' });
});

test('closing asks first when only the zone has changed', async () => {
  await renderTwoZones({ event: { crop: 'Maize' } });
  await editLoggedEvent();
  await selectSouthBlock();

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
