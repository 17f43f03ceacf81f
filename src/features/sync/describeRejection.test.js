import { createI18n } from '../../i18n/createI18n';
import { describeRejection } from './describeRejection';

const t = createI18n('en').getFixedT(null, 'sync');

test.each([
  ['name', 'max_length', 'Check the name: it is too long.'],
  ['allocations.0.volumeM3', 'min_value', 'Check each allocation: it is too low.'],
  ['timeZone', 'unknown_code', 'Check the time zone: the server did not accept it.'],
  [null, 'invalid', 'Check one of its details: the server did not accept it.'],
  ['end', 'in_future', 'It was dated in the future when it was sent. Check its date and time.'],
])('field %s with code %s reads "%s"', (field, code, expected) => {
  expect(describeRejection([{ field, code }], { t, isClockAhead: false })).toEqual([expected]);
});

test('errors with the same explanation give one sentence', () => {
  const errors = ['fieldLabels.0', 'fieldLabels.1'].map((field) => ({ field, code: 'max_length' }));
  expect(describeRejection(errors, { t, isClockAhead: false })).toHaveLength(1);
});
