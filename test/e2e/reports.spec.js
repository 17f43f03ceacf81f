import { readFile } from 'node:fs/promises';
import { buildWaterSource, buildZone } from '../builders';
import { buildReportRecords, buildTwoZoneRecords, TWO_ZONE_CSV_LINES } from '../reportRecords';
import { createAccount, expect, PHONE, test } from './support/fixtures';

async function selectDates(page, firstDay, lastDay) {
  await page.getByRole('button', { name: /\d{4} – .*\d{4}$/ }).click();
  for (const [label, day] of Object.entries({ From: firstDay, To: lastDay })) {
    await page.getByRole('button', { name: `${label}: ` }).click();
    await page.getByLabel('Date picker').fill(day);
    await page.getByRole('button', { name: 'Done' }).click();
  }
  await page.getByRole('button', { name: 'Use these dates' }).click();
}

async function openJanuaryReport(openDevice, records, viewport) {
  const { page } = await openDevice({ account: await createAccount(records), viewport });
  await page.getByRole('tab', { name: 'Reports' }).click();
  await selectDates(page, '2026-01-01', '2026-01-31');
  await expect(page.getByText('Water applied')).toBeVisible();
  return page;
}

test('acceptance 8: 300 m³ on 10 ha is 3.0 mm, 0.03 ML/ha and a cost of 6 per ha', async ({ openDevice }) => {
  const page = await openJanuaryReport(
    openDevice,
    buildReportRecords([buildZone({ areaHa: 10 })], [{ volumeM3: 300 }]),
  );

  await expect(page.getByRole('button', { name: /^North Block Area/ })).toHaveAccessibleName(
    'North Block Area (ha) 10.00 Events 1 Hours 3.0 Volume (m³) 300 Depth (mm) 3.0 ML/ha 0.03 Cost ($) 60.00 Cost/ha ($) 6.00',
  );
});

test('acceptance 9: a report for March of events in January says "No events in this range"', async ({ openDevice }) => {
  const page = await openJanuaryReport(openDevice, buildTwoZoneRecords());

  await selectDates(page, '2026-03-01', '2026-03-31');

  await expect(page.getByText('No events in this range')).toBeVisible();
});

test('acceptance 12: the CSV of 2 zones is a header, 2 zone rows and a totals row', async ({ openDevice }) => {
  const page = await openJanuaryReport(openDevice, buildTwoZoneRecords(), PHONE);
  const downloadEvent = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('button', { name: 'This table (CSV)' }).click();

  const download = await downloadEvent;
  expect((await readFile(await download.path(), 'utf8')).split('\r\n')).toEqual(TWO_ZONE_CSV_LINES);
});

test('a crop row opens only its events in the Log', async ({ openDevice }) => {
  const page = await openJanuaryReport(openDevice, buildTwoZoneRecords());

  await page.getByRole('radio', { name: 'Crop' }).click();
  await page.getByRole('button', { name: /^Oats/ }).click();

  await expect(page.getByRole('tab', { name: 'Log', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /Block/ })).toHaveText([/South Block/]);
});

test("a statement card's longest heading stands clear of the next one", async ({ openDevice }) => {
  const waterSource = buildWaterSource({ allocations: [{ seasonStartYear: 2026, volumeM3: 5000 }] });
  const page = await openJanuaryReport(openDevice, { ...buildTwoZoneRecords(), waterSource: [waterSource] }, PHONE);

  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('button', { name: 'Water statement' }).click();

  const heading = page.getByText('Running total (m³)').first();
  const gapWidth = await heading.evaluate((element) => {
    const textRange = new Range();
    textRange.selectNodeContents(element);
    return element.parentElement.getBoundingClientRect().right - textRange.getBoundingClientRect().right;
  });
  expect(gapWidth).toBeGreaterThanOrEqual(8);
});
