import Big from 'big.js';
import { calculatePumpedVolumeM3, VOLUME_DECIMALS } from './eventTotals';
import { roundTo } from './numbers';

/** Cubic meters per count of a meter that reads in L, m³, m³ × 10, m³ × 100 or ML. */
export const METER_FACTORS_M3 = [0.001, 1, 10, 100, 1000];

export const MAX_PLAUSIBLE_VOLUME_RATIO = 10;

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
