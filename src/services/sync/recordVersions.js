import { TABLES } from '../database/tables';

const STAMPED_FIELDS = new Set(['farmId', 'ownerId', 'createdBy', 'createdAt', 'updatedAt']);

/** Tells whether a user would see no difference between two versions of a record. */
export function hasSameContent(table, first, second) {
  if (first.deleted && second.deleted) {
    return true;
  }
  return TABLES[table].fields.every(
    ({ name }) => STAMPED_FIELDS.has(name) || JSON.stringify(first[name]) === JSON.stringify(second[name]),
  );
}

/** Returns 'archived', 'renamed' or `null`. A correction by the server keeps `updatedAt`; a later edit does not. */
export function getCorrectionKind(localRecord, serverRecord) {
  if (localRecord.updatedAt !== serverRecord.updatedAt) {
    return null;
  }
  if (localRecord.deleted && !serverRecord.deleted) {
    return 'archived';
  }
  return localRecord.name === serverRecord.name ? null : 'renamed';
}
