import { API_URL } from '../../../dev/addresses';
import { buildRecordingFarm } from '../../buildRecordingFarm';
import { createAccount, expect, PHONE, signIn, test } from '../support/fixtures';
import { clickButton, fillField, getButton, openTab, recordEvent } from '../support/userActions';

const NEW_PASSWORD = 'battery staple horse';

/** Opens a phone that has recorded one event while it cannot reach `/sync/push`. */
async function openDeviceWithUnsentEvent(openDevice, account) {
  const { page } = await openDevice({ account, viewport: PHONE });
  await page.route(`${API_URL}/sync/push`, (route) => route.abort());
  await recordEvent(page);
  await expect(getButton(page, 'Not synced · 1 to send')).toBeVisible();
  return page;
}

async function signOut(page) {
  await openTab(page, 'Settings');
  await clickButton(page, 'Sign out');
  await clickButton(page.getByRole('dialog'), 'Sign out');
}

test('a device that a password change signs out keeps its unsent event, and sends it after sign-in', async ({
  openDevice,
}) => {
  const account = await createAccount(buildRecordingFarm());
  const workerPage = await openDeviceWithUnsentEvent(openDevice, account);
  const { page: ownerPage } = await openDevice({ account });

  await openTab(ownerPage, 'Settings');
  await clickButton(ownerPage, 'Change password');
  await fillField(ownerPage, 'Current password', account.password);
  await fillField(ownerPage, 'New password', NEW_PASSWORD);
  await clickButton(ownerPage, 'Change password');
  await openTab(ownerPage, 'Log');
  await workerPage.unrouteAll();
  await workerPage.reload();
  await clickButton(workerPage, 'Sign in to sync · 1 to send');
  await clickButton(workerPage, 'Sign in again');
  await fillField(workerPage, 'Password', NEW_PASSWORD);
  await clickButton(workerPage, 'Sign in');

  await expect(getButton(ownerPage, /^North Block, 300 m³/)).toBeVisible();
});

test("another account on the device does not receive the first account's unsent event", async ({ openDevice }) => {
  const page = await openDeviceWithUnsentEvent(openDevice, await createAccount(buildRecordingFarm()));
  await signOut(page);

  await signIn(page, await createAccount());

  await expect(getButton(page, 'Synced just now')).toBeVisible();
  await openTab(page, 'Log');
  await expect(page.getByText('No irrigation recorded yet')).toBeVisible();
});

test('an event that is unsent at sign-out is sent after the next sign-in', async ({ openDevice }) => {
  const account = await createAccount(buildRecordingFarm());
  const page = await openDeviceWithUnsentEvent(openDevice, account);
  await signOut(page);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await page.unrouteAll();

  await signIn(page, account);

  await openTab(page, 'Log');
  await clickButton(page, /^North Block, 300 m³/);
  await expect(page.getByText('Current version')).toBeVisible();
});
