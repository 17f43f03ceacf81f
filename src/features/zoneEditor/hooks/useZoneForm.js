import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { applyEdits } from '../../../domain/applyEdits';
import { translateErrors } from '../../../i18n/translateErrors';
import { createShape, hasSameRings } from '../shapeEdits';
import { selectCommittedShape } from '../slice/selectors';
import { buildShapeFields, createFormValues, parseFormValues, validateFormValues } from '../zoneForm';
import { useDraftPersistence } from './useDraftPersistence';
import { useSaveZone } from './useSaveZone';

/**
 * Returns the Formik `form` of a zone's details. Submitting it saves them with the edited shape under `recordId`, and
 * closes the editor. `zoneId` identifies the draft, and is null for a new zone.
 */
export function useZoneForm({ zoneId, recordId, storedZone, otherZones, draft }) {
  const { t } = useTranslation('zoneEditor');
  const navigation = useNavigation();
  const shape = useSelector(selectCommittedShape);
  const [initial] = useState(
    () => draft?.initial ?? { shape: createShape(storedZone), values: createFormValues(storedZone) },
  );
  const hasShapeChanged = !hasSameRings(shape, initial.shape);

  const form = useFormik({
    initialValues: draft?.values ?? initial.values,
    validateOnMount: true,
    validate: (values) =>
      translateErrors(validateFormValues(values, storedZone?.status === 'archived' ? [] : otherZones), t),
    onSubmit(values) {
      const record = applyEdits(storedZone, parseFormValues(values), parseFormValues(initial.values));
      // The boundary, the holes and the area depend on each other, so they are saved or left out together.
      const shapeFields = storedZone && !hasShapeChanged ? {} : buildShapeFields(shape);
      return saveRecord({ ...record, ...shapeFields, id: recordId });
    },
  });

  const hasChanges = hasShapeChanged || JSON.stringify(form.values) !== JSON.stringify(initial.values);
  const disableGuard = useDraftPersistence({ zoneId, shape, values: form.values, initial, hasChanges });

  const { saveRecord, isSaving } = useSaveZone({
    zoneId,
    storedZone,
    onSaved(zone) {
      disableGuard();
      if (zone.id === recordId) {
        navigation.goBack();
      } else {
        // The Zone Detail under the editor shows the zone that has just been archived.
        navigation.popTo('Tabs', { screen: 'ZonesTab', params: { screen: 'ZonesMap', pop: true } });
      }
    },
  });

  return { form, isSaving: form.isSubmitting || isSaving };
}
