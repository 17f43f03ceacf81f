// Start, end and duration: any two give the third. In the form's values, `start` and `end` are `null` until they are
// set, and `isDurationTyped` says that the text in `durationH` was entered after them.
import {
  addHours,
  addMinutes,
  calculateDurationH,
  formatDurationInput,
  parseDuration,
  truncateToMinute,
} from '../../../domain/duration';
import { MAX_DURATION_H } from '../../../domain/limits';
import { validateDuration } from '../../../domain/validation/event';
import { isInFuture } from '../../../domain/validation/instant';

function buildFixedTimeValues({ start, end }, decimalSeparator) {
  const durationH = calculateDurationH(start, end);
  const text = durationH > 0 ? formatDurationInput(durationH, decimalSeparator) : '';
  return { start, end, durationH: text, isDurationTyped: false };
}

function hasFixedTimes({ start, end, isDurationTyped }) {
  return start !== null && end !== null && !isDurationTyped;
}

export function isRunOverdue(run, now) {
  return calculateDurationH(run.start, truncateToMinute(now)) > MAX_DURATION_H;
}

export function buildTimeValues({ event, run, lastEvent, isRepeat, now, decimalSeparator }) {
  if (event) {
    return buildFixedTimeValues(event, decimalSeparator);
  }
  if (run && !isRunOverdue(run, now)) {
    const currentMinute = truncateToMinute(now);
    const end = currentMinute > run.start ? currentMinute : addMinutes(run.start, 1);
    return buildFixedTimeValues({ start: run.start, end }, decimalSeparator);
  }
  const text = isRepeat && lastEvent ? formatDurationInput(lastEvent.durationH, decimalSeparator) : '';
  return { start: run?.start ?? null, end: null, durationH: text, isDurationTyped: false };
}

/** Returns `{ start, end, durationH }`, with `null` for what the values do not determine yet. */
export function resolveTimes(values, { now, decimalSeparator }) {
  const { start, end } = values;
  if (hasFixedTimes(values)) {
    return { start, end, durationH: calculateDurationH(start, end) };
  }
  const durationH = parseDuration(values.durationH, decimalSeparator);
  const endOrNow = end ?? truncateToMinute(now);
  if (validateDuration(durationH)) {
    return { start, end: start === null ? endOrNow : end, durationH };
  }
  // Lengthening an event that has just ended moves its start back, not its end into the future.
  const isStartKept = start !== null && (end === null || !isInFuture(addHours(start, durationH), now));
  return isStartKept
    ? { start, end: addHours(start, durationH), durationH }
    : { start: addHours(endOrNow, -durationH), end: endOrNow, durationH };
}

export function changeDuration(values, text) {
  return { ...values, durationH: text, isDurationTyped: true };
}

/** Sets the `field` "start" or "end". The other one stays if it has been set, and otherwise follows the duration. */
export function changeTime(values, field, instant, context) {
  const otherField = field === 'start' ? 'end' : 'start';
  // Only a wrong device clock saves an event in the future. Its duration is right, so both of its times move.
  const hasFutureSavedEnd = values.end === context.event?.end && isInFuture(values.end, context.now);
  if (values[otherField] === null || hasFutureSavedEnd) {
    return { ...values, [field]: instant, [otherField]: null };
  }
  const times = { ...resolveTimes(values, context), [field]: instant };
  return { ...values, ...buildFixedTimeValues(times, context.decimalSeparator) };
}

/** Keeps the one time error of `recordErrors` that belongs to the field that the user entered. */
export function selectTimeErrors(values, event, recordErrors) {
  if (hasFixedTimes(values) || !recordErrors.durationH) {
    return { start: null, durationH: null, end: recordErrors.end };
  }
  const parseError = { code: values.durationH.trim() === '' ? 'durationRequired' : 'invalidDuration' };
  return { start: null, end: null, durationH: event.durationH === null ? parseError : recordErrors.durationH };
}
