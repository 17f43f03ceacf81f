import { toMajorUnits, toMinorUnits } from '../../domain/money';
import { normalizeName } from '../../domain/names';
import { formatDecimalInput, parseNumberField } from '../../domain/numbers';

const RATE_DECIMALS = 4;

export function buildFarmFormValues(
  { name, currency, defaultCostPerM3, timeZone, seasonStartMonth },
  decimalSeparator,
) {
  const defaultCost = defaultCostPerM3 === null ? null : toMajorUnits(defaultCostPerM3, currency);
  return {
    name,
    currency,
    timeZone,
    seasonStartMonth,
    defaultCostPerM3: formatDecimalInput(defaultCost, decimalSeparator),
  };
}

export function parseFarmFormValues(values, decimalSeparator) {
  const convertRate = (rate) => toMinorUnits(rate, values.currency, RATE_DECIMALS);
  return {
    ...values,
    name: normalizeName(values.name),
    defaultCostPerM3: parseNumberField(values.defaultCostPerM3, decimalSeparator, convertRate),
  };
}
