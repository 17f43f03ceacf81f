import { buildActiveRun } from '../../../test/builders';
import { validateActiveRun } from './activeRun';

const NOW = '2026-02-01T09:00:00.000Z';

test('validateActiveRun accepts a run that starts now', () => {
  expect(validateActiveRun(buildActiveRun({ start: NOW }), { now: NOW })).toEqual({});
});

test.each([
  ['pumpId', 'pumpRequired', null],
  ['start', 'startInFuture', '2026-02-01T09:06:00.000Z'],
  ['startMeterReading', 'invalidNumber', NaN],
])('validateActiveRun reports %s: %s', (field, code, value) => {
  expect(validateActiveRun(buildActiveRun({ [field]: value }), { now: NOW })).toEqual({ [field]: { code } });
});
