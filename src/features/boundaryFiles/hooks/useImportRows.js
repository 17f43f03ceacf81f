import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findCropAttribute, findNameAttribute, listAttributes } from '../../../domain/boundaryFiles/attributes';
import { buildImportRows } from '../../../domain/boundaryFiles/importRows';
import { toggleValue } from '../../../domain/toggleValue';

const collectIds = (candidates) => new Set(candidates.map((candidate) => candidate.id));

function buildInitialChoices(candidates, attributes) {
  const attributeNames = attributes.map(({ attribute }) => attribute);
  return {
    selectedIds: collectIds(candidates.filter((candidate) => candidate.existingZoneName === null)),
    editedNames: {},
    nameAttribute: findNameAttribute(attributeNames),
    cropAttribute: findCropAttribute(attributeNames),
  };
}

/** Holds the user's choices in the preview, and returns the rows that result from them. */
export function useImportRows(candidates, zones) {
  const { t } = useTranslation('boundaryFiles');
  const attributes = useMemo(() => listAttributes(candidates), [candidates]);
  const [initialChoices] = useState(() => buildInitialChoices(candidates, attributes));
  const [choices, setChoices] = useState(initialChoices);

  const rows = useMemo(
    () => buildImportRows({ candidates, zones, choices, getDefaultName: (number) => t('defaultName', { number }) }),
    [candidates, zones, choices, t],
  );

  const updateChoice = (key, getValue) => setChoices((current) => ({ ...current, [key]: getValue(current[key]) }));

  return {
    rows,
    attributes,
    nameAttribute: choices.nameAttribute,
    cropAttribute: choices.cropAttribute,
    hasChanges: choices !== initialChoices,
    setNameAttribute: (attribute) => updateChoice('nameAttribute', () => attribute),
    setCropAttribute: (attribute) => updateChoice('cropAttribute', () => attribute),
    toggleRow: (id) => updateChoice('selectedIds', (ids) => new Set(toggleValue([...ids], id))),
    setAllSelected: (isSelected) => updateChoice('selectedIds', () => collectIds(isSelected ? candidates : [])),
    renameRow: (id, name) => updateChoice('editedNames', (names) => ({ ...names, [id]: name })),
  };
}
