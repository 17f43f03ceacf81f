import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { applyEdits } from '../../../domain/applyEdits';
import { getNameKey } from '../../../domain/names';
import { collectErrors } from '../../../domain/validation/collectErrors';
import { validatePump } from '../../../domain/validation/pump';
import { validateUniqueName } from '../../../domain/validation/text';
import { useAdapters } from '../../../hooks/useAdapters';
import { useCloseEditor } from '../../../hooks/useCloseEditor';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useFarm } from '../../../hooks/useFarm';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToast } from '../../../hooks/useToast';
import { translateErrors } from '../../../i18n/translateErrors';
import { isConflictError } from '../../../services/database/ConflictError';
import { savePump } from '../../../services/database/pumpRepository';
import { saveAssignments } from '../../../services/database/zonePumpRepository';
import { buildPumpValues, changeFlowUnit, listChangedAssignments, NEW_PUMP, parsePumpValues } from '../pumpForm';

const FIELDS_BY_CONFLICT_CODE = { nameTaken: 'name', hasActiveRun: 'zoneIds' };

/** Holds Pump Editor's form for the pump of `pumps` with `pumpId`, or for a new pump that starts with `presetZoneId`. */
export function usePumpForm({ pumpId, presetZoneId, pumps, assignedZoneIds }) {
  const { t } = useTranslation('pumps');
  const { randomUUID } = useAdapters();
  const { showSuccess } = useToast();
  const { decimalSeparator } = useFormatters();
  const format = { currency: useFarm().currency, decimalSeparator };

  const storedPump = pumps.find(({ id }) => id === pumpId);
  // A pull may change the stored records while the form is open. Edits are relative to these copies.
  const [initialPump] = useState(() => storedPump ?? { ...NEW_PUMP, id: randomUUID() });
  const [initialZoneIds] = useState(assignedZoneIds);
  const { id } = initialPump;
  const status = storedPump?.status ?? 'active';

  function validate(values) {
    const { flowRateM3h: flowRate, ...errors } = validatePump(parsePumpValues(values, initialPump, format));
    const otherPumps = status === 'active' ? pumps.filter((pump) => pump.status === 'active' && pump.id !== id) : [];
    const name = validateUniqueName(values.name, new Set(otherPumps.map((pump) => getNameKey(pump.name))));
    return translateErrors(collectErrors({ ...errors, name, flowRate }), t);
  }

  async function writePump(transaction, values) {
    const record = applyEdits(storedPump, parsePumpValues(values, initialPump, format), initialPump);
    const pump = await savePump(transaction, { ...record, id, status });
    // A pump that another device has deleted meanwhile has lost its assignments.
    const previousZoneIds = storedPump ? initialZoneIds : [];
    await saveAssignments(transaction, listChangedAssignments(id, previousZoneIds, values.zoneIds));
    return pump;
  }

  const mutation = useDatabaseMutation(writePump, {
    isExpectedError: isConflictError,
    onError(error) {
      if (isConflictError(error)) {
        form.setFieldError(FIELDS_BY_CONFLICT_CODE[error.code], t(`errors.${error.code}`));
      }
    },
    onSuccess({ name }) {
      showSuccess(t('editor.saved', { name }));
      closeEditor();
    },
  });

  const form = useFormik({
    initialValues: { ...buildPumpValues(initialPump, format), zoneIds: presetZoneId ? [presetZoneId] : initialZoneIds },
    validate,
    onSubmit: (values) => mutation.mutate(values),
  });
  const closeEditor = useCloseEditor(form.dirty);

  return {
    form,
    storedPump,
    flowRateM3h: parsePumpValues(form.values, initialPump, format).flowRateM3h,
    isSaving: mutation.isPending || mutation.isSuccess,
    selectFlowUnit: (flowUnit) => form.setValues(changeFlowUnit(form.values, flowUnit, initialPump, format)),
    closeEditor,
  };
}
