import { parsePivotForm, validatePivotForm } from './pivotForm';

const FULL_CIRCLE = { radiusM: '400', startBearing: '', endBearing: '' };

test('parsePivotForm reads empty bearings as a full circle', () => {
  const pivot = parsePivotForm({ ...FULL_CIRCLE, radiusM: '402,5' }, '.');
  expect(pivot).toEqual({ radiusM: 402.5, startBearing: null, endBearing: null });
});

test.each([
  [{}, []],
  [{ startBearing: '0', endBearing: '360' }, []],
  [{ radiusM: '' }, ['radiusM']],
  [{ radiusM: '400m' }, ['radiusM']],
  [{ radiusM: '3001' }, ['radiusM']],
  [{ startBearing: '90' }, ['endBearing']],
  [{ startBearing: '361', endBearing: '90' }, ['startBearing']],
])('validatePivotForm with %j reports the fields %j', (values, expectedFields) => {
  expect(Object.keys(validatePivotForm({ ...FULL_CIRCLE, ...values }, '.'))).toEqual(expectedFields);
});
