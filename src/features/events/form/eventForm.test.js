import { buildActiveRun, buildEvent, buildFarm, buildPump } from '../../../../test/builders';
import { buildRecordingContext } from '../../../../test/buildRecordingContext';
import { buildEventValues, parseEventValues, validateEventValues } from './eventForm';

function fillForm(edits, contextOverrides) {
  const context = buildRecordingContext(contextOverrides);
  const values = { ...buildEventValues(context), ...edits };
  return { event: parseEventValues(values, context), errors: validateEventValues(values, context) };
}

const buildMeteredPump = (overrides) => ({ ...buildPump(overrides), lastReading: { reading: 1000 } });

describe('a new event', () => {
  test('is valid with a duration alone', () => {
    expect(fillForm({ durationH: '3' }).errors).toEqual({});
  });

  test('is valid with a start reading alone while it can become a run', () => {
    expect(fillForm({ start: '2026-01-15T11:00:00.000Z', durationH: '3', startMeterReading: '100' }).errors).toEqual(
      {},
    );
  });

  test('stores the current rates and water source', () => {
    const context = { farm: buildFarm({ defaultCostPerM3: 4.5 }), pumps: [buildPump({ waterSourceId: 'river' })] };

    expect(fillForm({ durationH: '3' }, context).event).toMatchObject({
      flowRateM3h: 100,
      costPerHour: 2000,
      defaultCostPerM3: 4.5,
      waterSourceId: 'river',
    });
  });

  test("takes the zone's crop and the device user's name", () => {
    expect(fillForm({}, { deviceUserName: 'Sam' }).event).toMatchObject({ crop: 'Sugarcane', recordedBy: 'Sam' });
  });

  test.each([
    ['JPY', '1,500', 1500],
    ['AUD', '45,5', 4550],
    ['KWD', '1.234', 1234],
    ['AUD', '0', 0],
  ])('stores a manual cost in minor units: %s %j', (currency, text, cost) => {
    const { event } = fillForm({ durationH: '3', cost: text }, { farm: buildFarm({ currency }) });

    expect(event).toMatchObject({ cost, costSource: 'manual' });
  });
});

describe('the pump', () => {
  const pumps = [buildPump(), buildPump()];

  test("defaults to that of the zone's last event", () => {
    const lastEvent = buildEvent({ pumpId: pumps[1].id });

    expect(fillForm({}, { pumps, lastEvent }).event.pumpId).toBe(pumps[1].id);
  });

  test("has no default among several when the last event's pump is unassigned", () => {
    expect(fillForm({}, { pumps, lastEvent: buildEvent() }).event.pumpId).toBeNull();
  });

  test('must be chosen again when the chosen one is unassigned while the form is open', () => {
    const { errors } = fillForm({ durationH: '3', pumpId: pumps[0].id }, { pumps: [pumps[1]] });

    expect(errors).toEqual({ pumpId: { code: 'pumpRequired' } });
  });
});

describe('meter readings', () => {
  test("start at the pump's last reading and use its factor", () => {
    const pumps = [buildMeteredPump({ meterFactorM3: 10 })];

    expect(fillForm({ durationH: '3', endMeterReading: '1028' }, { pumps }).event).toMatchObject({
      startMeterReading: 1000,
      endMeterReading: 1028,
      meterFactorM3: 10,
      volumeM3: 280,
      volumeSource: 'meter',
    });
  });

  test('are not stored when only the prefilled start is present', () => {
    const { event } = fillForm({ durationH: '3' }, { pumps: [buildMeteredPump()] });

    expect(event).toMatchObject({ startMeterReading: null, volumeM3: 300, volumeSource: 'calculated' });
  });

  test('are not stored in volume mode', () => {
    const edits = { meterMode: 'volume', volumeM3: '280', startMeterReading: '99900', endMeterReading: '180' };

    expect(fillForm(edits).event).toMatchObject({ startMeterReading: null, endMeterReading: null, volumeM3: 280 });
  });

  test("start at a stopped run's reading, not at the pump's last one", () => {
    const run = buildActiveRun({ startMeterReading: 1200 });
    const { event } = fillForm({ endMeterReading: '1800' }, { run, pumps: [buildMeteredPump({ id: run.pumpId })] });

    expect(event.volumeM3).toBe(600);
  });
});

test.each([
  ['durationH', 'durationRequired', { durationH: '' }],
  ['durationH', 'invalidDuration', { durationH: '3 hours' }],
  ['durationH', 'durationNotPositive', { durationH: '0' }],
  ['durationH', 'durationTooLong', { durationH: '240:01' }],
  ['end', 'endNotAfterStart', { start: '2026-01-15T09:00:00.000Z', end: '2026-01-15T08:00:00.000Z' }],
  ['end', 'durationTooLong', { start: '2026-01-01T09:00:00.000Z', end: '2026-01-15T08:00:00.000Z' }],
  ['end', 'endInFuture', { start: '2026-01-16T09:00:00.000Z' }],
  ['volumeM3', 'invalidNumber', { volumeM3: '280 m3' }],
  ['volumeM3', 'volumeNotPositive', { volumeM3: '0.0004' }],
  ['startMeterReading', 'startReadingRequired', { meterMode: 'readings', endMeterReading: '180' }],
  ['startMeterReading', 'invalidNumber', { startMeterReading: 'x', endMeterReading: '180' }],
  ['endMeterReading', 'endReadingRequired', { startMeterReading: '100' }],
  ['endMeterReading', 'readingsEqual', { startMeterReading: '100', endMeterReading: '100' }],
  ['endMeterReading', 'numberTooLarge', { startMeterReading: '100', endMeterReading: '9'.repeat(20) }],
  ['cost', 'invalidNumber', { cost: '-5' }],
  ['recordedBy', 'tooLong', { recordedBy: 'x'.repeat(61) }],
])('validateEventValues reports only %s: %s', (field, code, edits) => {
  expect(fillForm({ durationH: '3', ...edits }).errors).toEqual({ [field]: expect.objectContaining({ code }) });
});

describe('a stored event', () => {
  const METERED = { volumeSource: 'meter', volumeM3: 280.125 };

  test.each([
    ['seconds in its times', { start: '2026-01-15T06:00:07.123Z', durationH: 1.23456 }],
    ['a duration that differs from its times', { end: '2026-01-15T06:20:00.000Z', durationH: 0.33 }],
    ['a typed volume', METERED],
    ['a rollover', { ...METERED, startMeterReading: 99_900, endMeterReading: 180.125, meterFactorM3: 1 }],
    ['a manual cost', { cost: 123_456, costSource: 'manual' }],
    ['no cost', { cost: null, costPerHour: null }],
    ['no stored rates', { flowRateM3h: null, costPerHour: null, volumeM3: 123.456, cost: 777 }],
    ['text that is not normalized', { crop: ' Sweet  corn', recordedBy: 'Sam ' }],
  ])('with %s changes in nothing but its edited notes', (_, overrides) => {
    const storedEvent = buildEvent(overrides);
    const context = { event: storedEvent, deviceUserName: 'Alex', decimalSeparator: ',' };

    expect(fillForm({ notes: 'Leak' }, context).event).toEqual({ ...storedEvent, notes: 'Leak' });
  });

  test('returns to the calculated volume when its meter volume is cleared', () => {
    const { event } = fillForm({ volumeM3: '' }, { event: buildEvent(METERED) });

    expect(event).toMatchObject({ volumeM3: 300, volumeSource: 'calculated' });
  });

  test("returns to the pump's cost when its manual cost is cleared", () => {
    const { event } = fillForm({ cost: '' }, { event: buildEvent({ cost: 100, costSource: 'manual' }) });

    expect(event).toMatchObject({ cost: 6000, costSource: 'pump' });
  });
});
