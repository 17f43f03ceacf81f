import { buildActiveRun, buildPump, buildZone, buildZonePump } from '../../../test/builders';
import { openTestDatabase } from '../../../test/openTestDatabase';
import { getRecord } from './records';
import { listAssignedPumpIds } from './zonePumpRepository';
import { listZones, replaceZone } from './zoneRepository';

const zone = buildZone({ crop: 'Sugarcane' });

const runReplace = (database, changes) =>
  database.runTransaction((transaction) => replaceZone(transaction, { ...zone, areaHa: 5, ...changes }));

test('listZones sorts names naturally', async () => {
  const database = await openTestDatabase({
    zone: ['Block 10', 'block 2', 'Block 1'].map((name) => buildZone({ name })),
  });
  expect((await listZones(database)).map(({ name }) => name)).toEqual(['Block 1', 'block 2', 'Block 10']);
});

test('replaceZone archives the stored zone with its old area', async () => {
  const database = await openTestDatabase({ zone: [zone] });
  await runReplace(database);
  expect(await getRecord(database, 'zone', zone.id)).toMatchObject({ status: 'archived', areaHa: 10 });
});

test('replaceZone creates an active zone with the same name and crop', async () => {
  const newZone = await runReplace(await openTestDatabase({ zone: [zone] }));
  expect(newZone).toMatchObject({ name: zone.name, crop: 'Sugarcane', areaHa: 5, status: 'active' });
  expect(newZone.id).not.toBe(zone.id);
});

test('replaceZone assigns the same pumps to the new zone', async () => {
  const pump = buildPump();
  const database = await openTestDatabase({
    zone: [zone],
    pump: [pump],
    zonePump: [buildZonePump({ zoneId: zone.id, pumpId: pump.id })],
  });
  const newZone = await runReplace(database);
  expect(await listAssignedPumpIds(database, newZone.id)).toEqual([pump.id]);
});

test('replaceZone refuses a zone with a run', async () => {
  const database = await openTestDatabase({ zone: [zone], activeRun: [buildActiveRun({ zoneId: zone.id })] });
  await expect(runReplace(database)).rejects.toMatchObject({ code: 'hasActiveRun' });
});

test('replaceZone leaves the stored zone unchanged when the new name is taken', async () => {
  const database = await openTestDatabase({ zone: [zone, buildZone({ name: 'Creek Flat' })] });
  await expect(runReplace(database, { name: 'creek flat' })).rejects.toMatchObject({ code: 'nameTaken' });
  expect(await getRecord(database, 'zone', zone.id)).toEqual(zone);
});
