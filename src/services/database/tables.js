import { getNameKey, getSearchKey } from '../../domain/names';

const REQUIRED = undefined;
const COMMON_FIELDS = { id: REQUIRED, farmId: REQUIRED, createdBy: REQUIRED, updatedAt: REQUIRED, deleted: false };
const JSON_FIELDS = new Set(['allocations', 'boundary', 'fieldLabels', 'holes']);
// END is an SQL keyword.
const RENAMED_COLUMNS = { start: 'start_at', end: 'end_at' };

const NAME_KEY_COLUMN = { name: 'name_key', getValue: (record) => getNameKey(record.name) };
const CROP_KEY_COLUMN = { name: 'crop_key', getValue: (record) => getNameKey(record.crop ?? '') };
const WORKER_KEY_COLUMN = { name: 'recorded_by_key', getValue: (record) => getNameKey(record.recordedBy ?? '') };
// SQLite folds neither accents nor the case of letters outside ASCII, so the Log searches this column.
const SEARCH_KEY_COLUMN = { name: 'search_key', getValue: (record) => getSearchKey(record.name) };
const EVENT_SEARCH_KEY_COLUMN = {
  name: 'search_key',
  getValue: ({ crop, recordedBy, notes }) => [crop, recordedBy, notes].filter(Boolean).map(getSearchKey).join('\n'),
};

const convertToSnakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

function defineTable(sqlName, defaultsByField, derivedColumns = []) {
  const fields = Object.entries(defaultsByField).map(([name, defaultValue]) => ({
    name,
    defaultValue,
    column: RENAMED_COLUMNS[name] ?? convertToSnakeCase(name),
    isJson: JSON_FIELDS.has(name),
  }));
  return { sqlName, fields, derivedColumns };
}

/** The synced tables by wire name, parents first. */
export const TABLES = {
  farm: defineTable('farm', {
    id: REQUIRED,
    ownerId: REQUIRED,
    name: REQUIRED,
    currency: REQUIRED,
    defaultCostPerM3: null,
    timeZone: 'UTC',
    seasonStartMonth: 1,
    createdAt: REQUIRED,
    updatedAt: REQUIRED,
  }),
  waterSource: defineTable('water_source', { ...COMMON_FIELDS, name: REQUIRED, licenseNumber: null, allocations: [] }),
  zone: defineTable(
    'zone',
    {
      ...COMMON_FIELDS,
      name: REQUIRED,
      boundary: REQUIRED,
      holes: [],
      areaHa: REQUIRED,
      crop: null,
      fieldLabels: [],
      notes: '',
      status: 'active',
    },
    [NAME_KEY_COLUMN, SEARCH_KEY_COLUMN],
  ),
  pump: defineTable(
    'pump',
    {
      ...COMMON_FIELDS,
      name: REQUIRED,
      flowRateM3h: REQUIRED,
      flowUnit: 'cubicMetersPerHour',
      costPerHour: null,
      meterFactorM3: 1,
      waterSourceId: null,
      notes: '',
      status: 'active',
    },
    [NAME_KEY_COLUMN, SEARCH_KEY_COLUMN],
  ),
  zonePump: defineTable('zone_pump', { ...COMMON_FIELDS, zoneId: REQUIRED, pumpId: REQUIRED }),
  activeRun: defineTable('active_run', {
    ...COMMON_FIELDS,
    zoneId: REQUIRED,
    pumpId: REQUIRED,
    start: REQUIRED,
    startMeterReading: null,
    recordedBy: null,
  }),
  irrigationEvent: defineTable(
    'irrigation_event',
    {
      ...COMMON_FIELDS,
      zoneId: REQUIRED,
      pumpId: REQUIRED,
      start: REQUIRED,
      end: REQUIRED,
      durationH: REQUIRED,
      volumeM3: REQUIRED,
      volumeSource: REQUIRED,
      cost: null,
      costSource: REQUIRED,
      crop: null,
      notes: '',
      flowRateM3h: null,
      costPerHour: null,
      defaultCostPerM3: null,
      waterSourceId: null,
      startMeterReading: null,
      endMeterReading: null,
      meterFactorM3: null,
      recordedBy: null,
      photoId: null,
    },
    [CROP_KEY_COLUMN, WORKER_KEY_COLUMN, EVENT_SEARCH_KEY_COLUMN],
  ),
};

export const TABLE_NAMES = Object.keys(TABLES);

/** Returns exactly the fields of `table`, each from the first of `sources` that defines it, or else its default. */
export function completeRecord(table, ...sources) {
  return Object.fromEntries(
    TABLES[table].fields.map(({ name, defaultValue }) => {
      const source = sources.find((candidate) => candidate?.[name] !== undefined);
      return [name, source ? source[name] : defaultValue];
    }),
  );
}
