/** Turns a validator's `{ field: { code, ...params } }` into Formik's `{ field: message }`, using the keys `errors.<code>`. */
export function translateErrors(errors, t) {
  return Object.fromEntries(
    Object.entries(errors).map(([field, { code, ...params }]) => [field, t(`errors.${code}`, params)]),
  );
}
