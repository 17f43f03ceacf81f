export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const clickButton = (page, name) => getButton(page, name).click();

export const fillField = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

/** Records 3 h on North Block from Zones Map. */
export async function recordEvent(page) {
  await clickButton(page, 'Record irrigation for North Block');
  await fillField(page, 'Duration', '3');
  await clickButton(page, 'Save event');
}
