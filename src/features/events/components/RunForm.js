import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/common/ActionButton';
import { DateTimeField } from '../../../components/common/DateTimeField';
import { FormPage } from '../../../components/common/FormPage';
import { FormTextField } from '../../../components/common/FormTextField';
import { addHours, truncateToMinute } from '../../../domain/duration';
import { MAX_DURATION_H } from '../../../domain/limits';
import { useFormatters } from '../../../hooks/useFormatters';
import { applyPumpDefaults, findPump } from '../form/pumpDefaults';
import { buildRunValues, parseRunValues, validateRunValues } from '../form/runForm';
import { useRecordingForm } from '../hooks/useRecordingForm';
import { useRunActions } from '../hooks/useRunActions';
import { LastReadingHint } from './LastReadingHint';
import { PumpField } from './PumpField';
import { PumpOverlapWarning } from './PumpOverlapWarning';
import { RecordedByField } from './RecordedByField';
import { ZoneField } from './ZoneField';

export function RunForm({ title, context }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { formatMeterUnit } = useFormatters();
  const { startRun } = useRunActions();
  const { zone, pumps } = context;
  const { form } = useRecordingForm({
    context,
    buildValues: buildRunValues,
    validateValues: validateRunValues,
    saveValues: (values) => startRun({ run: parseRunValues(values, context), zone }),
  });

  const run = parseRunValues(form.values, context);
  const pump = findPump(pumps, run.pumpId);

  return (
    <FormPage
      title={title}
      onClose={navigation.goBack}
      footer={<ActionButton icon="timer-outline" label={t('startRun.action')} onPress={() => form.handleSubmit()} />}
    >
      <ZoneField zone={zone} onChange={context.selectZone} />
      <PumpField form={form} pumpId={run.pumpId} pumps={pumps} zoneId={zone.id} />
      <DateTimeField
        label={t('times.start')}
        hint={t('startRun.hint')}
        error={form.errors.start}
        value={run.start}
        onChange={(instant) => form.setFieldValue('start', truncateToMinute(instant))}
      />
      {pump && (
        <PumpOverlapWarning recordId={run.id} pump={pump} start={run.start} end={addHours(run.start, MAX_DURATION_H)} />
      )}
      <FormTextField
        form={form}
        name="startMeterReading"
        value={applyPumpDefaults(form.values, context).startMeterReading}
        label={t('meter.label')}
        unit={pump && formatMeterUnit(pump.meterFactorM3)}
        inputMode="decimal"
        isOptional
      />
      {form.values.startMeterReading === null && <LastReadingHint pump={pump} />}
      <RecordedByField form={form} />
    </FormPage>
  );
}
