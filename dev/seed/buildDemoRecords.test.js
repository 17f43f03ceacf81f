import { validateEvent } from '../../src/domain/validation/event';
import { validateShape } from '../../src/domain/validation/shape';
import { buildDemoRecords } from './buildDemoRecords';

test('the demo zones have valid shapes', () => {
  expect(buildDemoRecords().zone.flatMap((zone) => Object.values(validateShape(zone)))).toEqual([]);
});

describe.each(['2027-01-08T07:00:00.000Z', '2027-06-30T13:00:00.000Z', '2027-06-30T15:00:00.000Z'])('at %s', (now) => {
  const { irrigationEvent: events, activeRun: runs } = buildDemoRecords(now);

  test('the demo events are valid', () => {
    expect(events.length).toBeGreaterThan(100);
    expect(events.flatMap((event) => Object.values(validateEvent(event, { now })))).toEqual([]);
  });

  test('no event or run starts while its pump is in use', () => {
    const startsDuring = (record, event) =>
      event !== record && event.pumpId === record.pumpId && event.start <= record.start && record.start < event.end;
    expect([...events, ...runs].filter((record) => events.some((event) => startsDuring(record, event)))).toEqual([]);
  });
});
