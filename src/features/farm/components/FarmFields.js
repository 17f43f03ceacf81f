import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Field } from '../../../components/common/Field';
import { FormTextField } from '../../../components/common/FormTextField';
import { SelectField } from '../../../components/common/SelectField';
import { useAdapters } from '../../../hooks/useAdapters';
import { createNumberFormatters } from '../../../i18n/numberFormatters';
import { parseFarmFormValues } from '../farmFormValues';
import { getCurrencyOptions, getMonthOptions, getTimeZoneOptions } from '../farmOptions';

const M3_PER_MEGALITER = 1000;

// Water is usually priced per ML, so showing that price reveals a cost typed in the wrong unit.
function getDefaultCostHint(values, locale, t) {
  const { currency, defaultCostPerM3 } = parseFarmFormValues(values, locale.decimalSeparator);
  const costPerMegaliter = defaultCostPerM3 * M3_PER_MEGALITER;
  if (defaultCostPerM3 === null || !Number.isFinite(costPerMegaliter)) {
    return t('fields.defaultCostHint');
  }
  const amount = createNumberFormatters({ locale, currency }).formatMoney(costPerMegaliter);
  return t('fields.defaultCostPerMegaliter', { amount });
}

export function FarmFields({ form }) {
  const { t, i18n } = useTranslation('farm');
  const { localization } = useAdapters();

  function getSelectProps(name) {
    return { value: form.values[name], error: form.errors[name], onChange: (value) => form.setFieldValue(name, value) };
  }

  return (
    <>
      <FormTextField form={form} name="name" label={t('fields.name')} autoCapitalize="words" />
      <SelectField
        label={t('fields.currency')}
        options={getCurrencyOptions(form.values.currency)}
        {...getSelectProps('currency')}
      />
      <FormTextField
        isOptional
        form={form}
        name="defaultCostPerM3"
        label={t('fields.defaultCost')}
        unit={`${form.values.currency}/m³`}
        hint={getDefaultCostHint(form.values, localization.getLocale(), t)}
        inputMode="decimal"
      />
      <SelectField
        label={t('fields.seasonStart')}
        options={getMonthOptions(i18n.resolvedLanguage)}
        {...getSelectProps('seasonStartMonth')}
      />
      <SelectField
        label={t('fields.timeZone')}
        options={getTimeZoneOptions([form.values.timeZone, form.initialValues.timeZone])}
        {...getSelectProps('timeZone')}
      />
      <Field label={t('fields.units')}>
        <AppText color="textMuted">{t('fields.metric')}</AppText>
      </Field>
    </>
  );
}
