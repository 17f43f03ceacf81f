// The questions that Save asks. `context.event` is the stored event, whose values were confirmed when it was saved.
import { isVolumeImplausible } from '../../../domain/meters';
import { validateDuration } from '../../../domain/validation/event';
import { isInFuture } from '../../../domain/validation/instant';
import { findPump } from './pumpDefaults';

function hasNewValue(event, storedEvent, fields) {
  return fields.some((field) => event[field] !== storedEvent?.[field]);
}

/** A new event that has started and not ended yet can be saved as a run. */
export function canBecomeRun({ start, end, durationH }, { event: storedEvent, run, now }) {
  return !storedEvent && !run && !validateDuration(durationH) && !isInFuture(start, now) && isInFuture(end, now);
}

export function needsRolloverConfirmation(event, { event: storedEvent }) {
  const isRollover = event.endMeterReading !== null && event.endMeterReading < event.startMeterReading;
  return isRollover && hasNewValue(event, storedEvent, ['startMeterReading', 'endMeterReading']);
}

export function getFlowRateM3h(event, { pumps }) {
  return event.flowRateM3h ?? findPump(pumps, event.pumpId).flowRateM3h;
}

export function needsVolumeConfirmation(event, context) {
  const isImplausible = isVolumeImplausible({ ...event, flowRateM3h: getFlowRateM3h(event, context) });
  return isImplausible && hasNewValue(event, context.event, ['volumeM3', 'durationH', 'flowRateM3h']);
}
