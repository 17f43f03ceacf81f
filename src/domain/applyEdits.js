/**
 * Returns `storedRecord` with those of a form's `fields` that differ from its `initialFields`, so that a save keeps
 * what another device has changed meanwhile. Without a `storedRecord`, it returns `fields`.
 */
export function applyEdits(storedRecord, fields, initialFields) {
  if (!storedRecord) {
    return fields;
  }
  const isEdited = ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialFields[name]);
  return { ...storedRecord, ...Object.fromEntries(Object.entries(fields).filter(isEdited)) };
}
