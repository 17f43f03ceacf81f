// Converts between a pump and Pump Editor's values. `format` is `{ currency, decimalSeparator }`.
import { convertFlowFromM3h, convertFlowToM3h } from '../../domain/flowUnits';
import { getCurrencyExponent, toMajorUnits, toMinorUnits } from '../../domain/money';
import { formatDecimalInput, parseNumberField, roundTo } from '../../domain/numbers';

const FLOW_RATE_DECIMALS = 4;

export const NEW_PUMP = {
  name: '',
  flowRateM3h: null,
  flowUnit: 'cubicMetersPerHour',
  costPerHour: null,
  meterFactorM3: 1,
  waterSourceId: null,
  notes: '',
};

function formatFlowRateInput({ flowRateM3h }, flowUnit, { decimalSeparator }) {
  if (flowRateM3h === null) {
    return '';
  }
  return formatDecimalInput(roundTo(convertFlowFromM3h(flowRateM3h, flowUnit), FLOW_RATE_DECIMALS), decimalSeparator);
}

function formatCostInput({ costPerHour }, { currency, decimalSeparator }) {
  if (costPerHour === null) {
    return '';
  }
  return toMajorUnits(costPerHour, currency).toFixed(getCurrencyExponent(currency)).replace('.', decimalSeparator);
}

function isFlowRateEdited(values, pump, format) {
  return values.flowRate !== formatFlowRateInput(pump, values.flowUnit, format);
}

export function buildPumpValues(pump, format) {
  return {
    name: pump.name,
    flowRate: formatFlowRateInput(pump, pump.flowUnit, format),
    flowUnit: pump.flowUnit,
    costPerHour: formatCostInput(pump, format),
    meterFactorM3: pump.meterFactorM3,
    waterSourceId: pump.waterSourceId,
    notes: pump.notes,
  };
}

/** A number that the user typed keeps its digits. A stored flow rate is converted, so that it does not change. */
export function changeFlowUnit(values, flowUnit, pump, format) {
  if (isFlowRateEdited(values, pump, format)) {
    return { ...values, flowUnit };
  }
  return { ...values, flowUnit, flowRate: formatFlowRateInput(pump, flowUnit, format) };
}

export function parsePumpValues(values, pump, format) {
  const { currency, decimalSeparator } = format;
  const { name, flowUnit, meterFactorM3, waterSourceId } = values;
  const typedFlowRateM3h = parseNumberField(values.flowRate, decimalSeparator, (rate) =>
    convertFlowToM3h(rate, flowUnit),
  );
  return {
    name,
    flowRateM3h: isFlowRateEdited(values, pump, format) ? typedFlowRateM3h : pump.flowRateM3h,
    flowUnit,
    costPerHour: parseNumberField(values.costPerHour, decimalSeparator, (amount) => toMinorUnits(amount, currency)),
    meterFactorM3,
    waterSourceId,
    notes: values.notes.trim(),
  };
}

/** Returns an assignment for each zone that is in only one of the two lists. */
export function listChangedAssignments(pumpId, previousZoneIds, zoneIds) {
  const addedIds = zoneIds.filter((zoneId) => !previousZoneIds.includes(zoneId));
  const removedIds = previousZoneIds.filter((zoneId) => !zoneIds.includes(zoneId));
  return [
    ...addedIds.map((zoneId) => ({ zoneId, pumpId, isAssigned: true })),
    ...removedIds.map((zoneId) => ({ zoneId, pumpId, isAssigned: false })),
  ];
}
