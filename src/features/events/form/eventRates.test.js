import * as fc from 'fast-check';
import { buildEvent, buildFarm, buildPump } from '../../../../test/builders';
import { buildRecordingContext } from '../../../../test/buildRecordingContext';
import { buildEventValues, parseEventValues } from './eventForm';
import { haveRatesChanged } from './eventRates';

const storedEvent = buildEvent({ waterSourceId: 'river' });
const reratedPump = buildPump({ id: storedEvent.pumpId, flowRateM3h: 150, costPerHour: 3000, waterSourceId: 'bore' });
const otherPump = buildPump({ flowRateM3h: 50, costPerHour: null });
const farm = buildFarm({ defaultCostPerM3: 4.5 });

const FOUR_HOURS = { durationH: '4', isDurationTyped: true };

function editEvent(edits, contextOverrides) {
  const pumps = [reratedPump, otherPump];
  const context = buildRecordingContext({ event: storedEvent, pumps, farm, ...contextOverrides });
  return parseEventValues({ ...buildEventValues(context), ...edits }, context);
}

test('no change of rates alters a saved event whose notes are edited', () => {
  const rates = fc.record({
    flowRateM3h: fc.integer({ min: 1, max: 10_000 }),
    costPerHour: fc.option(fc.nat(100_000)),
    defaultCostPerM3: fc.option(fc.nat(100)),
    meterFactorM3: fc.constantFrom(0.001, 1, 1000),
    waterSourceId: fc.option(fc.uuid()),
  });
  const meterEdits = fc.constantFrom({}, { volumeM3: '280' }, { startMeterReading: '100', endMeterReading: '380' });
  const buildOverrides = (values) => ({ farm: buildFarm(values), pumps: [buildPump({ id: 'pump', ...values })] });

  fc.assert(
    fc.property(rates, rates, meterEdits, (oldRates, newRates, edits) => {
      const event = editEvent({ durationH: '1:20', ...edits }, { event: null, ...buildOverrides(oldRates) });
      expect(editEvent({ notes: 'Leak' }, { event, ...buildOverrides(newRates) })).toEqual({ ...event, notes: 'Leak' });
    }),
  );
});

test('a new duration is calculated with the stored rates', () => {
  expect(editEvent(FOUR_HOURS)).toMatchObject({ volumeM3: 400, cost: 8000, waterSourceId: 'river' });
});

test('a new duration is calculated with the implied rates of an event that stores none', () => {
  const event = { ...storedEvent, flowRateM3h: null, costPerHour: null };

  expect(editEvent(FOUR_HOURS, { event })).toMatchObject({ volumeM3: 400, cost: 8000 });
});

test('a new reading is converted with the stored meter factor', () => {
  const readings = { volumeSource: 'meter', startMeterReading: 100, endMeterReading: 130, meterFactorM3: 10 };

  expect(editEvent({ endMeterReading: '128' }, { event: { ...storedEvent, ...readings } }).volumeM3).toBe(280);
});

test('usesCurrentRates stores and applies the current rates', () => {
  expect(editEvent({ usesCurrentRates: true })).toMatchObject({
    flowRateM3h: 150,
    costPerHour: 3000,
    defaultCostPerM3: 4.5,
    waterSourceId: 'bore',
    volumeM3: 450,
    cost: 9000,
  });
});

test('another pump brings the current rates', () => {
  expect(editEvent({ pumpId: otherPump.id })).toMatchObject({ volumeM3: 150, cost: 675, costSource: 'default' });
});

test.each([
  ['a re-rated pump', reratedPump, true],
  ['an unchanged pump', buildPump({ id: storedEvent.pumpId, waterSourceId: 'river' }), false],
  ['another pump', otherPump, false],
])('haveRatesChanged for %s', (_, pump, expected) => {
  expect(haveRatesChanged(pump, { event: storedEvent, farm: buildFarm() })).toBe(expected);
});
