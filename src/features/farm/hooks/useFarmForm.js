import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFarmDefaults } from '../../../domain/farmDefaults';
import { validateFarm } from '../../../domain/validation/farm';
import { useAdapters } from '../../../hooks/useAdapters';
import { translateErrors } from '../../../i18n/translateErrors';
import { buildFarmFormValues, parseFarmFormValues } from '../farmFormValues';

/** A Formik form for `farm`, or for a new farm when it is `null`. It calls `submit(farmFields, formikHelpers)`. */
export function useFarmForm(farm, submit) {
  const { t } = useTranslation('farm');
  const { localization } = useAdapters();
  const [locale] = useState(localization.getLocale);
  const parseValues = (values) => parseFarmFormValues(values, locale.decimalSeparator);
  const storedValues = buildFarmFormValues(farm ?? getFarmDefaults(locale), locale.decimalSeparator);
  const [initialValues] = useState(storedValues);

  // Another device can change the farm while the form is open.
  function applyEdits(values) {
    const edits = Object.entries(values).filter(([name, value]) => value !== initialValues[name]);
    return { ...storedValues, ...Object.fromEntries(edits) };
  }

  return useFormik({
    initialValues,
    validate: (values) => translateErrors(validateFarm(parseValues(values)), t),
    onSubmit: (values, helpers) => submit(parseValues(applyEdits(values)), helpers),
  });
}
