import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildFeature, encodeArchive, encodeGeoJson, encodeShp } from '../../../../test/boundaryFiles';
import { buildZone } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { buildRing, buildSquare } from '../../../../test/shapes';
import { doubleTapButton, enterText, pressButton, pressControl } from '../../../../test/userActions';

const NORTH = buildFeature([buildSquare({ y: 5 })], { name: 'North', code: 'N1', planted: 'Maize' });
const SOUTH = buildFeature([buildSquare()], { name: 'South', code: 'S1', planted: 'Lucerne' });
const BOW_TIE = buildFeature([buildRing('0,0 4,4 4,0 0,4')], { name: 'Creek' });

function buildFile(fileName, bytes) {
  return { fileName, size: bytes.length, readBytes: jest.fn(async () => bytes) };
}

async function chooseFile(file, options) {
  const app = await renderApp(options);
  app.adapters.documentPicker.pickFile.mockResolvedValueOnce(file);
  await pressButton('Zones menu');
  await pressButton('Import');
  await pressButton('Choose a file');
  return app;
}

const chooseFeatures = (features, options) => chooseFile(buildFile('farm.geojson', encodeGeoJson(features)), options);

/** Presses Import and returns the zones that reach the server. */
async function importZones(app) {
  await pressButton(/^Import \d+ zones? · /);
  await waitFor(() => expect(app.api.getCalls('/sync/push')).not.toEqual([]));
  return app.api.getRecords('zone');
}

test.each([
  ['phone', false],
  ['tablet', true],
])('every parcel is saved as a zone on a %s', async (_, isTablet) => {
  const app = await chooseFeatures([NORTH, SOUTH], { isTablet });
  expect(await importZones(app)).toMatchObject([
    { name: 'North', crop: null },
    { name: 'South', boundary: buildSquare(), areaHa: 15.55 },
  ]);
});

test('an unticked parcel is not saved', async () => {
  const app = await chooseFeatures([NORTH, SOUTH]);
  await pressControl('checkbox', 'North');
  expect(await importZones(app)).toMatchObject([{ name: 'South' }]);
});

test('the picked attributes give the name and the crop', async () => {
  const app = await chooseFeatures([NORTH]);
  await pressButton('Names from: name');
  await pressControl('radio', 'code');
  await pressButton('Crops from: No crop');
  await pressControl('radio', 'planted');
  expect(await importZones(app)).toMatchObject([{ name: 'N1', crop: 'Maize' }]);
});

test('a suggested name can be edited', async () => {
  const app = await chooseFeatures([NORTH, { ...SOUTH, properties: { name: 'north' } }]);
  await screen.findByText('Suggested: its name is taken');
  await pressButton('Rename north (2)');
  await enterText('Name', ' Dam Block ');
  await pressButton('Done');
  await screen.findByRole('checkbox', { name: 'Dam Block' });
  expect(await importZones(app)).toMatchObject([{ name: 'North' }, { name: 'Dam Block' }]);
});

test('a parcel cannot be renamed to the name of another', async () => {
  await chooseFeatures([NORTH, SOUTH]);
  await pressButton('Rename South');
  await enterText('Name', 'NORTH');
  expect(await screen.findByText(/another parcel has this name/)).toBeOnTheScreen();
});

test('a parcel that is already a zone starts unticked', async () => {
  await chooseFeatures([NORTH, SOUTH], {
    records: { zone: [buildZone({ name: 'Old South', boundary: buildSquare() })] },
  });
  await screen.findByText('Already a zone: Old South');
  expect(screen.getByRole('checkbox', { name: 'South' })).not.toBeChecked();
});

test('Import is disabled with a reason while nothing is ticked', async () => {
  await chooseFeatures([NORTH]);
  await pressButton('Untick all');
  expect(screen.getByRole('button', { name: 'Import zones' })).toBeDisabled();
  expect(screen.getByText('Tick at least one parcel to import')).toBeOnTheScreen();
});

test('tapping a parcel on the map outlines it', async () => {
  await chooseFeatures([NORTH, SOUTH]);
  await screen.findByRole('checkbox', { name: 'South' });
  await fireEvent(screen.getByTestId('map'), 'press', buildRing('2,2')[0]);
  const [north, south] = screen.getByTestId('map').props.polygons;
  expect(south.strokeWidth).toBeGreaterThan(north.strokeWidth);
});

test.each([
  ['beside a usable one', [NORTH, BOW_TIE]],
  ['alone in its file', [BOW_TIE]],
])('a skipped polygon %s shows its reason', async (_, features) => {
  await chooseFeatures(features);
  await pressButton('See why');
  expect(screen.getByText('Boundary crosses itself')).toBeOnTheScreen();
});

test('a shapefile without a .prj gets a message that names the cause', async () => {
  await chooseFile(buildFile('farm.zip', encodeArchive({ 'farm.shp': encodeShp([]) })));
  expect(await screen.findByText(/The shapefile has no \.prj file/)).toBeOnTheScreen();
});

test('a file of over 10 MB is refused without being read', async () => {
  const file = { ...buildFile('farm.kml', []), size: 11_000_000 };
  await chooseFile(file);
  await screen.findByText(/over the limit of 10 MB/);
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('cancelling the picker keeps the preview and its choices', async () => {
  await chooseFeatures([NORTH, SOUTH]);
  await pressControl('checkbox', 'North');
  await pressButton('Choose another file');
  expect(await screen.findByRole('checkbox', { name: 'North' })).not.toBeChecked();
});

test('closing a changed preview asks first', async () => {
  await chooseFeatures([NORTH, SOUTH]);
  await pressControl('checkbox', 'North');
  await pressButton('Close');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a failed save can be retried', async () => {
  const app = await chooseFeatures([NORTH, SOUTH], { adapters: { randomUUID: jest.fn(randomUUID) } });
  await screen.findByRole('checkbox', { name: 'North' });
  app.adapters.randomUUID.mockImplementationOnce(() => {
    throw new Error('Injected failure');
  });
  await pressButton(/^Import 2 zones/);
  await screen.findByText(/That could not be saved/);
  expect(await importZones(app)).toMatchObject([{ name: 'North' }, { name: 'South' }]);
});

test('a double tap on Import saves once', async () => {
  // An archived zone's name may repeat, so no name conflict would stop a second save.
  const { api } = await chooseFeatures([{ ...NORTH, properties: { status: 'archived' } }]);
  await doubleTapButton(/^Import 1 zone/);
  await waitFor(() => expect(api.getCalls('/sync/push')).not.toEqual([]));
  expect(api.getRecords('zone')).toHaveLength(1);
});
