import validationCases from '../../../test/fixtures/recordValidationCases.json';
import { getNameKey } from '../names';
import { validateActiveRun } from './activeRun';
import { validateEvent } from './event';
import { validateFarm } from './farm';
import { validatePump } from './pump';
import { validateShape } from './shape';
import { validateWaterSource } from './waterSource';
import { validateZoneDetails } from './zone';

// The server's tests read the same file, so a rule cannot change on one side alone.
const { baseRecords, cases, nameKeys, now } = validationCases;

// zonePump has no validator, because no field of it is typed by a user.
const VALIDATORS_BY_TABLE = {
  farm: validateFarm,
  waterSource: validateWaterSource,
  zone: (zone) => ({ ...validateZoneDetails(zone), ...validateShape(zone) }),
  pump: validatePump,
  activeRun: validateActiveRun,
  irrigationEvent: validateEvent,
};

function expandOverride(value) {
  if (!value?.count) {
    return value;
  }
  const { repeat, count } = value;
  return Array.isArray(repeat) ? repeat.flatMap((item) => Array(count).fill(item)) : repeat.repeat(count);
}

function buildRecord({ table, overrides }) {
  const entries = Object.entries(overrides).map(([key, value]) => [key, expandOverride(value)]);
  return { ...baseRecords[table], ...Object.fromEntries(entries) };
}

describe.each(Object.entries(VALIDATORS_BY_TABLE))('%s validator', (table, validateRecord) => {
  const tableCases = cases.filter((testCase) => testCase.table === table);

  it.each(tableCases.filter(({ invalidField }) => !invalidField))('accepts $description', (testCase) => {
    expect(validateRecord(buildRecord(testCase), { now })).toEqual({});
  });

  it.each(tableCases.filter(({ invalidField }) => invalidField))('rejects $description', (testCase) => {
    expect(Object.keys(validateRecord(buildRecord(testCase), { now }))).toEqual([testCase.invalidField]);
  });
});

it.each(nameKeys)('getNameKey agrees with the server on $description', ({ name, key }) => {
  expect(getNameKey(name)).toBe(key);
});
