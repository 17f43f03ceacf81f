import Big from 'big.js';

const M3_PER_DAY_BY_UNIT = { cubicMetersPerHour: 24, litersPerSecond: 86.4, megalitersPerDay: 1000 };
const HOURS_PER_DAY = 24;

export const FLOW_UNITS = Object.keys(M3_PER_DAY_BY_UNIT);

// 1 ML/day is 41.666… m³/h. This precision drops the error of storing that in a double.
const SIGNIFICANT_DIGITS = 14;

export function convertFlowToM3h(flowRate, flowUnit) {
  return Big(flowRate).times(M3_PER_DAY_BY_UNIT[flowUnit]).div(HOURS_PER_DAY).toNumber();
}

/** Returns the flow rate in `flowUnit`. A rate that was entered in that unit comes back as it was entered. */
export function convertFlowFromM3h(flowRateM3h, flowUnit) {
  return Big(flowRateM3h).times(HOURS_PER_DAY).div(M3_PER_DAY_BY_UNIT[flowUnit]).prec(SIGNIFICANT_DIGITS).toNumber();
}
