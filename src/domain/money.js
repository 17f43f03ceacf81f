import Big from 'big.js';
import { data as currencies } from 'currency-codes';

const EXPONENTS_BY_CURRENCY = new Map(currencies.map(({ code, digits }) => [code, digits]));

export function isCurrencyCode(currency) {
  return EXPONENTS_BY_CURRENCY.has(currency);
}

/** Returns the ISO 4217 exponent: 0 for JPY, 2 for AUD, 3 for KWD. */
export function getCurrencyExponent(currency) {
  return EXPONENTS_BY_CURRENCY.get(currency);
}

/** Converts `amount` in major units to minor units, rounded half up to `decimals` places. */
export function toMinorUnits(amount, currency, decimals = 0) {
  return Big(amount)
    .times(10 ** getCurrencyExponent(currency))
    .round(decimals, Big.roundHalfUp)
    .toNumber();
}

export function toMajorUnits(minorUnits, currency) {
  return Big(minorUnits)
    .times(`1e-${getCurrencyExponent(currency)}`)
    .toNumber();
}
