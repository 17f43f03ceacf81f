import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseEditor } from '../../../hooks/useCloseEditor';
import { translateErrors } from '../../../i18n/translateErrors';

/**
 * A Formik form that guards its changes, saves once however often Save is pressed, and then closes its screen.
 * `saveValues(values, formikHelpers)` resolves to whether it saved.
 */
export function useRecordingForm({ context, buildValues, validateValues, saveValues }) {
  const { t } = useTranslation('events');
  const [initialValues] = useState(() => buildValues(context));
  const [initialZoneId] = useState(context.zone.id);
  const isSaveStarted = useRef(false);

  const form = useFormik({
    initialValues,
    validate: (values) => translateErrors(validateValues(values, context), t),
    onSubmit: submitValues,
  });
  const closeScreen = useCloseEditor(form.dirty || context.zone.id !== initialZoneId);

  // Formik validates when a value changes. Errors also depend on the assigned pumps and on the time.
  const { validateForm } = form;
  useEffect(() => {
    validateForm();
  }, [validateForm, context.pumps, context.now]);

  async function submitValues(values, formikHelpers) {
    if (isSaveStarted.current) {
      return;
    }
    isSaveStarted.current = true;
    if (await saveValues(values, formikHelpers)) {
      closeScreen();
    } else {
      isSaveStarted.current = false;
    }
  }

  return { form, closeScreen };
}
