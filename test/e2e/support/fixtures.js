import { randomUUID } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import { pushRecords, signUp } from '../../../dev/serverRequests';
import { buildFarm } from '../../builders';

export { expect };

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1280, height: 800 };

export function buildCredentials() {
  return { email: `${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
}

/** Creates an account on the server with a farm and `records`, which are keyed by table. */
export async function createAccount(records = {}) {
  const credentials = buildCredentials();
  const session = await signUp(credentials);
  await pushRecords(session, { farm: [buildFarm()], ...records });
  return { ...credentials, session };
}

export async function signIn(page, { email, password }) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
}

export const test = baseTest.extend({
  /** Opens the app in a new browser context, signed in to `account` if given. An uncaught error fails the test. */
  async openDevice({ browser }, provideFixture) {
    const contexts = [];
    const pageErrors = [];

    await provideFixture(async ({ account, viewport = TABLET, ...contextOptions } = {}) => {
      const context = await browser.newContext({ viewport, locale: 'en-US', timezoneId: 'UTC', ...contextOptions });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto('/');
      if (account) {
        await signIn(page, account);
      }
      return { page, context };
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
