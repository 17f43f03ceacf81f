import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildFarm, buildPump, buildZone } from '../../../../test/builders';
import { buildLogEvent, openLog } from '../../../../test/openLog';
import { enterText, openTab, pressButton, pressControl } from '../../../../test/userActions';
import { PAGE_SIZE } from '../../../services/database/logQueries';

const otherZone = buildZone({ name: 'Peña' });
const otherPump = buildPump({ name: 'River Pump' });
const northEvent = buildLogEvent({ recordedBy: 'Tom', crop: 'Maize' });
const otherEvent = buildLogEvent({
  zoneId: otherZone.id,
  pumpId: otherPump.id,
  recordedBy: 'Ana',
  start: '2026-01-15T20:00:00.000Z',
  durationH: 2,
});

function openTwoEventLog(options) {
  return openLog([northEvent, otherEvent], { otherZones: [otherZone], otherPumps: [otherPump], ...options });
}

async function expectListedZones(zoneNames) {
  await waitFor(() => {
    const cards = screen.getAllByRole('button', { name: / m³, / });
    expect(cards.map((card) => card.props.accessibilityLabel.split(',')[0])).toEqual(zoneNames);
  });
}

async function openMaizeReportRow() {
  await openTab('Reports');
  await pressControl('radio', 'Crop');
  await pressButton(/^Maize/);
  await expectListedZones(['North Block']);
}

describe('LogScreen', () => {
  test('lists events newest first', async () => {
    await openTwoEventLog();
    await expectListedZones(['Peña', 'North Block']);
  });

  test('totals the events of a day', async () => {
    await openTwoEventLog();
    expect(await screen.findByText('2 events · 500 m³')).toBeOnTheScreen();
  });

  test("groups days in the farm's time zone", async () => {
    await openTwoEventLog({ records: { farm: [buildFarm({ timeZone: 'Australia/Brisbane' })] } });
    expect(await screen.findByRole('heading', { name: 'Fri, Jan 16' })).toBeOnTheScreen();
  });

  test("labels a card with the event's figures and marks", async () => {
    await openLog([buildLogEvent({ volumeM3: 280, volumeSource: 'meter' })]);
    const name = 'North Block, 280 m³, 06:00 – 09:00 · Pump A, 2.8 mm · $60.00, Metered';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('shows the duration of an event that lasts a day or more', async () => {
    await openLog([buildLogEvent({ durationH: 36 })]);
    expect(await screen.findByText('06:00 for 36 h · Pump A')).toBeOnTheScreen();
  });

  test('search ignores case and accents', async () => {
    await openTwoEventLog();
    await enterText('Search the log', 'PENA');
    await expectListedZones(['Peña']);
  });

  test.each([
    ['All zones', 'North Block'],
    ['All pumps', 'Pump A'],
    ['All workers', 'Tom'],
  ])('narrows "%s" to %s', async (chipLabel, optionLabel) => {
    await openTwoEventLog();
    await pressButton(chipLabel);
    await pressControl('checkbox', optionLabel);
    await pressButton('Done');
    await expectListedZones(['North Block']);
  });

  test('removes the crop filter that a report row set', async () => {
    await openTwoEventLog();
    await openMaizeReportRow();
    await pressButton('Remove filter: Maize');
    await expectListedZones(['Peña', 'North Block']);
  });

  test('removes the date filter that a report row set', async () => {
    await openLog([northEvent, buildLogEvent({ crop: 'Maize', start: '2024-01-15T06:00:00.000Z' })]);
    await openMaizeReportRow();
    await pressButton('Remove filter: Jan 1, 2026 – Dec 31, 2026');
    await expectListedZones(['North Block', 'North Block']);
  });

  test('clears a search without a match', async () => {
    await openTwoEventLog();
    await enterText('Search the log', 'vineyard');
    await pressButton('Clear search and filters');
    await expectListedZones(['Peña', 'North Block']);
  });

  test('shows an event that another device records', async () => {
    const { api } = await openLog([]);
    await screen.findByText('No irrigation recorded yet');
    await act(() => api.putRecords({ irrigationEvent: [northEvent] }));
    await expectListedZones(['North Block']);
  });

  test('loads the next page at the end of the list', async () => {
    const firstPage = Array.from({ length: PAGE_SIZE }, () => buildLogEvent());
    await openLog([...firstPage, buildLogEvent({ start: '2026-01-10T06:00:00.000Z' })]);
    await fireEvent(await screen.findByTestId('dayList'), 'endReached');
    await waitFor(() => expect(screen.getByTestId('dayList').props.data).toHaveLength(2));
  });

  test('asks for a zone first when the farm has none', async () => {
    await openLog([], { records: { zone: [], zonePump: [] } });
    await pressButton('Record irrigation');
    expect(await screen.findByText('No zones yet')).toBeOnTheScreen();
  });

  test('shows the pressed event beside the list on a tablet', async () => {
    await openTwoEventLog({ isTablet: true });
    await pressButton(/^North Block, 300 m³/);
    expect(await screen.findByText('100 m³/h × 3 h')).toBeOnTheScreen();
    await expectListedZones(['Peña', 'North Block']);
  });
});
