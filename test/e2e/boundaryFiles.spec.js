import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import {
  buildFeature,
  buildPositions,
  encodeArchive,
  encodeDbf,
  encodeGeoJson,
  encodeShp,
  WGS84_PRJ,
} from '../boundaryFiles';
import { buildZone } from '../builders';
import { buildRadialRing, buildShape, buildSquare } from '../shapes';
import { createAccount, expect, PHONE, test } from './support/fixtures';

async function openMenuItem(page, name) {
  await page.getByRole('button', { name: 'Zones menu' }).click();
  await page.getByRole('button', { name: `${name}, ` }).click();
}

async function chooseFile(page, name, bytes) {
  await openMenuItem(page, 'Import');
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}

test('a zipped shapefile imported offline reaches a second device', async ({ openDevice }) => {
  const account = await createAccount();
  const { page, context } = await openDevice({ account, viewport: PHONE });
  const archive = encodeArchive({
    'farm.shp': encodeShp([buildRadialRing(720), buildSquare({ x: 8 }).reverse()].map(buildPositions)),
    'farm.dbf': encodeDbf(['East Pivot', 'Peña Block'], 'latin1'),
    'farm.prj': WGS84_PRJ,
  });

  await context.setOffline(true);
  await chooseFile(page, 'farm.zip', archive);
  await page.getByRole('button', { name: 'Import 2 zones' }).click();
  await expect(page.getByText('2 zones imported')).toBeVisible();
  await context.setOffline(false);

  const secondDevice = await openDevice({ account });
  await expect(secondDevice.page.getByRole('button', { name: /^Peña Block/ })).toBeVisible();
});

test('projected GeoJSON without a crs is refused with the coordinate system as the cause', async ({ openDevice }) => {
  const { page } = await openDevice({ account: await createAccount() });
  const projectedRing = [
    { lng: 652_000, lat: 6_862_000 },
    { lng: 652_300, lat: 6_862_000 },
    { lng: 652_000, lat: 6_862_300 },
  ];
  await chooseFile(page, 'farm.geojson', encodeGeoJson([buildFeature([projectedRing])]));
  await expect(page.getByText(/does not name the right coordinate system/)).toBeVisible();
});

test('an exported KML file gives another farm the same zone', async ({ openDevice }) => {
  const zone = buildZone({ ...buildShape(buildSquare(), [buildSquare({ x: 1, y: 1, size: 1 })]), crop: 'Maize' });
  const source = await openDevice({ account: await createAccount({ zone: [zone] }) });
  await openMenuItem(source.page, 'Export');
  const downloadPromise = source.page.waitForEvent('download');
  await source.page.getByRole('button', { name: 'KML' }).click();
  const download = await downloadPromise;

  const { page } = await openDevice({ account: await createAccount() });
  await chooseFile(page, download.suggestedFilename(), await readFile(await download.path()));
  await expect(page.getByRole('checkbox', { name: 'North Block' })).toContainText('14.57 ha · Maize');
});
