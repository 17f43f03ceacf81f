/** Accepts a number from 0 up to the largest that the server stores. */
export function validateQuantity(value) {
  if (!Number.isFinite(value) || value < 0) {
    return { code: 'invalidNumber' };
  }
  return value > Number.MAX_SAFE_INTEGER ? { code: 'numberTooLarge' } : null;
}

export function validateOptionalQuantity(value = null) {
  return value === null ? null : validateQuantity(value);
}

/** Accepts `null` or a whole number of minor units. */
export function validateOptionalAmount(amount = null) {
  return amount === null || Number.isInteger(amount) ? validateOptionalQuantity(amount) : { code: 'invalidNumber' };
}
