import { buildZone } from '../builders';
import { listRectanglePoints } from '../mapFixtures';
import { createAccount, expect, PHONE, signIn, test } from './support/fixtures';
import { createZoneEditorPage } from './support/zoneEditorPage';

// 200 dp at zoom 16 and latitude -19.6.
const SQUARE = listRectanglePoints(100, 200, 200);
const SQUARE_AREA = '20.15 ha';

async function openEditor(openDevice, { records, ...deviceOptions } = {}) {
  const { page } = await openDevice({ account: await createAccount(records), ...deviceOptions });
  const editor = createZoneEditorPage(page);
  await editor.openNewZone();
  await editor.goToCoordinates('-19.6, 147.4');
  return { page, editor };
}

test('acceptance 1: a traced zone appears on the map and in the list with its area', async ({ openDevice }) => {
  const { page, editor } = await openEditor(openDevice, { viewport: PHONE });

  await editor.tapPoints(SQUARE);
  await editor.getButton('Next').click();
  await editor.saveAs('North Block');

  await expect(page.getByRole('button', { name: /^North Block,/ })).toContainText(SQUARE_AREA);
  await expect(editor.map.getByTestId('map-label')).toHaveText('North Block');
});

test('acceptance 2: a name that differs only in case is refused', async ({ openDevice }) => {
  const { page, editor } = await openEditor(openDevice, { records: { zone: [buildZone()] } });

  await editor.tapPoints(SQUARE);
  await editor.saveAs('north block');

  await expect(page.getByText('You already have a zone called North Block')).toBeVisible();
  await editor.getButton('Close').click();
  await editor.getButton('Discard').click();
  await expect(page.getByRole('button', { name: /^north block,/i })).toHaveCount(1);
});

test('acceptance 3: a bow-tie disables Save with the reason', async ({ openDevice }) => {
  const { page, editor } = await openEditor(openDevice);

  await editor.tapPoints([SQUARE[0], SQUARE[1], SQUARE[3], SQUARE[2]]);

  await expect(page.getByText('Boundary crosses itself')).toBeVisible();
  await expect(editor.getButton('Save zone')).toBeDisabled();
});

test("a new user's first four touches trace a zone", async ({ openDevice }) => {
  const { page } = await openDevice({ account: await createAccount(), viewport: PHONE, hasTouch: true });
  const editor = createZoneEditorPage(page);
  await editor.openNewZone();

  for (const [x, y] of SQUARE) {
    await editor.map.tap({ position: { x, y } });
  }

  await expect(page.getByText(/^4 corners/)).toBeVisible();
});

test('without location, three taps zoom in far enough to trace', async ({ openDevice }) => {
  const { page, context } = await openDevice();
  await context.grantPermissions([]);
  await signIn(page, await createAccount());
  const editor = createZoneEditorPage(page);
  await editor.getButton('New zone').click();
  await expect(page.getByRole('radio', { name: 'Trace' })).toBeDisabled();

  await editor.tapPoints(SQUARE.slice(0, 3));

  await expect(page.getByRole('radio', { name: 'Trace' })).toBeEnabled();
});

for (const isHeldFirst of [false, true]) {
  test(`a vertex dragged ${isHeldFirst ? 'after a hold' : 'at once'} moves in one undo step`, async ({
    openDevice,
  }) => {
    const { editor } = await openEditor(openDevice);
    await editor.tapPoints(SQUARE);

    await editor.dragHandle('Corner 2', [200, 0], { isHeldFirst });
    await expect(editor.area).toHaveText('30.22 ha');

    await editor.getButton('Undo').click();
    await expect(editor.area).toHaveText(SQUARE_AREA);
  });
}

test('a long press deletes a vertex', async ({ openDevice }) => {
  const { editor } = await openEditor(openDevice);
  await editor.tapPoints(SQUARE);

  await editor.longPressHandle('Corner 2');

  await expect(editor.area).toHaveText('10.07 ha');
});

test('a pivot with a typed radius is within 0.1% of its circle', async ({ openDevice }) => {
  const { page, editor } = await openEditor(openDevice);

  await editor.selectTool('Pivot');
  await editor.tapPoints([[450, 350]]);
  await page.getByRole('button', { name: /^Radius/ }).click();
  await page.getByRole('textbox', { name: 'Radius' }).fill('400');
  await editor.getButton('Done').click();
  await editor.saveAs('East Pivot');

  await expect(page.getByRole('button', { name: /^East Pivot,/ })).toContainText(/50\.2[2-7]\sha/);
});

test("dragging a pivot's edge changes its radius", async ({ openDevice }) => {
  const { editor } = await openEditor(openDevice);
  await editor.selectTool('Pivot');
  await editor.tapPoints([[450, 350]]);

  await editor.dragHandle('Pivot edge', [120, 0]);

  await expect(editor.getButton('Radius 450 m')).toBeVisible();
});

test('a hole is excluded from the saved area', async ({ openDevice }) => {
  const { page, editor } = await openEditor(openDevice);
  await editor.tapPoints(SQUARE);

  await editor.selectTool('Cut out');
  await editor.tapPoints(listRectanglePoints(150, 250, 100));
  await editor.saveAs('Dam Paddock');

  await expect(page.getByRole('button', { name: /^Dam Paddock,/ })).toContainText('15.11 ha');
});

test('vertices tapped just inside a neighbor snap to its edge', async ({ openDevice }) => {
  const { page, editor } = await openEditor(openDevice, { records: { zone: [buildZone()] } });

  // North Block's west edge is at x = 450, from y = 364 to 505.
  await editor.tapPoints([
    [250, 485],
    [250, 385],
    [460, 385],
    [460, 485],
  ]);

  await expect(page.getByText('Snapped to North Block')).toBeVisible();
  await expect(editor.area).toHaveText('10.07 ha');
  await expect(page.getByText(/^Overlaps/)).toBeHidden();
});

test('no tool covers Go to coordinates on a small phone in landscape', async ({ openDevice }) => {
  const { page } = await openDevice({ account: await createAccount(), viewport: { width: 667, height: 375 } });
  const editor = createZoneEditorPage(page);
  await editor.openNewZone();

  await editor.getButton('Go to coordinates').click();

  await expect(page.getByLabel('Latitude and longitude')).toBeVisible();
});

test('an unfinished trace survives a reload', async ({ openDevice }) => {
  const { page, editor } = await openEditor(openDevice);
  await editor.tapPoints(SQUARE);
  // Nothing on screen shows that the asynchronous write of the draft has finished.
  await page.waitForTimeout(2000);

  await page.reload();
  await editor.getButton('Continue').click();

  await expect(editor.area).toHaveText(SQUARE_AREA);
});
