import { buildWaterSource } from '../../../test/builders';
import { buildFormValues, getAllocationErrorKey, parseFormValues, validateFormValues } from './waterSourceFormValues';

const createValues = (volumeMl) => ({
  name: 'River',
  licenseNumber: '',
  allocations: [{ seasonStartYear: 2026, volumeMl }],
});

test.each([
  ['1.005', '.', [1005]],
  ['1,250', '.', [1_250_000]],
  ['120,5', ',', [120_500]],
  ['0', '.', [0]],
  [' ', '.', []],
])('%j ML with the decimal separator %j gives the allocations %j m³', (text, decimalSeparator, expectedVolumes) => {
  const { allocations } = parseFormValues(createValues(text), decimalSeparator);

  expect(allocations.map((allocation) => allocation.volumeM3)).toEqual(expectedVolumes);
});

test.each([
  ['12 ML', 'invalidNumber'],
  ['-5', 'invalidNumber'],
  ['10000001', 'allocationTooLarge'],
])('the allocation %j has the error %s under its season', (text, expectedCode) => {
  expect(validateFormValues(createValues(text), '.')[getAllocationErrorKey(2026)].code).toBe(expectedCode);
});

test('saving an untouched form keeps the allocations, and adds none for the current season', () => {
  const waterSource = buildWaterSource({ allocations: [{ seasonStartYear: 2024, volumeM3: 1234.567 }] });

  const values = buildFormValues({ waterSource, pumps: [], seasonStartYear: 2026, decimalSeparator: ',' });

  expect(parseFormValues(values, ',').allocations).toEqual(waterSource.allocations);
});
