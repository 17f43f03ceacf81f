import { sortByName } from '../../domain/names';
import { saveNamedRecord } from './archivableRecords';
import { listRecords } from './records';
import { listAssignedPumpIds } from './zonePumpRepository';

/** Lists the undeleted pumps, archived ones included, sorted by name. */
export async function listPumps(reader) {
  return sortByName(await listRecords(reader, 'pump'));
}

/** Lists the active pumps that are assigned to a zone, sorted by name. */
export async function listZonePumps(reader, zoneId) {
  const pumpIds = await listAssignedPumpIds(reader, zoneId);
  const pumps = await listPumps(reader);
  return pumps.filter((pump) => pump.status === 'active' && pumpIds.includes(pump.id));
}

/** Throws a ConflictError with the code "nameTaken" when another active pump has the same name key. */
export function savePump(transaction, pump) {
  return saveNamedRecord(transaction, 'pump', pump);
}
