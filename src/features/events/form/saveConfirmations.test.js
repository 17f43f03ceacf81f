import { buildActiveRun, buildEvent } from '../../../../test/builders';
import { buildRecordingContext } from '../../../../test/buildRecordingContext';
import { canBecomeRun, needsRolloverConfirmation, needsVolumeConfirmation } from './saveConfirmations';

describe('canBecomeRun at 12:00', () => {
  const unfinishedEvent = buildEvent({ start: '2026-01-15T11:00:00.000Z' });

  test('is true for a new event that has started and not ended', () => {
    expect(canBecomeRun(unfinishedEvent, buildRecordingContext())).toBe(true);
  });

  test.each([
    ['an event that ends within 5 minutes', buildEvent({ start: '2026-01-15T09:05:00.000Z' }), {}],
    ['an event that has not started', buildEvent({ start: '2026-01-15T13:00:00.000Z' }), {}],
    ['a stored event', unfinishedEvent, { event: buildEvent() }],
    ['a run that is being stopped', unfinishedEvent, { run: buildActiveRun() }],
  ])('is false for %s', (_, event, contextOverrides) => {
    expect(canBecomeRun(event, buildRecordingContext(contextOverrides))).toBe(false);
  });
});

describe.each([
  ['needsRolloverConfirmation', needsRolloverConfirmation, { startMeterReading: 99_900, endMeterReading: 180 }],
  ['needsVolumeConfirmation', needsVolumeConfirmation, { volumeM3: 48_210 }],
])('%s', (_, needsConfirmation, unusualValues) => {
  const usualEvent = buildEvent({ volumeSource: 'meter', startMeterReading: 100, endMeterReading: 400 });
  const unusualEvent = { ...usualEvent, ...unusualValues };

  test('is false for usual values', () => {
    expect(needsConfirmation(usualEvent, buildRecordingContext())).toBe(false);
  });

  test('is true for a new event with unusual values', () => {
    expect(needsConfirmation(unusualEvent, buildRecordingContext())).toBe(true);
  });

  test('is true when an edit introduces the values', () => {
    expect(needsConfirmation(unusualEvent, buildRecordingContext({ event: usualEvent }))).toBe(true);
  });

  test('is false when the stored event has the same values', () => {
    expect(needsConfirmation(unusualEvent, buildRecordingContext({ event: unusualEvent }))).toBe(false);
  });
});
