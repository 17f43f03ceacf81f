import { buildZone } from '../../../test/builders';
import { validateZoneDetails } from './zone';

test('validateZoneDetails accepts a zone with every field at its limit', () => {
  const label = 'x'.repeat(60);
  const zone = buildZone({ name: label, crop: label, fieldLabels: Array(20).fill(label), notes: 'x'.repeat(2000) });
  expect(validateZoneDetails(zone)).toEqual({});
});

test.each([
  ['name', 'nameRequired', '  '],
  ['name', 'tooLong', 'x'.repeat(61)],
  ['crop', 'tooLong', 'x'.repeat(61)],
  ['fieldLabels', 'tooManyFieldLabels', Array(21).fill('7A')],
  ['fieldLabels', 'tooLong', ['x'.repeat(61)]],
  ['notes', 'tooLong', 'x'.repeat(2001)],
])('validateZoneDetails reports the field %s with %s', (field, code, value) => {
  expect(validateZoneDetails(buildZone({ [field]: value }))).toEqual({ [field]: expect.objectContaining({ code }) });
});
