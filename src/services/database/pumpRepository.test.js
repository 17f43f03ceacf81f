import { buildPump, buildZone, buildZonePump } from '../../../test/builders';
import { openTestDatabase } from '../../../test/openTestDatabase';
import { listZonePumps } from './pumpRepository';

const zoneId = buildZone().id;

async function listPumpNames({ pumpOverrides, assignmentOverrides }) {
  const pump = buildPump(pumpOverrides);
  const assignment = buildZonePump({ zoneId, pumpId: pump.id, ...assignmentOverrides });
  const pumps = await listZonePumps(await openTestDatabase({ pump: [pump], zonePump: [assignment] }), zoneId);
  return pumps.map(({ name }) => name);
}

test('listZonePumps lists an assigned pump', async () => {
  expect(await listPumpNames({})).toEqual(['Pump A']);
});

test.each([
  ['an archived pump', { pumpOverrides: { status: 'archived' } }],
  ['a deleted pump', { pumpOverrides: { deleted: true } }],
  ['an unassigned pump', { assignmentOverrides: { deleted: true } }],
  ["another zone's pump", { assignmentOverrides: { zoneId: buildZone().id } }],
])('listZonePumps omits %s', async (_, overrides) => {
  expect(await listPumpNames(overrides)).toEqual([]);
});
