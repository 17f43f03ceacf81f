import { MAX_FIELD_LABEL_COUNT } from '../limits';
import { collectErrors } from './collectErrors';
import { validateShape } from './shape';
import { validateNotes, validateOptionalName, validateRequiredName } from './text';

function validateFieldLabels(fieldLabels = []) {
  if (fieldLabels.length > MAX_FIELD_LABEL_COUNT) {
    return { code: 'tooManyFieldLabels', maxCount: MAX_FIELD_LABEL_COUNT };
  }
  return fieldLabels.map(validateOptionalName).find(Boolean);
}

/** Validates the fields of a zone other than its shape. */
export function validateZoneDetails(zone) {
  return collectErrors({
    name: validateRequiredName(zone.name),
    crop: validateOptionalName(zone.crop),
    fieldLabels: validateFieldLabels(zone.fieldLabels),
    notes: validateNotes(zone.notes),
  });
}

/** Validates one record. The uniqueness of its name depends on other records, so the repository checks it. */
export function validateZone(zone) {
  return { ...validateZoneDetails(zone), ...validateShape(zone) };
}
