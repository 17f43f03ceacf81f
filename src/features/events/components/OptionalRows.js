import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/common/FormTextField';
import { useFormatters } from '../../../hooks/useFormatters';
import { CropField } from '../../zones/components/CropField';
import { getSubmitError } from '../form/getSubmitError';
import { MeterFields } from './MeterFields';
import { OptionalRow } from './OptionalRow';
import { RecordedByField } from './RecordedByField';

export function OptionalRows({ form, event, pump, context, onExpand }) {
  const { t } = useTranslation('events');
  const { currencySymbol, formatMoney, formatVolume } = useFormatters();

  const getRowProps = (...names) => ({ onExpand, hasError: names.some((name) => getSubmitError(form, name)) });

  function getMeterSummary() {
    if (event.volumeSource !== 'meter') {
      return event.photoId && t('meter.photoOnly');
    }
    return Number.isFinite(event.volumeM3) ? formatVolume(event.volumeM3) : t('editor.incomplete');
  }

  function getCostSummary() {
    if (event.costSource !== 'manual') {
      return t(`cost.sources.${event.costSource}`);
    }
    return Number.isFinite(event.cost) ? formatMoney(event.cost) : t('editor.incomplete');
  }

  return (
    <>
      <OptionalRow
        icon="counter"
        label={t('meter.label')}
        summary={getMeterSummary()}
        isInitiallyExpanded={context.run !== null && context.run.startMeterReading !== null}
        {...getRowProps('volumeM3', 'startMeterReading', 'endMeterReading')}
      >
        <MeterFields form={form} event={event} pump={pump} context={context} />
      </OptionalRow>
      <OptionalRow icon="cash" label={t('cost.label')} summary={getCostSummary()} {...getRowProps('cost')}>
        <FormTextField
          form={form}
          name="cost"
          label={t('cost.field')}
          hint={t('cost.hint')}
          unit={currencySymbol}
          inputMode="decimal"
        />
      </OptionalRow>
      <OptionalRow icon="sprout" label={t('crop.label')} summary={event.crop} {...getRowProps('crop')}>
        <CropField form={form} label={t('crop.field')} isOptional={false} />
      </OptionalRow>
      <OptionalRow
        icon="note-text-outline"
        label={t('notes.label')}
        summary={event.notes || (event.recordedBy && t('notes.byline', { name: event.recordedBy }))}
        {...getRowProps('notes', 'recordedBy')}
      >
        <FormTextField form={form} name="notes" label={t('notes.field')} multiline />
        <RecordedByField form={form} />
      </OptionalRow>
    </>
  );
}
