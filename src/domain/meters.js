import Big from 'big.js';
import { calculatePumpedVolumeM3, VOLUME_DECIMALS } from './eventTotals';
import { roundTo } from './numbers';

/** The unit on a meter's dial, by the cubic meters in one count. */
export const METER_UNITS_BY_FACTOR = new Map([
  [0.001, 'L'],
  [1, 'm³'],
  [10, '×10 m³'],
  [100, '×100 m³'],
  [1000, 'ML'],
]);

export const METER_FACTORS_M3 = [...METER_UNITS_BY_FACTOR.keys()];

const MAX_PLAUSIBLE_VOLUME_RATIO = 10;

/** Returns the count at which a dial that shows `reading` returns to zero: 100,000 for 99,900. */
export function getRolloverReading(reading) {
  const digitCount = Big(reading).toFixed(0, Big.roundDown).length;
  return 10 ** digitCount;
}

/** Returns the volume between two readings. An end reading below the start reading counts as one rollover. */
export function calculateMeterVolumeM3({ startMeterReading, endMeterReading, meterFactorM3 }) {
  const rolloverCount = endMeterReading < startMeterReading ? getRolloverReading(startMeterReading) : 0;
  const count = Big(endMeterReading).plus(rolloverCount).minus(startMeterReading);
  return roundTo(count.times(meterFactorM3), VOLUME_DECIMALS);
}

/** A volume far above flow × duration is usually a dial reading that was typed as a volume. */
export function isVolumeImplausible({ volumeM3, flowRateM3h, durationH }) {
  return volumeM3 > MAX_PLAUSIBLE_VOLUME_RATIO * calculatePumpedVolumeM3({ flowRateM3h, durationH });
}
