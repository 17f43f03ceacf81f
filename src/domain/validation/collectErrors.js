/** Returns the entries of `errorsByField` that hold an error. */
export function collectErrors(errorsByField) {
  return Object.fromEntries(Object.entries(errorsByField).filter(([, error]) => Boolean(error)));
}
