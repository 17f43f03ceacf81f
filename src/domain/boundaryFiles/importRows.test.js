import * as fc from 'fast-check';
import { buildZone } from '../../../test/builders';
import { getNameKey } from '../names';
import { validateRequiredName } from '../validation/text';
import { buildImportRows } from './importRows';

const namesArbitrary = fc.array(fc.constantFrom(null, 'A', 'a', 'A (2)', 'Parcel 2', 'x'.repeat(60), 'x'.repeat(70)));

function buildRows(names, { zones = [], ...choiceOverrides } = {}) {
  const candidates = names.map((name, index) => ({ id: index + 1, name, properties: { name }, status: 'active' }));
  const selectedIds = new Set(candidates.map((candidate) => candidate.id));
  const choices = { selectedIds, editedNames: {}, nameAttribute: 'name', cropAttribute: null, ...choiceOverrides };
  return buildImportRows({ candidates, zones, choices, getDefaultName: (number) => `Parcel ${number}` });
}

const buildNames = (names, options) => buildRows(names, options).map((row) => row.name);

test.each([
  ['missing', null, 'Parcel 2'],
  ['duplicate', 'NORTH', 'NORTH (2)'],
  ['tooLong', 'x'.repeat(61), 'x'.repeat(60)],
])('a name gets a suggestion with the reason %s', (suggestionReason, nameInFile, name) => {
  expect(buildRows(['North', nameInFile])).toMatchObject([{ suggestionReason: null }, { name, suggestionReason }]);
});

test('default names continue the numbering of an earlier import', () => {
  const zones = ['Parcel 1', 'Parcel 2'].map((name) => buildZone({ name }));
  expect(buildNames([null, null], { zones })).toEqual(['Parcel 3', 'Parcel 4']);
});

test('the name of an active zone gets a suffix', () => {
  expect(buildNames(['north block'], { zones: [buildZone()] })).toEqual(['north block (2)']);
});

test('the name of an archived zone is free', () => {
  expect(buildNames(['North Block'], { zones: [buildZone({ status: 'archived' })] })).toEqual(['North Block']);
});

test('a suggestion does not take the name of a later parcel', () => {
  expect(buildNames(['A', 'A', 'A (2)'])).toEqual(['A', 'A (3)', 'A (2)']);
});

test('an unselected parcel does not hold its name', () => {
  expect(buildNames(['A', 'A'], { selectedIds: new Set([2]) })).toEqual(['A', 'A']);
});

test('an edited name has priority over a name from the file', () => {
  expect(buildNames(['A', 'B'], { editedNames: { 2: 'A' } })).toEqual(['A (2)', 'A']);
});

test('parcels are numbered when no attribute is the name', () => {
  expect(buildNames(['A', 'B'], { nameAttribute: null })).toEqual(['Parcel 1', 'Parcel 2']);
});

test('2,000 equal names get consecutive suffixes', () => {
  expect(buildNames(Array(2000).fill('A')).at(-1)).toBe('A (2000)');
});

test('the names of selected rows are always unique', () => {
  fc.assert(
    fc.property(namesArbitrary, (names) => expect(new Set(buildNames(names).map(getNameKey)).size).toBe(names.length)),
  );
});

test('the names of rows are always valid', () => {
  fc.assert(fc.property(namesArbitrary, (names) => expect(buildNames(names).filter(validateRequiredName)).toEqual([])));
});
