import { buildRecordingFarm } from '../../buildRecordingFarm';
import { createAccount, expect, PHONE, test } from '../support/fixtures';
import { recordEvent } from '../support/userActions';

const DAY_MS = 86_400_000;

test('acceptance 10: an event added offline is sent on reconnect and appears on a second device', async ({
  openDevice,
}) => {
  const account = await createAccount(buildRecordingFarm());
  const { page, context } = await openDevice({ account, viewport: PHONE });
  const { page: secondPage } = await openDevice({ account });
  await secondPage.getByRole('tab', { name: 'Log' }).click();
  await context.setOffline(true);

  await recordEvent(page);
  await expect(page.getByRole('button', { name: 'Offline · 1 to send' })).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('1 to send', { exact: true })).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByText('0 to send')).toBeVisible();
  await expect(secondPage.getByRole('button', { name: /^North Block, 300 m³/ })).toBeVisible();
});

test('an event from a device whose clock is a day ahead is rejected, and the clock is named', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ account: await createAccount(buildRecordingFarm()) });
  await page.clock.setSystemTime(Date.now() + DAY_MS);

  await recordEvent(page);
  await page.getByRole('button', { name: '1 not accepted' }).click();

  await expect(page.getByText('in the future because this device’s clock is ahead')).toBeVisible();
});
