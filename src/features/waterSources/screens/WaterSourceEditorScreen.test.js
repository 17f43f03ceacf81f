import { act, screen, waitFor } from '@testing-library/react-native';
import { buildWaterSource, buildZone } from '../../../../test/builders';
import { openReports } from '../../../../test/reportActions';
import { buildReportRecords } from '../../../../test/reportRecords';
import { enterText, pressButton, pressControl } from '../../../../test/userActions';

async function addWaterSource() {
  await openReports({ records: buildReportRecords([buildZone()], [{ volumeM3: 300 }]) });
  await pressButton('Add a water source');
  await enterText('Name', 'River');
  await enterText(/^Season Jan 1, 2026/, '2');
  await pressControl('checkbox', 'Pump A');
  await pressButton('Save water source');
}

async function pressDelete(waterSource, events) {
  await openReports({ records: { ...buildReportRecords([buildZone()], events), waterSource: [waterSource] } });
  await pressButton(/^River licence/);
  await pressButton('Edit River licence');
  await pressButton('Delete water source');
}

test('a new water source counts the earlier events of its pumps', async () => {
  await addWaterSource();

  expect(await screen.findByText('0.3 of 2 ML used since Jan 1, 2026')).toBeVisible();
});

test('the remaining allocation does not follow the range of the report', async () => {
  await addWaterSource();

  await pressButton(/^This season/);
  await pressControl('radio', 'Last season');

  await screen.findByText('No events in this range');
  expect(await screen.findByText('1.7 ML left')).toBeVisible();
});

test('a water source without a name is not saved', async () => {
  await openReports();
  await pressButton('Add a water source');

  await pressButton('Save water source');

  expect(await screen.findByText('Enter a name')).toBeVisible();
});

test('a water source without events is deleted after a confirmation', async () => {
  await pressDelete(buildWaterSource(), []);

  await pressButton('Delete');

  expect(await screen.findByText('No water sources yet')).toBeVisible();
});

test('a water source with events cannot be deleted', async () => {
  const waterSource = buildWaterSource();

  await pressDelete(waterSource, [{ waterSourceId: waterSource.id }]);

  expect(await screen.findByText('River licence cannot be deleted')).toBeVisible();
});

test('a rename keeps an allocation that was pulled while the editor was open', async () => {
  const waterSource = buildWaterSource();
  const allocations = [{ seasonStartYear: 2026, volumeM3: 5000 }];
  const { api } = await openReports({ records: { waterSource: [waterSource] } });
  await pressButton(/^River licence/);
  await pressButton('Edit River licence');
  await enterText('Name', 'Bore');
  await act(async () => {
    api.putRecords({ waterSource: [{ ...waterSource, allocations, updatedAt: '2026-01-19T00:00:00.000Z' }] });
    await jest.advanceTimersByTimeAsync(2000);
  });

  await pressButton('Save water source');

  await waitFor(() => expect(api.getRecords('waterSource')).toMatchObject([{ name: 'Bore', allocations }]));
});
