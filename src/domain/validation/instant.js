import { FUTURE_TOLERANCE_MS } from '../limits';

export function isInFuture(instant, now) {
  return Date.parse(instant) - new Date(now).getTime() > FUTURE_TOLERANCE_MS;
}

export function validateInstant(instant) {
  return Number.isNaN(Date.parse(instant)) ? { code: 'invalidTime' } : null;
}
