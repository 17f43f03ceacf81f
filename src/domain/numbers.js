import Big from 'big.js';

// These patterns match text in which "." is the locale's decimal separator and "," is the other mark.
const THOUSANDS_GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const LAKH_GROUPED = /^[1-9]\d?(,\d{2})+,\d{3}(\.\d*)?$/;
const SPACE_GROUPED = /^\d{1,3}(\s\d{3})+([.,]\d*)?$/;
const UNGROUPED = /^(\d+([.,]\d*)?|[.,]\d+)$/;

const SIGNIFICANT_DIGITS = 14;

function normalizeMarks(text, decimalSeparator) {
  if (decimalSeparator === ',') {
    return text.replace(/[.,]/g, (mark) => (mark === ',' ? '.' : ','));
  }
  return text.replace(decimalSeparator, '.');
}

function parseNormalizedText(text) {
  if (THOUSANDS_GROUPED.test(text) || LAKH_GROUPED.test(text)) {
    return Number(text.replace(/,/g, ''));
  }
  if (UNGROUPED.test(text) || SPACE_GROUPED.test(text)) {
    return Number(text.replace(/\s/g, '').replace(',', '.'));
  }
  return NaN;
}

/**
 * Returns the unsigned number that the whole of `text` spells, or `null`. `decimalSeparator` always separates decimals.
 * The other mark groups digits where they form valid groups, and otherwise separates decimals too.
 */
export function parseDecimal(text, decimalSeparator) {
  const value = parseNormalizedText(normalizeMarks(text.trim(), decimalSeparator));
  return Number.isFinite(value) ? value : null;
}

/**
 * Reads a numeric field for a validator: `null` when it is blank, NaN when it is not a number, and otherwise
 * `convertValue(number)`.
 */
export function parseNumberField(text, decimalSeparator, convertValue = (value) => value) {
  if (text.trim() === '') {
    return null;
  }
  const value = parseDecimal(text, decimalSeparator);
  return value === null ? NaN : convertValue(value);
}

/** Returns text for a numeric field, which parseDecimal reads back as exactly `value`. `null` gives an empty string. */
export function formatDecimalInput(value, decimalSeparator) {
  return value === null ? '' : Big(value).toFixed().replace('.', decimalSeparator);
}

/** Rounds half up in decimal arithmetic: 1.005 becomes 1.01. `value` is a number or a Big. */
export function roundTo(value, decimals) {
  return Big(value).round(decimals, Big.roundHalfUp).toNumber();
}

/** Drops the binary error of a sum or quotient, so that it rounds as it does on paper: 0.35 / 10 becomes 0.035. */
export function removeFloatError(value) {
  return Number(value.toPrecision(SIGNIFICANT_DIGITS));
}

/** Returns the quotient, or `null` when `dividend` is `null` or `divisor` is not positive. */
export function divideOrNull(dividend, divisor) {
  return dividend !== null && divisor > 0 ? removeFloatError(dividend / divisor) : null;
}
