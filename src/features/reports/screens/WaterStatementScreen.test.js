import { screen } from '@testing-library/react-native';
import { buildPump, buildWaterSource, buildZone } from '../../../../test/builders';
import { openReports, selectDates, waitForSharedFile } from '../../../../test/reportActions';
import { buildReportRecords } from '../../../../test/reportRecords';
import { pressButton, pressControl } from '../../../../test/userActions';

async function openStatement() {
  const waterSource = buildWaterSource({ allocations: [{ seasonStartYear: 2026, volumeM3: 250 }] });
  const records = buildReportRecords([buildZone()], [{}], buildPump({ waterSourceId: waterSource.id }));
  const app = await openReports({
    records: { ...records, waterSource: [waterSource] },
    now: '2026-02-10T12:00:00.000Z',
  });
  await pressButton('Export');
  await pressButton('Water statement');
  await screen.findByText(/^An event counts on the day it starts/);
  return app;
}

test('the CSV names the licence, lists each month up to today, and says how events count', async () => {
  const { adapters } = await openStatement();

  await pressButton('Export CSV');

  const { text } = await waitForSharedFile(adapters.sharing.shareTextFile);
  expect(text.split('\r\n')).toEqual([
    '\uFEFFWater statement',
    'Farm,Riverbend Farm',
    'Water source,River licence',
    'Licence number,WL-1042',
    '',
    'From,To,Events,Metered (m³),Calculated (m³),Volume (m³),Running total (m³),Allocation (m³),Remaining (m³)',
    '2026-01-01,2026-01-31,1,0,300,300,300,250,-50',
    '2026-02-01,2026-02-10,0,0,0,0,300,250,-50',
    'Total,,1,0,300,300,300,250,-50',
    '',
    'An event counts on the day it starts (UTC time). The running total restarts each season.',
    "Calculated volume is the pump's flow rate × hours.",
  ]);
});

test('a statement by day of over 1,100 days is refused with the limit', async () => {
  await openStatement();

  await selectDates('2020-01-01', '2026-01-01');
  await pressButton('Use these dates');
  await pressControl('radio', 'Day');

  expect(await screen.findByText(/covers at most 1,100 days/)).toBeVisible();
});

test('a range in the future is refused instead of being listed as zeros', async () => {
  await openStatement();

  await selectDates('2026-03-01', '2026-03-31');
  await pressButton('Use these dates');

  expect(await screen.findByText('These dates are in the future')).toBeVisible();
});
