import { buildEvent } from '../../../test/builders';
import { validateEvent } from './event';

const NOW = '2026-02-01T09:00:00.000Z';

const validateOverrides = (overrides) => validateEvent({ ...buildEvent(), ...overrides }, { now: NOW });

test.each([
  ['a duration of exactly 240 h', { end: '2026-01-25T06:00:00.000Z', durationH: 240 }],
  ['an end exactly 5 minutes from now', { start: NOW, end: '2026-02-01T09:05:00.000Z' }],
  ['a deleted event in the future', { start: NOW, end: '2026-02-02T09:00:00.000Z', deleted: true }],
  ['a missing cost', { cost: null, costSource: 'none' }],
])('validateEvent accepts %s', (_, overrides) => {
  expect(validateOverrides(overrides)).toEqual({});
});

test.each([
  ['pumpId', 'pumpRequired', { pumpId: null }],
  ['start', 'invalidTime', { start: null }],
  ['end', 'endNotAfterStart', { end: '2026-01-15T06:00:00.000Z' }],
  ['end', 'durationTooLong', { end: '2026-01-25T06:01:00.000Z' }],
  ['end', 'endInFuture', { start: NOW, end: '2026-02-01T09:05:00.001Z' }],
  ['durationH', 'durationNotPositive', { durationH: 0 }],
  ['volumeM3', 'volumeNotPositive', { volumeM3: 0, volumeSource: 'meter' }],
  ['volumeM3', 'numberTooLarge', { volumeM3: 1e16 }],
  ['endMeterReading', 'invalidNumber', { endMeterReading: -1 }],
  ['cost', 'invalidNumber', { cost: 10.5 }],
  ['crop', 'tooLong', { crop: 'x'.repeat(61) }],
  ['notes', 'tooLong', { notes: 'x'.repeat(2001) }],
])('validateEvent reports %s: %s', (field, code, overrides) => {
  expect(validateOverrides(overrides)).toEqual({ [field]: expect.objectContaining({ code }) });
});
