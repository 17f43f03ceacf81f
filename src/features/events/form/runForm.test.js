import { buildPump } from '../../../../test/builders';
import { buildRecordingContext } from '../../../../test/buildRecordingContext';
import { buildRunValues, parseRunValues, validateRunValues } from './runForm';

const pump = { ...buildPump(), lastReading: { reading: 1000.5 } };
const context = buildRecordingContext({ pumps: [pump], deviceUserName: 'Sam' });
const values = buildRunValues(context);

test("an unedited run starts at the current minute, on the zone's pump and at its last reading", () => {
  expect(parseRunValues(values, context)).toEqual({
    id: context.id,
    zoneId: context.zone.id,
    pumpId: pump.id,
    start: '2026-01-15T12:00:00.000Z',
    startMeterReading: 1000.5,
    recordedBy: 'Sam',
  });
});

test('a cleared reading is not prefilled again', () => {
  expect(parseRunValues({ ...values, startMeterReading: '' }, context).startMeterReading).toBeNull();
});

test('a reading that is not a number is an error', () => {
  expect(validateRunValues({ ...values, startMeterReading: '10O0' }, context)).toEqual({
    startMeterReading: { code: 'invalidNumber' },
  });
});
