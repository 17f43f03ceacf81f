import { getNameKey, sortByName } from '../../domain/names';
import { archiveRecord, hasEvents, listTakenNameKeys, saveNamedRecord } from './archivableRecords';
import { ConflictError } from './ConflictError';
import { listRecords, saveRecords } from './records';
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

/** Saves new `zones`, whose names are normalized. Throws a ConflictError with the code "nameTaken". */
export async function createZones(transaction, zones) {
  const takenNameKeys = await listTakenNameKeys(transaction, 'zone');
  for (const { name } of zones.filter((zone) => zone.status === 'active')) {
    const nameKey = getNameKey(name);
    if (takenNameKeys.has(nameKey)) {
      throw new ConflictError('nameTaken');
    }
    takenNameKeys.add(nameKey);
  }
  return saveRecords(transaction, 'zone', zones);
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
