import { expect } from '@playwright/test';

const LONG_PRESS_MS = 900;

/** Wraps the Zone Editor that is open in `page`. Points are `[x, y]` from the top left corner of its map. */
export function createZoneEditorPage(page) {
  const map = page.getByTestId('map').filter({ visible: true });
  const getButton = (name) => page.getByRole('button', { name, exact: true });

  async function holdHandle(name, holdMs) {
    const { x, y, width, height } = await getButton(name).boundingBox();
    const center = { x: x + width / 2, y: y + height / 2 };
    await page.mouse.move(center.x, center.y);
    await page.mouse.down();
    await page.waitForTimeout(holdMs);
    return center;
  }

  return {
    map,
    area: page.getByTestId('live-area').last(),
    getButton,
    selectTool: (name) => page.getByRole('radio', { name }).click(),

    async openNewZone() {
      await getButton('New zone').click();
      await expect(page.getByRole('radio', { name: 'Trace' })).toBeEnabled();
    },

    async goToCoordinates(text) {
      await getButton('Go to coordinates').click();
      await page.getByLabel('Latitude and longitude').fill(text);
      await getButton('Go').click();
      await expect(getButton('Go')).toBeHidden();
    },

    async tapPoints(points) {
      for (const [x, y] of points) {
        await map.click({ position: { x, y } });
      }
    },

    async dragHandle(name, [deltaX, deltaY], { isHeldFirst = false } = {}) {
      const { x, y } = await holdHandle(name, isHeldFirst ? LONG_PRESS_MS : 0);
      await page.mouse.move(x + deltaX, y + deltaY, { steps: 5 });
      await page.mouse.up();
    },

    async longPressHandle(name) {
      await holdHandle(name, LONG_PRESS_MS);
      await page.mouse.up();
    },

    async saveAs(name) {
      await page.getByLabel('Name', { exact: true }).fill(name);
      await getButton('Save zone').click();
    },
  };
}
