import { useTranslation } from 'react-i18next';
import { calculatePumpedVolumeM3 } from '../../../domain/eventTotals';
import { formatDecimalInput } from '../../../domain/numbers';
import { useDialog } from '../../../hooks/useDialog';
import { useFormatters } from '../../../hooks/useFormatters';
import { buildRunDraft, parseEventValues } from '../form/eventForm';
import { convertEventToRun } from '../form/runForm';
import {
  canBecomeRun,
  getFlowRateM3h,
  needsRolloverConfirmation,
  needsVolumeConfirmation,
} from '../form/saveConfirmations';
import { useEventActions } from './useEventActions';
import { useRunActions } from './useRunActions';

/** Returns a function that asks what Save must ask about valid values, saves them, and resolves to whether it did. */
export function useEventSubmit(context) {
  const { t } = useTranslation('events');
  const { chooseOption, confirmAction } = useDialog();
  const { formatDayAndTime, formatDuration, formatVolume } = useFormatters();
  const { saveEvent } = useEventActions(context);
  const { startRun } = useRunActions();

  function confirmRun({ start }, draft) {
    const message = t('futureEnd.message', { start: formatDayAndTime(start) });
    return confirmAction({
      title: t('futureEnd.title'),
      message: draft ? `${message}\n\n${t('futureEnd.draftMessage')}` : message,
      confirmLabel: t('futureEnd.confirm'),
      cancelLabel: t('futureEnd.cancel'),
    });
  }

  async function confirmRollover(event, { setFieldValue }) {
    const choice = await chooseOption({
      title: t('rollover.title'),
      message: t('rollover.message', {
        startReading: formatDecimalInput(event.startMeterReading, context.decimalSeparator),
        endReading: formatDecimalInput(event.endMeterReading, context.decimalSeparator),
      }),
      options: [
        { value: 'rollover', icon: 'restart', label: t('rollover.confirm', { volume: formatVolume(event.volumeM3) }) },
        { value: 'volume', icon: 'water-outline', label: t('rollover.typeVolume') },
        { value: 'readings', icon: 'pencil-outline', label: t('rollover.correct') },
      ],
    });
    if (choice === 'volume') {
      await setFieldValue('meterMode', 'volume');
    }
    return choice === 'rollover';
  }

  function confirmVolume(event) {
    const calculatedVolumeM3 = calculatePumpedVolumeM3({ ...event, flowRateM3h: getFlowRateM3h(event, context) });
    const params = {
      volume: formatVolume(event.volumeM3),
      calculatedVolume: formatVolume(calculatedVolumeM3),
      duration: formatDuration(event.durationH),
    };
    const hasReadings = event.endMeterReading !== null;
    return confirmAction({
      title: t('implausibleVolume.title', params),
      message: t(hasReadings ? 'implausibleVolume.readingsMessage' : 'implausibleVolume.message', params),
      confirmLabel: t('implausibleVolume.confirm', params),
      cancelLabel: t('implausibleVolume.cancel'),
    });
  }

  return async function submitEvent(values, formikHelpers) {
    const event = parseEventValues(values, context);
    if (canBecomeRun(event, context)) {
      const draft = buildRunDraft(values, context);
      return (await confirmRun(event, draft)) && startRun({ run: convertEventToRun(event), zone: context.zone, draft });
    }
    if (needsRolloverConfirmation(event, context) && !(await confirmRollover(event, formikHelpers))) {
      return false;
    }
    if (needsVolumeConfirmation(event, context) && !(await confirmVolume(event))) {
      return false;
    }
    return saveEvent(event);
  };
}
