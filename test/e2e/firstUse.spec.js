import { readFile } from 'node:fs/promises';
import { listRectanglePoints } from '../mapFixtures';
import { buildCredentials, expect, PHONE, TABLET, test } from './support/fixtures';
import { clickButton, fillField, openTab } from './support/userActions';
import { createZoneEditorPage } from './support/zoneEditorPage';

// The server accepts past events, and this date is months from the start of a season.
const DEVICE_TIME = '2025-10-15T02:00:00.000Z';
// 20.15 ha at zoom 16 and latitude -19.6.
const SQUARE = listRectanglePoints(100, 200, 200);

async function createFarm(page) {
  const { email, password } = buildCredentials();
  await clickButton(page, 'Sign up');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await clickButton(page, 'Create account');
  await fillField(page, 'Farm name', 'Riverbend Farm');
  await clickButton(page, 'Save farm');
}

async function traceZone(page, viewport) {
  const editor = createZoneEditorPage(page);
  await editor.openNewZone();
  await editor.goToCoordinates('-19.6, 147.4');
  await editor.tapPoints(SQUARE);
  if (viewport === PHONE) {
    await clickButton(page, 'Next');
  }
  await editor.saveAs('North Block');
}

async function recordEventWithNewPump(page) {
  await clickButton(page, /^Record irrigation/);
  await clickButton(page, 'Add a pump');
  await fillField(page, 'Pump name', 'Pump A');
  await fillField(page, 'Flow rate', '100');
  await fillField(page, 'Cost per hour', '20');
  await clickButton(page, 'Save pump');
  await expect(page.getByRole('radio', { name: 'Pump A' })).toBeChecked();
  await fillField(page, 'Duration', '3');
  await clickButton(page, 'Save event');
}

async function exportCsv(page) {
  await openTab(page, 'Reports');
  await expect(page.getByText('Water applied')).toBeVisible();
  await clickButton(page, 'Export');
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, /^This table \(CSV\)/)]);
  return readFile(await download.path(), 'utf8');
}

for (const [deviceName, viewport] of Object.entries({ phone: PHONE, tablet: TABLET })) {
  test(`a new user gets from sign-up to an exported CSV on a ${deviceName}`, async ({ openDevice }) => {
    const { page } = await openDevice({ viewport, locale: 'en-AU', timezoneId: 'Australia/Brisbane' });
    await page.clock.setSystemTime(DEVICE_TIME);

    await createFarm(page);
    await traceZone(page, viewport);
    await recordEventWithNewPump(page);
    const csv = await exportCsv(page);

    expect(csv.trim().split('\r\n').slice(1)).toEqual([
      'North Block,20.15,1,3.00,300,1.5,0.01,60.00,2.98,0',
      'Total,20.15,1,3.00,300,1.5,0.01,60.00,2.98,0',
    ]);
  });
}
