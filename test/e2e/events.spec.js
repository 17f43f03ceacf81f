import { API_URL } from '../../dev/addresses';
import { buildZone, buildZonePump } from '../builders';
import { buildRecordingFarm } from '../buildRecordingFarm';
import { createAccount, expect, PHONE, test } from './support/fixtures';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getField = (page, name) => page.getByRole('textbox', { name, exact: true });
const openEventEditor = (page) => getButton(page, 'Record irrigation for North Block').click();

async function pullEvents({ session }) {
  const response = await fetch(`${API_URL}/sync/pull`, { headers: { Authorization: `Bearer ${session.accessToken}` } });
  return (await response.json()).changes.irrigationEvent;
}

test('acceptance 5: Event Editor offers a pump only once it is assigned to the zone', async ({ openDevice }) => {
  const { page } = await openDevice({ account: await createAccount({ ...buildRecordingFarm(), zonePump: [] }) });

  await openEventEditor(page);
  await expect(page.getByText('No pump is assigned to this zone yet.')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Pump A' })).toBeHidden();

  await getButton(page, 'Assign pumps').click();
  await page.getByRole('checkbox', { name: 'Pump A' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('radio', { name: 'Pump A' })).toBeChecked();
});

test('acceptance 6: an event of 3 h has a volume of 300 m³ and a cost of 60', async ({ openDevice }) => {
  const account = await createAccount(buildRecordingFarm());
  const { page } = await openDevice({ account });

  await openEventEditor(page);
  await getField(page, 'Duration').fill('3');
  await expect(page.getByLabel('Volume: 300 m³')).toBeVisible();
  await expect(page.getByLabel('Cost: $60.00')).toBeVisible();
  await getButton(page, 'Save event').click();

  await expect.poll(() => pullEvents(account)).toMatchObject([{ durationH: 3, volumeM3: 300, cost: 6000 }]);
});

test('acceptance 7: a meter volume of 280 is saved with the source "meter"', async ({ openDevice }) => {
  const account = await createAccount(buildRecordingFarm());
  const { page } = await openDevice({ account });

  await openEventEditor(page);
  await getField(page, 'Duration').fill('3');
  await getButton(page, 'Meter reading: Add').click();
  await getField(page, 'Meter volume').fill('280');
  await getButton(page, 'Save event').click();

  await expect.poll(() => pullEvents(account)).toMatchObject([{ volumeM3: 280, volumeSource: 'meter' }]);
});

test("two taps from Zones Map repeat a zone's last event", async ({ openDevice }) => {
  const account = await createAccount(buildRecordingFarm({ event: { durationH: 4.5 } }));
  const { page } = await openDevice({ account, viewport: PHONE, hasTouch: true });
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate(() => window.addEventListener('pointerdown', () => window.countTap(), { capture: true }));

  await getButton(page, 'Record irrigation for North Block').tap();
  await getButton(page, 'Save event').tap();

  await expect(page.getByText('Saved 450 m³ on North Block')).toBeVisible();
  await expect.poll(() => pullEvents(account)).toMatchObject([{ durationH: 4.5 }, { durationH: 4.5 }]);
  expect(tapCount).toBe(2);
});

test('a double click on Save saves one event', async ({ openDevice }) => {
  const account = await createAccount(buildRecordingFarm());
  const { page } = await openDevice({ account, viewport: PHONE });

  await openEventEditor(page);
  await getField(page, 'Duration').fill('3');
  await getButton(page, 'Save event').dblclick();

  await expect.poll(() => pullEvents(account)).toHaveLength(1);
});

test('"1:30" can be entered with digit keys and the key in the duration field', async ({ openDevice }) => {
  const { page } = await openDevice({ account: await createAccount(buildRecordingFarm()), viewport: PHONE });

  await openEventEditor(page);
  await getField(page, 'Duration').pressSequentially('1');
  await getButton(page, 'Add minutes').click();
  await page.keyboard.type('30');

  await expect(page.getByLabel('Volume: 150 m³')).toBeVisible();
});

test('Event Editor fits a phone screen with its optional rows collapsed', async ({ openDevice }) => {
  // Chromium has no status bar or home bar, so the viewport leaves out their height.
  const viewport = { ...PHONE, height: PHONE.height - 65 };
  const { page } = await openDevice({ account: await createAccount(buildRecordingFarm({ event: {} })), viewport });

  await openEventEditor(page);

  await expect(getButton(page, 'Notes: Add')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Save event')).toBeInViewport({ ratio: 1 });
});

test('an event that was saved on the wrong zone is moved to another', async ({ openDevice }) => {
  const records = buildRecordingFarm({ event: {} });
  const south = buildZone({ name: 'South Block' });
  records.zone.push(south);
  records.zonePump.push(buildZonePump({ zoneId: south.id, pumpId: records.pump[0].id }));
  const account = await createAccount(records);
  const { page } = await openDevice({ account });
  await page.getByRole('tab', { name: 'Log' }).click();

  await getButton(page, 'Edit event').click();
  await getButton(page, 'Change zone').click();
  await page.getByRole('radio', { name: 'South Block' }).click();
  await getButton(page, 'Save event').click();

  await expect.poll(() => pullEvents(account)).toMatchObject([{ zoneId: south.id, volumeM3: 300 }]);
});

test('a run that starts on one device is stopped on a second', async ({ openDevice }) => {
  const account = await createAccount(buildRecordingFarm());
  const { page: firstPage } = await openDevice({ account });
  const { page: secondPage } = await openDevice({ account, viewport: PHONE });

  await getButton(firstPage, /^North Block, /).click();
  await getButton(firstPage, 'Start').click();
  await getField(firstPage, 'Meter reading').fill('1000');
  await getButton(firstPage, 'Start run').click();
  await expect(getButton(firstPage, 'Stop North Block')).toBeVisible();

  await getButton(secondPage, 'Stop North Block').click();
  await getField(secondPage, 'End reading').fill('1002');
  await getButton(secondPage, 'Save event').click();

  await expect(getButton(firstPage, 'Stop North Block')).toBeHidden();
  await expect.poll(() => pullEvents(account)).toMatchObject([{ startMeterReading: 1000, volumeM3: 2 }]);
});
