import { MAX_FIELD_LABEL_COUNT } from '../limits';
import { collectErrors } from './collectErrors';
import { validateNotes, validateOptionalName, validateRequiredName } from './text';

function validateFieldLabels(fieldLabels = []) {
  if (fieldLabels.length > MAX_FIELD_LABEL_COUNT) {
    return { code: 'tooManyFieldLabels', maxCount: MAX_FIELD_LABEL_COUNT };
  }
  return fieldLabels.map(validateOptionalName).find(Boolean);
}

/** Validates the fields of a zone other than its shape. The repository checks that its name is unique. */
export function validateZoneDetails(zone) {
  return collectErrors({
    name: validateRequiredName(zone.name),
    crop: validateOptionalName(zone.crop),
    fieldLabels: validateFieldLabels(zone.fieldLabels),
    notes: validateNotes(zone.notes),
  });
}
