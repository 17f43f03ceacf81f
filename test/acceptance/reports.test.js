import { screen } from '@testing-library/react-native';
import { buildZone } from '../builders';
import { openReports, selectDates, waitForSharedFile } from '../reportActions';
import { buildReportRecords, buildTwoZoneRecords, TWO_ZONE_CSV_LINES } from '../reportRecords';
import { pressButton } from '../userActions';

test('acceptance 8: 300 m³ on 10 ha is 3.0 mm, 0.03 ML/ha and a cost of 6 per ha', async () => {
  await openReports({ records: buildReportRecords([buildZone({ areaHa: 10 })], [{ volumeM3: 300 }]), isTablet: true });

  const row = await screen.findByRole('button', { name: /^North Block/ });

  expect(row).toHaveAccessibleName(/Depth \(mm\) 3\.0 ML\/ha 0\.03 Cost \(\$\) 60\.00 Cost\/ha \(\$\) 6\.00$/);
});

test('acceptance 9: a report for March of events in January says "No events in this range"', async () => {
  await openReports({
    records: buildReportRecords([buildZone()], [{ start: '2026-01-15T06:00:00.000Z' }]),
    now: '2026-04-10T12:00:00.000Z',
  });
  await screen.findByText('Water applied');

  await selectDates('2026-03-01', '2026-03-31');
  await pressButton('Use these dates');

  expect(await screen.findByText('No events in this range')).toBeVisible();
});

test('acceptance 12: the CSV of 2 zones is a header, 2 zone rows and a totals row', async () => {
  const { adapters } = await openReports({ records: buildTwoZoneRecords() });

  await pressButton('Export');
  await pressButton('This table (CSV)');

  const { text } = await waitForSharedFile(adapters.sharing.shareTextFile);
  expect(text.split('\r\n')).toEqual(TWO_ZONE_CSV_LINES);
});
