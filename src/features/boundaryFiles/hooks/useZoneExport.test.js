import { screen } from '@testing-library/react-native';
import { buildZone } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/userActions';

async function openExportDialog(zones) {
  const app = await renderApp({ records: { zone: zones } });
  await pressButton('Zones menu');
  await pressButton('Export');
  return app;
}

test.each([
  ['KML', 'rillbook-zones.kml', 'application/vnd.google-earth.kml+xml', '<name>North Block</name>'],
  ['GeoJSON', 'rillbook-zones.geojson', 'application/geo+json', '"name":"North Block"'],
])('choosing %s shares %s', async (format, fileName, mimeType, expectedText) => {
  const app = await openExportDialog([buildZone()]);
  await pressButton(format);
  expect(app.adapters.sharing.shareTextFile).toHaveBeenCalledWith({
    fileName,
    mimeType,
    text: expect.stringContaining(expectedText),
  });
});

test('the dialog says how many exported zones are archived', async () => {
  await openExportDialog([buildZone(), buildZone({ status: 'archived' })]);
  expect(await screen.findByText('This includes 1 archived zone.')).toBeOnTheScreen();
});

test('a farm without zones gets a message', async () => {
  await openExportDialog([]);
  expect(await screen.findByText('No zones to export')).toBeOnTheScreen();
});

test('a failed share is shown', async () => {
  const app = await openExportDialog([buildZone()]);
  app.adapters.sharing.shareTextFile.mockRejectedValueOnce(new Error('No space left on device'));
  await pressButton('KML');
  expect(await screen.findByText('The file could not be shared. Try again.')).toBeOnTheScreen();
});
