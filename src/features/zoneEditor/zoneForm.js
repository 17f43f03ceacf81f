import { calculateAreaHa } from '../../domain/geometry/area';
import { removeDuplicateVertices } from '../../domain/geometry/ring';
import { getNameKey, normalizeName } from '../../domain/names';
import { validateZoneDetails } from '../../domain/validation/zone';

/** `newFieldLabels` is text that the user has typed but not yet added to `fieldLabels`. */
export function createFormValues({ name = '', crop, fieldLabels = [], notes = '' } = {}) {
  return { name, crop: crop ?? '', fieldLabels, newFieldLabels: '', notes };
}

/** Appends the comma-separated `newFieldLabels` to `fieldLabels`, without duplicates. */
export function mergeFieldLabels({ fieldLabels, newFieldLabels }) {
  const labels = [...fieldLabels, ...newFieldLabels.split(',').map(normalizeName).filter(Boolean)];
  const keys = labels.map(getNameKey);
  return labels.filter((_, index) => keys.indexOf(keys[index]) === index);
}

export function parseFormValues(values) {
  return {
    name: normalizeName(values.name),
    crop: normalizeName(values.crop) || null,
    fieldLabels: mergeFieldLabels(values),
    notes: values.notes.trim(),
  };
}

/** The name must differ by key from that of each of `otherZones`. */
export function validateFormValues(values, otherZones) {
  const errors = validateZoneDetails(parseFormValues(values));
  const nameKey = getNameKey(values.name);
  const duplicate = otherZones.find((zone) => getNameKey(zone.name) === nameKey);
  return duplicate ? { ...errors, name: { code: 'nameTaken', name: duplicate.name } } : errors;
}

/** Returns the fields of a zone record that come from the editor's shape. */
export function buildShapeFields(shape) {
  const boundary = removeDuplicateVertices(shape.boundary);
  const holes = shape.holes.map(removeDuplicateVertices);
  return { boundary, holes, areaHa: calculateAreaHa(boundary, holes) };
}
