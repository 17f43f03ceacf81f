import { pushRecords } from '../../dev/serverRequests';
import { buildEvent, buildPump, buildZone, buildZonePump } from '../builders';
import { createAccount, expect, PHONE, test } from './support/fixtures';
import { clickButton } from './support/userActions';

const METER_PHOTO_SIZE = { width: 800, height: 600 };

/** Creates an account with one event for each of `eventOverrides`. An event's `zoneName` defaults to North Block. */
async function createLogAccount(eventOverrides = [{}]) {
  const zones = [buildZone(), buildZone({ name: 'Peña' })];
  const pump = buildPump();
  const events = eventOverrides.map(({ zoneName = 'North Block', ...overrides }) =>
    buildEvent({ zoneId: zones.find(({ name }) => name === zoneName).id, pumpId: pump.id, ...overrides }),
  );
  const zonePump = zones.map((zone) => buildZonePump({ zoneId: zone.id, pumpId: pump.id }));
  return { ...(await createAccount({ zone: zones, pump: [pump], zonePump, irrigationEvent: events })), events };
}

const getCards = (page) => page.getByTestId('dayList').getByRole('button');

async function openLog(openDevice, options) {
  const device = await openDevice(options);
  await device.page.getByRole('tab', { name: 'Log' }).click();
  return device;
}

async function choosePhoto(page, buffer) {
  await clickButton(page, 'Edit event');
  await clickButton(page, /^Meter reading/);
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, 'Choose a photo')]);
  await fileChooser.setFiles({ name: 'meter.jpg', mimeType: 'image/jpeg', buffer });
}

async function attachPhoto(page) {
  await choosePhoto(page, await page.screenshot({ type: 'jpeg', clip: { x: 0, y: 0, ...METER_PHOTO_SIZE } }));
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await clickButton(page, 'Save event');
}

async function expectViewablePhoto(page) {
  await clickButton(page, 'View photo');
  await expect(page.getByAltText('Meter photo')).toHaveJSProperty('naturalWidth', METER_PHOTO_SIZE.width);
}

test.describe('Log', () => {
  test("a day's total includes its events beyond the first page", async ({ openDevice }) => {
    const { page } = await openLog(openDevice, { account: await createLogAccount(Array(70).fill({})) });
    await expect(page.getByText('70 events · 21,000 m³')).toBeVisible();
  });

  test('scrolling reaches the oldest event without mounting every card', async ({ openDevice }) => {
    const account = await createLogAccount([
      ...Array(300).fill({}),
      { zoneName: 'Peña', start: '2026-01-01T06:00:00.000Z' },
    ]);
    const { page } = await openLog(openDevice, { account, viewport: PHONE });
    await expect(async () => {
      await page.getByTestId('dayList').evaluate((list) => Object.assign(list, { scrollTop: list.scrollHeight }));
      await expect(getCards(page).last()).toContainText('Peña', { timeout: 100 });
    }).toPass({ intervals: [100] });
    expect(await getCards(page).count()).toBeLessThan(200);
  });

  test('search ignores case and accents', async ({ openDevice }) => {
    const { page } = await openLog(openDevice, { account: await createLogAccount([{}, { zoneName: 'Peña' }]) });
    await page.getByRole('searchbox', { name: 'Search the log' }).pressSequentially('PENA');
    await expect(getCards(page)).toHaveText([/^Peña/]);
  });

  test('the search field keeps its focus when a search without a match is erased', async ({ openDevice }) => {
    const { page } = await openLog(openDevice, { account: await createLogAccount() });
    const searchField = page.getByRole('searchbox', { name: 'Search the log' });
    await searchField.press('z');
    await expect(page.getByText('No events match')).toBeVisible();
    await searchField.press('Backspace');
    await expect(getCards(page)).toHaveCount(1);
    await expect(searchField).toBeFocused();
  });
});

test.describe('history', () => {
  test('an edit can be undone by restoring the earlier version', async ({ openDevice }) => {
    const { page } = await openLog(openDevice, { account: await createLogAccount() });
    await clickButton(page, 'Edit event');
    await page.getByRole('textbox', { name: 'Duration' }).fill('2');
    await clickButton(page, 'Save event');
    await expect(page.getByText('Volume: 300 m³ → 200 m³')).toBeVisible();

    await clickButton(page, 'Restore this version');
    await clickButton(page, 'Restore');
    await expect(getCards(page)).toContainText(['300 m³']);
    await expect(page.getByRole('listitem')).toHaveCount(3);
  });

  test("keeps another device's superseded version", async ({ openDevice }) => {
    const account = await createLogAccount();
    const [event] = account.events;
    const laterEdit = { ...event, notes: 'Leak', updatedAt: '2026-01-16T12:00:00.000Z' };
    const earlierEdit = { ...event, volumeM3: 280, volumeSource: 'meter', updatedAt: '2026-01-16T11:00:00.000Z' };
    await pushRecords(account.session, { irrigationEvent: [laterEdit, earlierEdit] });

    const { page } = await openLog(openDevice, { account });
    const entry = page.getByRole('listitem').filter({ hasText: "Another device's version was kept" });
    await expect(entry).toContainText('Volume: 300 m³ → 280 m³');
  });

  test('needs a connection', async ({ openDevice }) => {
    const { page, context } = await openLog(openDevice, { account: await createLogAccount() });
    await context.setOffline(true);
    await expect(page.getByText('History needs a connection.')).toBeVisible();
  });

  test('a deleted event can be restored', async ({ openDevice }) => {
    const { page } = await openLog(openDevice, {
      account: await createLogAccount([{ deleted: true }]),
      viewport: PHONE,
    });
    await clickButton(page, 'Deleted events');
    await clickButton(page, /^North Block · /);
    await clickButton(page, 'Restore event');
    await expect(page.getByRole('listitem').first()).toContainText('Restored');
  });
});

test.describe('meter photo', () => {
  test('one that is added offline reaches a second device after reconnection', async ({ openDevice }) => {
    const account = await createLogAccount();
    const firstDevice = await openLog(openDevice, { account });
    const secondDevice = await openLog(openDevice, { account });
    await firstDevice.context.setOffline(true);
    await attachPhoto(firstDevice.page);
    await expect(firstDevice.page.getByRole('alert').filter({ hasText: 'on this device only' })).toBeVisible();

    await firstDevice.context.setOffline(false);
    await expectViewablePhoto(secondDevice.page);
  });

  test('an unsent one survives a restart', async ({ openDevice }) => {
    const { page, context } = await openLog(openDevice, { account: await createLogAccount() });
    await context.route('**/photos/*', (route) => route.abort());
    await attachPhoto(page);
    await expect(getCards(page)).toHaveAccessibleName(/Has a photo/);

    await page.reload();
    await page.getByRole('tab', { name: 'Log' }).click();
    await expectViewablePhoto(page);
  });

  test('a file that is no image is refused at once', async ({ openDevice }) => {
    const { page } = await openLog(openDevice, { account: await createLogAccount() });
    await choosePhoto(page, Buffer.from('not an image'));
    await expect(page.getByText(/^That kind of file cannot be used/)).toBeVisible();
  });
});
