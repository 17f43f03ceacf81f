import { findCropAttribute, listAttributes, readCrop, readName, readZoneDetails } from './attributes';

test.each([
  [{ FARM_NAME: 'Riverbend', FIELD_NAME: 'North' }, 'North'],
  [{ PADDOCK_NA: 'North' }, 'North'],
  [{ label: 'A', Name: 'North' }, 'North'],
  [{ name: '', field: 7 }, '7'],
  [{ name: 'No\u0000rth' }, 'North'],
  [{ OBJECTID: 12 }, null],
])('readName of %j is %j', (properties, expectedName) => {
  expect(readName(properties)).toBe(expectedName);
});

test('findCropAttribute prefers the crop type to other crop attributes', () => {
  expect(findCropAttribute(['CROP_YEAR', 'CROP_TYPE'])).toBe('CROP_TYPE');
});

test('listAttributes gives the first value of each attribute that has one', () => {
  const parcels = [
    { properties: { block: null, empty: '', nested: {}, yield: NaN } },
    { properties: { block: 7 } },
    { properties: { block: 8 } },
  ];
  expect(listAttributes(parcels)).toEqual([{ attribute: 'block', sampleValue: '7' }]);
});

test('readCrop cuts a crop to 60 characters', () => {
  expect(readCrop({ crop: 'x'.repeat(80) }, 'crop')).toHaveLength(60);
});

test.each([
  ['a plain description', { description: 'Wet corner' }, 'Wet corner'],
  ['an HTML description', { description: '<table><tr><td>FID</td></tr></table>' }, ''],
  ['notes over the limit', { notes: 'x'.repeat(2001) }, 'x'.repeat(2000)],
])('readZoneDetails derives the notes from %s', (_, properties, expectedNotes) => {
  expect(readZoneDetails(properties).notes).toBe(expectedNotes);
});
