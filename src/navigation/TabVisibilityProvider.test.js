import { act, screen } from '@testing-library/react-native';
import { buildZone } from '../../test/builders';
import { openReports } from '../../test/reportActions';
import { buildReportRecords } from '../../test/reportRecords';
import { openTab } from '../../test/userActions';

/** Leaves Reports without events, then receives the farm's first event from another device. */
async function pullEventWhileReportsIsHidden() {
  const { irrigationEvent, ...records } = buildReportRecords([buildZone()], [{}]);
  const { api } = await openReports({ records });
  await screen.findByText('No events in this range');
  await openTab('Zones');
  await act(() => api.putRecords({ irrigationEvent }));
  await screen.findByText(/^Watered /);
}

test('a hidden tab does not refetch after a change', async () => {
  await pullEventWhileReportsIsHidden();

  expect(screen.getByText('No events in this range', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a tab shows the changes made while it was hidden once it is selected', async () => {
  await pullEventWhileReportsIsHidden();

  await openTab('Reports');

  expect(await screen.findByText('Water applied')).toBeVisible();
});
