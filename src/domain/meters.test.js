import { calculateMeterVolumeM3, isVolumeImplausible } from './meters';

function calculateVolume(startMeterReading, endMeterReading, meterFactorM3 = 1) {
  return calculateMeterVolumeM3({ startMeterReading, endMeterReading, meterFactorM3 });
}

test.each([
  [0.001, 0.28],
  [10, 2800],
  [1000, 280_000],
])('calculateMeterVolumeM3 multiplies the count by the factor %p', (factor, expected) => {
  expect(calculateVolume(1000, 1280, factor)).toBe(expected);
});

test('calculateMeterVolumeM3 subtracts decimal readings exactly', () => {
  expect(calculateVolume(98_765_432_109.1, 98_765_432_109.3, 1000)).toBe(200);
});

test.each([
  [99_900, 180, 280],
  [999.5, 0.25, 0.75],
  [1000, 0, 9000],
])('calculateMeterVolumeM3 counts one rollover from %p to %p', (startReading, endReading, expected) => {
  expect(calculateVolume(startReading, endReading)).toBe(expected);
});

test.each([
  [3000, false],
  [3000.001, true],
])('isVolumeImplausible for %p m³ against a calculated 300 m³ is %s', (volumeM3, expected) => {
  expect(isVolumeImplausible({ volumeM3, flowRateM3h: 100, durationH: 3 })).toBe(expected);
});
