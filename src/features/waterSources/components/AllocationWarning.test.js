import { screen } from '@testing-library/react-native';
import { buildPump, buildWaterSource, buildZone, buildZonePump } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { buildReportRecords } from '../../../../test/reportRecords';
import { enterText, openTab, pressButton } from '../../../../test/userActions';

/** Renders a farm whose 1 ML allocation has one event of `durationH` at 100 m³/h against it. */
function renderFarm(durationH) {
  const waterSource = buildWaterSource({ allocations: [{ seasonStartYear: 2026, volumeM3: 1000 }] });
  const [zone, pump] = [buildZone(), buildPump({ waterSourceId: waterSource.id })];
  const records = buildReportRecords([zone], [{ durationH, waterSourceId: waterSource.id }], pump);
  return renderApp({
    records: {
      ...records,
      waterSource: [waterSource],
      zonePump: [buildZonePump({ zoneId: zone.id, pumpId: pump.id })],
    },
  });
}

async function enterSecondEvent(durationText) {
  await renderFarm(3);
  await pressButton('Record irrigation for North Block');
  await enterText(/^Duration/, durationText);
}

test.each([
  ['6.5', /River licence is past 90% of its 1 ML allocation: 0.05 ML left/],
  ['8', /River licence is 0.1 ML over its 1 ML allocation/],
])('Event Editor warns about a new event of %s h', async (durationText, expectedMessage) => {
  await enterSecondEvent(durationText);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('an event that exceeds the allocation is still saved', async () => {
  await enterSecondEvent('8');

  await pressButton('Save event');
  await openTab('Reports');

  expect(await screen.findByText('0.1 ML over')).toBeVisible();
});

test('an event that is being edited counts once', async () => {
  await renderFarm(9.5);
  await openTab('Log');
  await pressButton(/North Block/);

  await pressButton(/^Edit/);

  expect(await screen.findByText(/0.05 ML left/)).toBeVisible();
});
