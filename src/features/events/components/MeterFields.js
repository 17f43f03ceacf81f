import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { Field } from '../../../components/common/Field';
import { FormTextField } from '../../../components/common/FormTextField';
import { Notice } from '../../../components/common/Notice';
import { useFormatters } from '../../../hooks/useFormatters';
import { PhotoField } from '../../photos/components/PhotoField';
import { getMeterMode, METER_MODES } from '../form/eventMeter';
import { resolveRates } from '../form/eventRates';
import { applyPumpDefaults } from '../form/pumpDefaults';
import { needsRolloverConfirmation } from '../form/saveConfirmations';
import { FieldPair } from './FieldPair';
import { LastReadingHint } from './LastReadingHint';

export function MeterFields({ form, event, pump, context }) {
  const { t } = useTranslation('events');
  const { formatMeterUnit } = useFormatters();
  const values = applyPumpDefaults(form.values, context);
  const meterMode = getMeterMode(values);
  const readingUnit = formatMeterUnit(resolveRates(values, pump, context).meterFactorM3);

  function getFieldProps(name) {
    // Typing fixes the mode, so that another pump's default mode cannot hide what was typed.
    const onChangeText = (text) => form.setValues({ ...form.values, meterMode, [name]: text });
    return { form, name, value: values[name], inputMode: 'decimal', onChangeText };
  }

  return (
    <>
      <ChipRow role="radiogroup" aria-label={t('meter.modeLabel')}>
        {METER_MODES.map((mode) => (
          <Chip
            key={mode}
            role="radio"
            label={t(`meter.modes.${mode}`)}
            isSelected={mode === meterMode}
            onPress={() => form.setFieldValue('meterMode', mode)}
          />
        ))}
      </ChipRow>
      {meterMode === 'volume' ? (
        <FormTextField label={t('meter.volume')} unit="m³" {...getFieldProps('volumeM3')} />
      ) : (
        <>
          <Field hint={t('meter.unit', { unit: readingUnit })}>
            <FieldPair>
              <FormTextField label={t('meter.startReading')} {...getFieldProps('startMeterReading')} />
              <FormTextField label={t('meter.endReading')} {...getFieldProps('endMeterReading')} />
            </FieldPair>
          </Field>
          {form.touched.endMeterReading && needsRolloverConfirmation(event, context) && (
            <Notice message={t('meter.endBelowStart')} />
          )}
          {form.values.startMeterReading === null && <LastReadingHint pump={pump} />}
        </>
      )}
      <PhotoField photoId={values.photoId} onChange={(photoId) => form.setFieldValue('photoId', photoId)} />
    </>
  );
}
