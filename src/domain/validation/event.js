import { calculateDurationH } from '../duration';
import { MAX_DURATION_H } from '../limits';
import { collectErrors } from './collectErrors';
import { isInFuture, validateInstant } from './instant';
import { validateOptionalAmount, validateOptionalQuantity, validateQuantity } from './quantity';
import { validateNotes, validateOptionalName } from './text';

export function validateDuration(durationH) {
  if (!(durationH > 0)) {
    return { code: 'durationNotPositive' };
  }
  return durationH > MAX_DURATION_H ? { code: 'durationTooLong', maxDurationH: MAX_DURATION_H } : null;
}

function validateEnd({ start, end, deleted }, now) {
  const elapsedH = calculateDurationH(start, end);
  if (elapsedH <= 0) {
    return { code: 'endNotAfterStart' };
  }
  if (elapsedH > MAX_DURATION_H) {
    return validateDuration(elapsedH);
  }
  return !deleted && isInFuture(end, now) ? { code: 'endInFuture' } : validateInstant(end);
}

function validateVolume({ volumeM3, volumeSource }) {
  return volumeSource === 'meter' && volumeM3 === 0 ? { code: 'volumeNotPositive' } : validateQuantity(volumeM3);
}

export function validateEvent(event, { now }) {
  return collectErrors({
    zoneId: !event.zoneId && { code: 'zoneRequired' },
    pumpId: !event.pumpId && { code: 'pumpRequired' },
    start: validateInstant(event.start),
    end: validateEnd(event, now),
    durationH: validateDuration(event.durationH),
    volumeM3: validateVolume(event),
    startMeterReading: validateOptionalQuantity(event.startMeterReading),
    endMeterReading: validateOptionalQuantity(event.endMeterReading),
    cost: validateOptionalAmount(event.cost),
    crop: validateOptionalName(event.crop),
    notes: validateNotes(event.notes),
    recordedBy: validateOptionalName(event.recordedBy),
  });
}
