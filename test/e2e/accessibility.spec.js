import { globSync } from 'node:fs';
import { basename } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { buildDemoRecords } from '../../dev/seed/buildDemoRecords';
import { signUp } from '../../dev/serverRequests';
import { buildZone } from '../builders';
import { buildCredentials, createAccount, expect, PHONE, TABLET, test } from './support/fixtures';
import { FARM_SCREENS, returnToTab, waitForText } from './support/screens';
import { clickButton, fillField } from './support/userActions';

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

async function requestResetCode(page, { email }) {
  await fillField(page, 'E-mail', email);
  await clickButton(page, 'Send code');
}

async function signInWithoutPull(page, { email, password }) {
  await page.route('**/sync/pull*', (route) => route.abort());
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await clickButton(page, 'Sign in');
}

async function openPasswordReset(page) {
  await clickButton(page, 'Sign in');
  await clickButton(page, 'Forgot password?');
}

async function saveFarmWithExpiredSession(page) {
  const refusal = { status: 401, json: { errors: [] }, headers: { 'Access-Control-Allow-Origin': '*' } };
  await page.route(/\/(sync\/push|auth\/refresh)$/, (route) => route.fulfill(refusal));
  await fillField(page, 'Farm name', 'Riverbend Farm');
  await clickButton(page, 'Save farm');
  await clickButton(page, /^Sign in to sync/);
  await clickButton(page, 'Sign in again');
}

/** `[name, step from the previous screen, text that shows it has loaded]`. */
const ACCOUNT_SCREENS = [
  ['SignIn', () => {}, 'Forgot password?'],
  ['SignUp', (page) => clickButton(page, 'Sign up'), 'Create account'],
  ['PasswordReset', openPasswordReset, 'Send code'],
  ['ResetCode', requestResetCode, 'Set new password'],
  ['FirstSync', signInWithoutPull, 'Your farm could not be downloaded'],
  ['FarmSetup', (page) => page.unrouteAll(), 'Set up your farm'],
  ['Reauthenticate', saveFarmWithExpiredSession, 'Enter the password for'],
];

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listSmallControls(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => !control.closest('[aria-hidden="true"]'))
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            (control) => `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}×${control.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

async function expectAccessibleScreen(page, name, loadedText) {
  await waitForText(page, loadedText);
  // react-native-web gives a modal its role when its opening animation ends.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  expect.soft(await listSeriousViolations(page), `axe violations on ${name}`).toEqual([]);
  expect.soft(await listSmallControls(page), `small controls on ${name}`).toEqual([]);
}

/** The demo farm, with an archived zone and a deleted event so that no list is empty. */
function buildFarmRecords() {
  const records = buildDemoRecords();
  records.zone.push(buildZone({ name: 'Old Orchard', status: 'archived' }));
  records.irrigationEvent[0].deleted = true;
  return records;
}

test('the tables list every screen of the app', () => {
  const screenNames = globSync('src/features/*/screens/*Screen.js').map((path) => basename(path, 'Screen.js'));
  const listedNames = [...ACCOUNT_SCREENS, ...FARM_SCREENS].map(([name]) => name.split(':')[0]);
  expect(new Set(listedNames)).toEqual(new Set(screenNames));
});

for (const [deviceName, viewport] of Object.entries({ phone: PHONE, tablet: TABLET })) {
  test(`the account screens are accessible on a ${deviceName}`, async ({ openDevice }) => {
    const credentials = buildCredentials();
    await signUp(credentials);
    const { page } = await openDevice({ viewport });

    for (const [name, openScreen, loadedText] of ACCOUNT_SCREENS) {
      await openScreen(page, credentials);
      await expectAccessibleScreen(page, name, loadedText);
    }
  });

  test(`the farm's screens are accessible on a ${deviceName}`, async ({ openDevice }) => {
    test.slow();
    const { page } = await openDevice({ account: await createAccount(buildFarmRecords()), viewport });
    const screens = FARM_SCREENS.filter(([, , , options]) => viewport === PHONE || !options?.isPhoneOnly);

    for (const [name, steps, loadedText] of screens) {
      await test.step(name, async () => {
        for (const runStep of steps) {
          await runStep(page);
        }
        await expectAccessibleScreen(page, name, loadedText);
        await returnToTab(page);
      });
    }
  });
}
