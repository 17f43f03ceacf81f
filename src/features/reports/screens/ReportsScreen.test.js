import { screen, waitFor } from '@testing-library/react-native';
import { buildZone } from '../../../../test/builders';
import { openReports, selectDates, waitForSharedFile } from '../../../../test/reportActions';
import { buildReportRecords, buildTwoZoneRecords } from '../../../../test/reportRecords';
import { pressButton, pressControl } from '../../../../test/userActions';

const openTwoZones = (options) => openReports({ records: buildTwoZoneRecords(), isTablet: true, ...options });

function waitForRowNames(pattern, expectedNames) {
  return waitFor(() => expect(screen.getAllByText(pattern).map((text) => text.props.children)).toEqual(expectedNames));
}

test('a column heading sorts the table from the largest value', async () => {
  await openTwoZones();

  await pressButton('Sort by Volume (m³)');

  await waitForRowNames(/Block$/, ['South Block', 'North Block']);
});

test('the Crop chip lists crops instead of zones', async () => {
  await openTwoZones();

  await pressControl('radio', 'Crop');

  await waitForRowNames(/Block|Maize|Oats/, ['Maize', 'Oats']);
});

test('the crop filter keeps the zones that have events of that crop', async () => {
  await openTwoZones();

  await pressButton('All crops');
  await pressControl('checkbox', 'Oats');
  await pressButton('Done');

  await waitForRowNames(/Block$/, ['South Block']);
});

test('a last day before the first is refused with the reason', async () => {
  await openTwoZones();

  await selectDates('2026-01-10', '2026-01-09');

  expect(screen.getByText('Choose a last day that is not before the first')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Use these dates' })).toBeDisabled();
});

test('Compare counts the earlier year only up to the same day', async () => {
  const events = [
    { durationH: 3 },
    { durationH: 1, start: '2025-01-20T23:00:00.000Z' },
    { start: '2025-01-21T00:00:00.000Z' },
  ];
  await openReports({ records: buildReportRecords([buildZone()], events), now: '2026-01-20T12:00:00.000Z' });

  await pressControl('checkbox', 'Compare');

  expect(await screen.findByText('+200 m³ on a year earlier')).toBeVisible();
});

test('overlapping zones add the depth over the land watered', async () => {
  const zones = [buildZone(), buildZone({ name: 'Same Land' })];

  await openReports({ records: buildReportRecords(zones, [{}, { zoneId: zones[1].id }]) });

  expect(await screen.findByText('6.0 mm, overlaps counted once')).toBeVisible();
});

test('a card on a phone has every figure, and counts the events without a cost', async () => {
  await openReports({ records: buildReportRecords([buildZone()], [{}, { cost: null }]) });

  expect(await screen.findByRole('button', { name: /^North Block/ })).toHaveAccessibleName(
    'North Block 600 m³ Area (ha) 10.00 Events 2 Hours 6.0 Depth (mm) 6.0 ML/ha 0.06 Cost ($) 60.00 Cost/ha ($) 6.00 1 event without a cost',
  );
});

describe('with 100 zones', () => {
  const zones = Array.from({ length: 100 }, (_, index) => {
    const boundary = buildZone().boundary.map(({ lat, lng }) => ({ lat, lng: lng + index * 0.004 }));
    return buildZone({ name: `Block ${index + 1}`, boundary });
  });
  const records = buildReportRecords(
    zones,
    zones.map(({ id }) => ({ zoneId: id })),
  );

  test('the table renders only its first rows', async () => {
    await openReports({ records, isTablet: true });

    expect((await screen.findAllByText(/^Block \d+$/)).length).toBeLessThan(40);
  });

  test('the chart pages through the zones', async () => {
    await openReports({ records, isTablet: true });
    await screen.findByText('1–7 of 100, largest first');

    await pressButton('Next bars');

    expect(screen.getByText('8–14 of 100, largest first')).toBeVisible();
  });
});

test.each([
  ['Report (PDF)', 'sharePdf', 'Riverbend-Farm_by-zone_2026-01-01_2026-12-31.pdf'],
  ['Every event (CSV)', 'shareTextFile', 'Riverbend-Farm_events_2026-01-01_2026-12-31.csv'],
])('%s calls %s with the farm and the range in the file name', async (label, method, expectedName) => {
  const { adapters } = await openTwoZones();

  await pressButton('Export');
  await pressButton(label);

  expect((await waitForSharedFile(adapters.sharing[method])).fileName).toBe(expectedName);
});

test('a failure of the share sheet is shown', async () => {
  await openTwoZones({ adapters: { sharing: { shareTextFile: () => Promise.reject(new Error('No space')) } } });

  await pressButton('Export');
  await pressButton('This table (CSV)');

  expect(await screen.findByText('The file could not be shared. Try again.')).toBeVisible();
});
