import { sortByName } from '../../domain/names';
import { archiveRecord, hasEvents, saveNamedRecord } from './archivableRecords';
import { listRecords } from './records';
import { listAssignedPumpIds, saveAssignments } from './zonePumpRepository';

/** Lists the undeleted zones, archived ones included, sorted by name. */
export async function listZones(reader) {
  return sortByName(await listRecords(reader, 'zone'));
}

export function hasZoneEvents(reader, zoneId) {
  return hasEvents(reader, 'zone', zoneId);
}

/** Throws a ConflictError with the code "nameTaken" when another active zone has the same name key. */
export function saveZone(transaction, zone) {
  return saveNamedRecord(transaction, 'zone', zone);
}

/**
 * Archives the stored zone `editedZone.id`, which keeps its boundary and events, and saves `editedZone` under a new id
 * with the same pumps. Returns the new zone. Throws a ConflictError: "hasActiveRun" or "nameTaken".
 */
export async function replaceZone(transaction, editedZone) {
  const previousZone = await archiveRecord(transaction, 'zone', editedZone.id);
  const zone = await saveZone(transaction, { ...previousZone, ...editedZone, id: null, status: 'active' });
  const pumpIds = await listAssignedPumpIds(transaction, previousZone.id);
  await saveAssignments(
    transaction,
    pumpIds.map((pumpId) => ({ zoneId: zone.id, pumpId, isAssigned: true })),
  );
  return zone;
}
