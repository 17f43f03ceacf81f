import { buildActiveRun, buildZonePump } from '../../../test/builders';
import { openTestDatabase } from '../../../test/openTestDatabase';
import { listRecords } from './records';
import { listAssignedZoneIds, saveAssignments } from './zonePumpRepository';

const assignment = buildZonePump();
const { id, zoneId, pumpId } = assignment;

const setAssigned = (database, isAssigned) =>
  database.runTransaction((transaction) => saveAssignments(transaction, [{ zoneId, pumpId, isAssigned }]));

test('assigning creates a record with the derived id', async () => {
  const database = await openTestDatabase();
  await setAssigned(database, true);
  expect(await listRecords(database, 'zonePump')).toMatchObject([{ id, zoneId, pumpId }]);
});

test('assigning again undeletes the same record', async () => {
  const database = await openTestDatabase({ zonePump: [{ ...assignment, deleted: true }] });
  await setAssigned(database, true);
  expect(await listRecords(database, 'zonePump')).toMatchObject([{ id }]);
});

test('an assignment that already holds is not rewritten', async () => {
  const database = await openTestDatabase({ zonePump: [assignment] });
  await setAssigned(database, true);
  expect(await listRecords(database, 'zonePump')).toEqual([assignment]);
});

test('unassigning refuses a pump that is running in the zone', async () => {
  const database = await openTestDatabase({ zonePump: [assignment], activeRun: [buildActiveRun({ zoneId, pumpId })] });
  await expect(setAssigned(database, false)).rejects.toMatchObject({ code: 'hasActiveRun' });
});

test('unassigning accepts a pump that is running in another zone', async () => {
  const otherAssignment = buildZonePump({ pumpId });
  const run = buildActiveRun({ zoneId: otherAssignment.zoneId, pumpId });
  const database = await openTestDatabase({ zonePump: [assignment, otherAssignment], activeRun: [run] });
  await setAssigned(database, false);
  expect(await listAssignedZoneIds(database, pumpId)).toEqual([otherAssignment.zoneId]);
});
