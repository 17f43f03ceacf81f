import { buildActiveRun, buildEvent } from '../../../../test/builders';
import { buildRecordingContext } from '../../../../test/buildRecordingContext';
import { buildTimeValues, changeDuration, changeTime, resolveTimes } from './eventTimes';

const toInstant = (time) => `2026-01-15T${time}:00.000Z`;
const buildTimes = (start, end, durationH) => ({ start: toInstant(start), end: toInstant(end), durationH });

/** Applies `edits` in order, each `["duration", text]`, `["start", time]` or `["end", time]`. */
function resolveEdits(contextOverrides, ...edits) {
  const context = buildRecordingContext(contextOverrides);
  let values = buildTimeValues(context);
  for (const [field, input] of edits) {
    values =
      field === 'duration' ? changeDuration(values, input) : changeTime(values, field, toInstant(input), context);
  }
  return resolveTimes(values, context);
}

describe('a new event', () => {
  test('ends at the current minute when only a duration is typed', () => {
    expect(resolveEdits({}, ['duration', '3'])).toEqual(buildTimes('09:00', '12:00', 3));
  });

  test("takes the last event's duration when it is a repeat", () => {
    const lastEvent = buildEvent({ durationH: 80 / 60 });

    expect(resolveEdits({ isRepeat: true, lastEvent })).toEqual(buildTimes('10:40', '12:00', 80 / 60));
  });

  test('has no duration when it is not a repeat', () => {
    expect(resolveEdits({ lastEvent: buildEvent() }).durationH).toBeNull();
  });

  test('keeps its duration when the start is set', () => {
    expect(resolveEdits({}, ['duration', '3'], ['start', '05:00'])).toEqual(buildTimes('05:00', '08:00', 3));
  });

  test('keeps its duration when the end is set', () => {
    expect(resolveEdits({}, ['duration', '3'], ['end', '10:00'])).toEqual(buildTimes('07:00', '10:00', 3));
  });

  test('takes its duration from the start and the end when both are set', () => {
    const times = resolveEdits({}, ['duration', '3'], ['start', '05:00'], ['end', '06:30']);

    expect(times).toEqual(buildTimes('05:00', '06:30', 1.5));
  });

  test('has no start for a duration beyond the range of dates', () => {
    expect(resolveEdits({}, ['duration', '9'.repeat(20)]).start).toBeNull();
  });
});

describe('a stored event from 06:00 to 09:00', () => {
  const event = buildEvent({ start: toInstant('06:00'), durationH: 3 });

  test('keeps its start when the duration changes', () => {
    expect(resolveEdits({ event }, ['duration', '4'])).toEqual(buildTimes('06:00', '10:00', 4));
  });

  test('keeps its end when the new duration would move that into the future', () => {
    expect(resolveEdits({ event }, ['duration', '8'])).toEqual(buildTimes('01:00', '09:00', 8));
  });

  test('keeps the end that is shown when the start changes after the duration', () => {
    expect(resolveEdits({ event }, ['duration', '4'], ['start', '05:00'])).toEqual(buildTimes('05:00', '10:00', 5));
  });
});

describe('a stopped run', () => {
  test('lasts from its start until the current minute', () => {
    const run = buildActiveRun({ start: toInstant('09:45') });

    expect(resolveEdits({ run })).toEqual(buildTimes('09:45', '12:00', 2.25));
  });

  test('lasts one minute when it is stopped in the minute of its start', () => {
    const run = buildActiveRun({ start: toInstant('12:00') });

    expect(resolveEdits({ run })).toEqual(buildTimes('12:00', '12:01', 1 / 60));
  });

  test('has no end after more than 240 h', () => {
    const run = buildActiveRun({ start: '2026-01-05T11:59:00.000Z' });

    expect(resolveEdits({ run })).toEqual({ start: run.start, end: null, durationH: null });
  });
});

test.each([
  ['start', '08:00'],
  ['end', '11:00'],
])('an event that a wrong clock saved in the future keeps its duration when its %s is corrected', (field, time) => {
  const event = buildEvent({ start: '2026-01-16T08:00:00.000Z' });
  expect(resolveEdits({ event }, [field, time])).toEqual(buildTimes('08:00', '11:00', 3));
});
