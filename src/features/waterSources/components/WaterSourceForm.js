import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/common/ActionButton';
import { FieldError } from '../../../components/common/Field';
import { FormPage } from '../../../components/common/FormPage';
import { FormTextField } from '../../../components/common/FormTextField';
import { applyEdits } from '../../../domain/applyEdits';
import { getSeasonStartYear } from '../../../domain/seasons';
import { useAdapters } from '../../../hooks/useAdapters';
import { useCloseEditor } from '../../../hooks/useCloseEditor';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useFarm } from '../../../hooks/useFarm';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToast } from '../../../hooks/useToast';
import { translateErrors } from '../../../i18n/translateErrors';
import { saveWaterSource } from '../../../services/database/waterSourceRepository';
import { useWaterSourceDeletion } from '../hooks/useWaterSourceDeletion';
import { buildFormValues, parseFormValues, validateFormValues } from '../waterSourceFormValues';
import { AllocationFields } from './AllocationFields';
import { PumpChecklist } from './PumpChecklist';

/** Edits the water source `waterSourceId`, or a new one when that is absent. */
export function WaterSourceForm({ waterSourceId, waterSources, pumps, title, onClose }) {
  const { t } = useTranslation('waterSources');
  const { randomUUID } = useAdapters();
  const { seasonStartMonth, timeZone } = useFarm();
  const { decimalSeparator } = useFormatters();
  const { showSuccess } = useToast();
  const waterSource = waterSources.find((source) => source.id === waterSourceId);
  const [id] = useState(() => waterSourceId ?? randomUUID());
  const [seasonStartYear] = useState(() =>
    getSeasonStartYear({ instant: new Date().toISOString(), seasonStartMonth, timeZone }),
  );
  const storedValues = buildFormValues({ waterSource, pumps, seasonStartYear, decimalSeparator });
  // A pull may change the stored records while the form is open. Edits are relative to this copy.
  const [initialValues] = useState(storedValues);

  const save = useDatabaseMutation(saveWaterSource);
  const form = useFormik({
    initialValues,
    validate: (values) => translateErrors(validateFormValues(values, decimalSeparator), t),
    onSubmit: submitValues,
  });
  const closeEditor = useCloseEditor(form.dirty);
  const confirmDeletion = useWaterSourceDeletion(closeEditor);

  function submitValues(formValues) {
    const values = waterSource ? applyEdits(storedValues, formValues, initialValues) : formValues;
    const input = { waterSource: { id, ...parseFormValues(values, decimalSeparator) }, pumpIds: values.pumpIds };
    save.mutate(input, {
      onSuccess({ name }) {
        showSuccess(t('editor.saved', { name }));
        closeEditor();
      },
    });
  }

  const footer = (
    <>
      {form.submitCount > 0 && !form.isValid && <FieldError message={t('editor.hasErrors')} />}
      <ActionButton label={t('editor.save')} isBusy={save.isPending} onPress={form.submitForm} />
    </>
  );

  return (
    <FormPage title={title} onClose={onClose} footer={footer}>
      <FormTextField form={form} name="name" label={t('editor.name')} placeholder={t('editor.namePlaceholder')} />
      <FormTextField
        form={form}
        name="licenseNumber"
        label={t('editor.licenseNumber')}
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <AllocationFields form={form} />
      <PumpChecklist
        pumps={pumps}
        otherSources={waterSources.filter((source) => source.id !== id)}
        pumpIds={form.values.pumpIds}
        onChange={(pumpIds) => form.setFieldValue('pumpIds', pumpIds)}
      />
      {waterSource && (
        <ActionButton variant="dangerLink" label={t('delete.action')} onPress={() => confirmDeletion(waterSource)} />
      )}
    </FormPage>
  );
}
