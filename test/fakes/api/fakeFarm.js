import { findFreeName, getNameKey } from '../../../src/domain/names';
import { completeRecord, TABLE_NAMES } from '../../../src/services/database/tables';

const PAGE_SIZE = 1000;
const PARENT_TABLES_BY_FIELD = { zoneId: 'zone', pumpId: 'pump', waterSourceId: 'waterSource' };

const isActive = (record) => record.status === 'active' && !record.deleted;

/** One account's rows and revisions, with the server's conflict rules. */
export function createFakeFarm({ farmId, userId }) {
  // A write moves its row to the end, so the rows are always in the order of serverUpdatedAt.
  const rowsByKey = new Map();
  const revisionsByChangeId = new Map();
  let lastWriteMs = 0;

  const getRecord = (table, id) => rowsByKey.get(`${table} ${id}`)?.record;
  const getRecords = (table) => [...rowsByKey.values()].filter((row) => row.table === table).map((row) => row.record);
  const stampRecord = (table, record) =>
    completeRecord(
      table,
      { id: table === 'farm' ? farmId : record.id, farmId, ownerId: userId, createdBy: userId },
      record,
    );

  function writeRecord(table, unstampedRecord) {
    const record = stampRecord(table, unstampedRecord);
    lastWriteMs = Math.max(Date.now(), lastWriteMs) + 1;
    rowsByKey.delete(`${table} ${record.id}`);
    rowsByKey.set(`${table} ${record.id}`, { table, record, serverUpdatedAt: new Date(lastWriteMs).toISOString() });
  }

  function findMissingParents(record) {
    return Object.entries(PARENT_TABLES_BY_FIELD)
      .filter(([field, table]) => record[field] && !getRecord(table, record[field]))
      .map(([field]) => ({ field, code: 'parent_missing', message: 'The parent does not exist.' }));
  }

  function applyChange({ changeId, table, id, op, record, changedBy = null }, validateRecord) {
    if (revisionsByChangeId.has(changeId)) {
      return {};
    }
    const errors = validateRecord(table, record) || findMissingParents(record);
    if (errors.length > 0) {
      return { errors };
    }
    const isApplied = record.updatedAt > (getRecord(table, id)?.updatedAt ?? '');
    if (isApplied) {
      writeRecord(table, record);
    }
    const outcome = isApplied ? 'applied' : 'superseded';
    const receivedAt = new Date().toISOString();
    revisionsByChangeId.set(changeId, { table, changeId, op, outcome, changedBy, receivedAt, record });
    return { isApplied };
  }

  /** Renames and archives the rows of `table`. A row that held its name in `previousRecords` keeps it. */
  function correctRows(table, previousRecords) {
    const heldKeysById = new Map(previousRecords.filter(isActive).map(({ id, name }) => [id, getNameKey(name)]));
    const holdsName = ({ id, name }) => heldKeysById.get(id) === getNameKey(name);
    const activeRecords = getRecords(table).filter(isActive);
    const takenKeys = new Set(activeRecords.filter(holdsName).map(({ name }) => getNameKey(name)));
    const corrections = [];

    for (const record of activeRecords.filter((candidate) => !holdsName(candidate))) {
      const name = findFreeName(record.name, takenKeys);
      takenKeys.add(getNameKey(name));
      if (name !== record.name) {
        corrections.push({ ...record, name });
      }
    }
    const events = getRecords('irrigationEvent').filter(({ deleted }) => !deleted);
    for (const record of getRecords(table)) {
      if (record.deleted && events.some((event) => event[`${table}Id`] === record.id)) {
        corrections.push({ ...record, deleted: false, status: 'archived' });
      }
    }
    corrections.forEach((record) => writeRecord(table, record));
    return corrections;
  }

  function pushChanges(changes, validateRecord) {
    const [previousZones, previousPumps] = [getRecords('zone'), getRecords('pump')];
    const results = changes.map((change) => ({ ...change, ...applyChange(change, validateRecord) }));
    const corrections = [...correctRows('zone', previousZones), ...correctRows('pump', previousPumps)];

    return results.map(({ changeId, table, id, record: pushedRecord, errors, isApplied }) => {
      const storedRecord = getRecord(table, id);
      const isEqual = JSON.stringify(storedRecord) === JSON.stringify(completeRecord(table, pushedRecord));
      const record = isEqual ? undefined : storedRecord;
      if (errors) {
        return { changeId, status: 422, errors, record };
      }
      const revision = revisionsByChangeId.get(changeId);
      if (isApplied && corrections.some((row) => row.id === id && row.updatedAt === pushedRecord.updatedAt)) {
        revision.outcome = 'corrected';
      }
      return { changeId, status: 200, outcome: revision.outcome, record };
    });
  }

  function pullChanges(since) {
    const rows = [...rowsByKey.values()].filter(({ serverUpdatedAt }) => serverUpdatedAt > (since ?? ''));
    const page = rows.slice(0, PAGE_SIZE);
    const changes = Object.fromEntries(TABLE_NAMES.map((table) => [table, []]));
    page.forEach(({ table, record }) => changes[table].push(record));
    return { changes, pulledAt: page.at(-1)?.serverUpdatedAt ?? since, hasMore: rows.length > PAGE_SIZE };
  }

  function listRevisions(table, id) {
    return [...revisionsByChangeId.values()]
      .filter((entry) => entry.table === table && entry.record.id === id)
      .reverse();
  }

  return { getRecords, writeRecord, pushChanges, pullChanges, listRevisions };
}
