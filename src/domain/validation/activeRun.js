import { collectErrors } from './collectErrors';
import { isInFuture, validateInstant } from './instant';
import { validateOptionalQuantity } from './quantity';
import { validateOptionalName } from './text';

function validateStart({ start, deleted }, now) {
  return !deleted && isInFuture(start, now) ? { code: 'startInFuture' } : validateInstant(start);
}

export function validateActiveRun(run, { now }) {
  return collectErrors({
    zoneId: !run.zoneId && { code: 'zoneRequired' },
    pumpId: !run.pumpId && { code: 'pumpRequired' },
    start: validateStart(run, now),
    startMeterReading: validateOptionalQuantity(run.startMeterReading),
    recordedBy: validateOptionalName(run.recordedBy),
  });
}
