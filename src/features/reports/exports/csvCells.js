import { createFixedCell } from '../../../domain/csv/serializeCsv';
import { getCurrencyExponent, toMajorUnits } from '../../../domain/money';
import { COLUMNS } from '../columns';

/** Returns the CSV cell of a figure: an amount in major units, a volume in full, anything else to fixed decimals. */
export function createFigureCell(value, column, currency) {
  const { isMoney, isVolume, decimals, csvDecimals = decimals } = COLUMNS[column];
  if (value === null || isVolume) {
    return value;
  }
  return isMoney
    ? createFixedCell(toMajorUnits(value, currency), getCurrencyExponent(currency))
    : createFixedCell(value, csvDecimals);
}
