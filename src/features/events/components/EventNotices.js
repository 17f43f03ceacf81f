import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { MAX_DURATION_H } from '../../../domain/limits';
import { validateDuration } from '../../../domain/validation/event';
import { AllocationWarning } from '../../waterSources/components/AllocationWarning';
import { haveRatesChanged } from '../form/eventRates';
import { isRunOverdue } from '../form/eventTimes';
import { canBecomeRun, needsRolloverConfirmation } from '../form/saveConfirmations';
import { PumpOverlapWarning } from './PumpOverlapWarning';

/** The warnings and offers that do not prevent saving. */
export function EventNotices({ form, event, pump, context }) {
  const { t } = useTranslation('events');
  const { usesCurrentRates } = form.values;
  const hasPumpAndTimes = pump !== null && !validateDuration(event.durationH);
  const hasVolume = Number.isFinite(event.volumeM3) && !needsRolloverConfirmation(event, context);

  return (
    <>
      {context.run && event.end === null && isRunOverdue(context.run, context.now) && (
        <Notice message={t('run.overdue', { maxDurationH: MAX_DURATION_H })} />
      )}
      {canBecomeRun(event, context) && <Notice tone="water" icon="timer-outline" message={t('futureEnd.notice')} />}
      {hasPumpAndTimes && <PumpOverlapWarning recordId={event.id} pump={pump} start={event.start} end={event.end} />}
      {hasPumpAndTimes && hasVolume && <AllocationWarning event={event} />}
      {haveRatesChanged(pump, context) && (
        <Notice
          tone="water"
          message={t(usesCurrentRates ? 'rates.current' : 'rates.stored')}
          action={{
            label: t(usesCurrentRates ? 'rates.useStored' : 'rates.useCurrent'),
            onPress: () => form.setFieldValue('usesCurrentRates', !usesCurrentRates),
          }}
        />
      )}
    </>
  );
}
