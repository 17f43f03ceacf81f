import { v5 as uuidV5 } from 'uuid';

/** Derives the id of an assignment, so that two offline devices that make the same one create one record. */
export function getZonePumpId({ zoneId, pumpId }) {
  return uuidV5(pumpId, zoneId);
}
