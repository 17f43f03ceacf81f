import Big from 'big.js';
import { roundTo } from './numbers';

export const VOLUME_DECIMALS = 3;

// Ten minutes is 0.16666666666666666 h, and 3 times that is 0.49999999999999998, which must round up as 0.5 does.
const SIGNIFICANT_DIGITS = 15;

function multiplyAndRound(rate, quantity, decimals) {
  return roundTo(Big(rate).times(quantity).prec(SIGNIFICANT_DIGITS), decimals);
}

export function calculatePumpedVolumeM3({ flowRateM3h, durationH }) {
  return multiplyAndRound(flowRateM3h, durationH, VOLUME_DECIMALS);
}

function calculateVolume({ durationH = null, flowRateM3h = null, meterVolumeM3 = null }) {
  if (meterVolumeM3 !== null) {
    return { volumeM3: roundTo(meterVolumeM3, VOLUME_DECIMALS), volumeSource: 'meter' };
  }
  const isKnown = flowRateM3h !== null && durationH !== null;
  return { volumeM3: isKnown ? calculatePumpedVolumeM3({ flowRateM3h, durationH }) : null, volumeSource: 'calculated' };
}

function calculateCost({ durationH = null, costPerHour = null, defaultCostPerM3 = null, manualCost = null }, volumeM3) {
  if (manualCost !== null) {
    return { cost: manualCost, costSource: 'manual' };
  }
  if (costPerHour !== null) {
    return { cost: durationH === null ? null : multiplyAndRound(costPerHour, durationH, 0), costSource: 'pump' };
  }
  if (defaultCostPerM3 !== null) {
    return { cost: volumeM3 === null ? null : multiplyAndRound(defaultCostPerM3, volumeM3, 0), costSource: 'default' };
  }
  return { cost: null, costSource: 'none' };
}

/**
 * Takes `{ durationH, flowRateM3h, costPerHour, defaultCostPerM3, meterVolumeM3, manualCost }`, with amounts in minor
 * units and `null` for an absent input. Returns `{ volumeM3, volumeSource, cost, costSource }`.
 */
export function calculateEventTotals(inputs) {
  const volume = calculateVolume(inputs);
  return { ...volume, ...calculateCost(inputs, volume.volumeM3) };
}
