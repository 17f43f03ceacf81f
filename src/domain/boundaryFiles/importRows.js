import { findFreeName, getNameKey } from '../names';
import { getAttributeText, readCrop } from './attributes';
import { suggestNames } from './suggestNames';

const isActive = (zone) => zone.status === 'active';

/** Counts the default names from 1 that are in `takenKeys`, so that a second import continues the numbering. */
function countTakenDefaultNames(takenKeys, getDefaultName) {
  let count = 0;
  while (takenKeys.has(getNameKey(getDefaultName(count + 1)))) {
    count += 1;
  }
  return count;
}

/**
 * Applies the user's choices to the candidates. Each row has `name`, `crop`, `isSelected` and `suggestionReason`
 * besides its candidate's fields. Only selected, active rows need a unique name, so unticking one frees its name.
 */
export function buildImportRows({ candidates, zones, choices, getDefaultName }) {
  const { selectedIds, editedNames, nameAttribute, cropAttribute } = choices;
  const zoneNameKeys = new Set(zones.filter(isActive).map((zone) => getNameKey(zone.name)));
  const numberOffset = countTakenDefaultNames(zoneNameKeys, getDefaultName);

  function buildNameRequest({ id, name, properties }) {
    if (editedNames[id]) {
      return { id, name: editedNames[id], source: 'user' };
    }
    // The layers of one archive can hold their names in different attributes.
    const nameInFile = nameAttribute !== null && (getAttributeText(properties, nameAttribute) || name);
    return nameInFile
      ? { id, name: nameInFile, source: 'file' }
      : { id, name: getDefaultName(numberOffset + id), source: 'default' };
  }

  const uniqueNames = suggestNames(
    candidates.filter((candidate) => selectedIds.has(candidate.id) && isActive(candidate)).map(buildNameRequest),
    zoneNameKeys,
  );
  return candidates.map((candidate) => ({
    ...candidate,
    name: uniqueNames.get(candidate.id)?.name ?? findFreeName(buildNameRequest(candidate).name, new Set()),
    suggestionReason: uniqueNames.get(candidate.id)?.suggestionReason ?? null,
    crop: readCrop(candidate.properties, cropAttribute),
    isSelected: selectedIds.has(candidate.id),
  }));
}

/** Returns the name keys that `row` cannot be renamed to. */
export function listTakenNameKeys(row, rows, zones) {
  const otherRows = rows.filter((otherRow) => otherRow.isSelected && otherRow.id !== row.id);
  return new Set([...zones, ...otherRows].filter(isActive).map(({ name }) => getNameKey(name)));
}

export function buildZoneFromRow({ name, boundary, holes, areaHa, crop, fieldLabels, notes, status }) {
  return { name, boundary, holes, areaHa, crop, fieldLabels, notes, status };
}
