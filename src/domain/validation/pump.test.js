import { buildPump } from '../../../test/builders';
import { validatePump } from './pump';

test.each([{}, { flowRateM3h: 10_000 }, { flowRateM3h: 0.001 }, { costPerHour: 0 }, { costPerHour: null }])(
  'validatePump accepts %j',
  (overrides) => {
    expect(validatePump(buildPump(overrides))).toEqual({});
  },
);

test.each([
  ['name', 'nameRequired', '  '],
  ['name', 'tooLong', 'x'.repeat(61)],
  ['flowRateM3h', 'flowRateRequired', null],
  ['flowRateM3h', 'flowRateOutOfRange', 0],
  ['flowRateM3h', 'flowRateOutOfRange', 10_000.01],
  ['flowRateM3h', 'invalidNumber', NaN],
  ['costPerHour', 'invalidNumber', -1],
  ['costPerHour', 'invalidNumber', 0.5],
  ['costPerHour', 'numberTooLarge', 1e20],
  ['meterFactorM3', 'invalidNumber', 0],
  ['notes', 'tooLong', 'x'.repeat(2001)],
])('validatePump reports %s as %s (case %#)', (field, code, value) => {
  expect(validatePump(buildPump({ [field]: value }))).toEqual({ [field]: expect.objectContaining({ code }) });
});
