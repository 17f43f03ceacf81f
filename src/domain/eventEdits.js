import { listChangedFields, VERSION_FIELDS } from './eventHistory';

const INDEPENDENT_FIELDS = ['crop', 'recordedBy', 'notes', 'photoId'];
const CALCULATION_FIELDS = VERSION_FIELDS.filter((field) => !INDEPENDENT_FIELDS.includes(field));

/**
 * Returns `storedEvent`, undeleted, with the fields of `editedEvent` that differ from `initialEvent`. Zone, pump, times,
 * rates, volume and cost depend on each other, so an edit to one of them takes them all from `editedEvent`.
 */
export function applyEventEdits(storedEvent, editedEvent, initialEvent) {
  const editedFields = listChangedFields(initialEvent, editedEvent);
  const isCalculationEdited = editedFields.some((field) => CALCULATION_FIELDS.includes(field));
  const fields = isCalculationEdited ? [...CALCULATION_FIELDS, ...editedFields] : editedFields;
  return { ...storedEvent, ...Object.fromEntries(fields.map((field) => [field, editedEvent[field]])), deleted: false };
}
