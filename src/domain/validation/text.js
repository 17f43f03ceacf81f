import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../limits';
import { getNameKey, normalizeName } from '../names';

// The server counts code points, not UTF-16 code units.
function validateLength(text, maxLength) {
  return [...text].length > maxLength ? { code: 'tooLong', maxLength } : null;
}

export function validateOptionalName(name) {
  return validateLength(normalizeName(name ?? ''), MAX_NAME_LENGTH);
}

export function validateRequiredName(name) {
  return normalizeName(name ?? '') === '' ? { code: 'nameRequired' } : validateOptionalName(name);
}

/** Also refuses a name whose key is in the set `takenNameKeys`. */
export function validateUniqueName(name, takenNameKeys) {
  return validateRequiredName(name) ?? (takenNameKeys.has(getNameKey(name)) ? { code: 'nameTaken' } : null);
}

export function validateNotes(notes) {
  return validateLength(notes ?? '', MAX_NOTES_LENGTH);
}
