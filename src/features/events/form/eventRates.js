const RATE_FIELDS = ['flowRateM3h', 'costPerHour', 'defaultCostPerM3', 'meterFactorM3', 'waterSourceId'];

function getCurrentRates(pump, farm) {
  return {
    flowRateM3h: pump?.flowRateM3h ?? null,
    costPerHour: pump?.costPerHour ?? null,
    defaultCostPerM3: farm.defaultCostPerM3,
    meterFactorM3: pump?.meterFactorM3 ?? 1,
    waterSourceId: pump?.waterSourceId ?? null,
  };
}

// The rates are optional in the sync API. An event that came without them has the rates that its totals imply.
function getStoredRates(event, pump) {
  const { durationH, volumeM3, volumeSource, cost, costSource } = event;
  return {
    flowRateM3h: event.flowRateM3h ?? (volumeSource === 'calculated' ? volumeM3 / durationH : pump.flowRateM3h),
    costPerHour: event.costPerHour ?? (costSource === 'pump' ? cost / durationH : null),
    defaultCostPerM3: event.defaultCostPerM3 ?? (costSource === 'default' && volumeM3 > 0 ? cost / volumeM3 : null),
    meterFactorM3: event.meterFactorM3 ?? pump.meterFactorM3,
    waterSourceId: event.waterSourceId ?? pump.waterSourceId,
  };
}

function hasStoredRates(event, pump) {
  return event !== null && event.pumpId === pump?.id;
}

/** A saved event keeps its own rates, unless the user chooses another pump or the current rates. */
export function resolveRates({ usesCurrentRates }, pump, { event, farm }) {
  return hasStoredRates(event, pump) && !usesCurrentRates ? getStoredRates(event, pump) : getCurrentRates(pump, farm);
}

export function haveRatesChanged(pump, { event, farm }) {
  if (!hasStoredRates(event, pump)) {
    return false;
  }
  const storedRates = getStoredRates(event, pump);
  const currentRates = getCurrentRates(pump, farm);
  return RATE_FIELDS.some((field) => storedRates[field] !== currentRates[field]);
}
