import { screen, waitFor } from '@testing-library/react-native';
import { buildActiveRun, buildEvent, buildPump, buildZone } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { enterText, pressButton, pressControl } from '../../../../test/userActions';
import { PALETTE } from '../../../constants/palette';
import { DEPTH_COLORS } from '../depthColors';

const zone = buildZone({ crop: 'Sugarcane' });
const otherZone = buildZone({ name: 'Étang', crop: 'Lucerne', fieldLabels: ['7B'] });
const pump = buildPump();
const parentIds = { zoneId: zone.id, pumpId: pump.id };

const renderFarm = (records, options) =>
  renderApp({ records: { zone: [zone, otherZone], pump: [pump], ...records }, ...options });

const getFillColor = ({ id }) =>
  screen.getByTestId('map').props.polygons.find((polygon) => polygon.id === id).fillColor;

const toggleSheet = () => pressButton('Riverbend Farm, 2 zones · 20.00 ha');

test.each([false, true])('a farm without zones shows the empty state (isTablet: %p)', async (isTablet) => {
  await renderApp({ isTablet });
  expect(await screen.findByText('No zones yet – trace your first parcel')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New zone' })).toBeOnTheScreen();
});

test.each([
  ['2026-01-19T23:00:00.000Z', 'Watered today'],
  ['2026-01-19T20:00:00.000Z', 'Watered yesterday'],
  ['2026-01-18T06:00:00.000Z', 'Watered 2 days ago'],
  ['2025-10-01T06:00:00.000Z', 'Watered on Oct 1, 2025'],
])('a zone whose last 3 h event started at %s says "%s"', async (start, expected) => {
  await renderFarm({ irrigationEvent: [buildEvent({ ...parentIds, start })] });
  expect(
    await screen.findByRole('button', { name: `North Block, 10.00 ha · Sugarcane, ${expected}` }),
  ).toBeOnTheScreen();
});

test.each(['etang', 'LUC', '7b'])('the search "%s" keeps only the matching zone', async (search) => {
  await renderFarm({}, { isTablet: true });
  await enterText('Search 2 zones', search);
  expect(screen.getByRole('button', { name: /^Étang/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^North Block/ })).toBeNull();
});

test('lowering the sheet ends its search', async () => {
  await renderFarm();
  await toggleSheet();
  await enterText('Search 2 zones', 'no such zone');
  await screen.findByText('Nothing matches your search');
  await toggleSheet();
  expect(await screen.findByRole('button', { name: /^North Block/ })).toBeOnTheScreen();
});

test('only a running zone is blue', async () => {
  await renderFarm({ activeRun: [buildActiveRun(parentIds)] });
  await screen.findByText('North Block is running');
  expect([zone, otherZone].map(getFillColor)).toEqual([PALETTE.runningZoneFill, PALETTE.zoneFill]);
});

describe('depth map', () => {
  async function showDepthMap() {
    const lastSeasonEvent = buildEvent({ zoneId: otherZone.id, pumpId: pump.id, start: '2025-12-31T06:00:00.000Z' });
    await renderFarm({ irrigationEvent: [buildEvent(parentIds), lastSeasonEvent] });
    await pressControl('switch', 'Colour zones by depth');
    await screen.findByText('Depth this season (mm)');
  }

  test("colors each zone by this season's depth", async () => {
    await showDepthMap();
    expect([zone, otherZone].map(getFillColor)).toEqual([DEPTH_COLORS[3], DEPTH_COLORS[0]]);
  });

  test('gives each depth as text in the list', async () => {
    await showDepthMap();
    expect(screen.getByRole('button', { name: /^North Block.*3\.0 mm this season$/ })).toBeOnTheScreen();
  });
});

test('New zone opens Zone Editor at the position from Go to coordinates', async () => {
  await renderFarm();
  await pressButton('Zones menu');
  await pressButton('Go to coordinates');
  await enterText('Latitude and longitude', '-34.5, 146.25');
  await pressButton('Go');
  await pressButton('New zone');
  await screen.findByRole('button', { name: 'Undo' });
  await waitFor(() =>
    expect(screen.getByTestId('map').props.initialCamera.center).toEqual({ lat: -34.5, lng: 146.25 }),
  );
});
