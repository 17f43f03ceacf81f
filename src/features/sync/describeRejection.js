/** Returns the distinct sentences that explain the `errors` of a 422. The server's own messages are for developers. */
export function describeRejection(errors, { t, isClockAhead }) {
  const sentences = errors
    .filter(({ code }) => code !== 'parent_missing')
    .map(({ field, code }) => {
      if (code === 'in_future' && isClockAhead) {
        return t('rejected.clockAhead');
      }
      const [fieldName] = (field ?? '').split(/\W/);
      const subject = t([`rejected.fields.${fieldName}`, 'rejected.unknownField']);
      return t([`rejected.codes.${code}`, 'rejected.codes.invalid'], { subject });
    });
  return [...new Set(sentences)];
}
