import { randomUUID } from 'node:crypto';
import { buildFarm, buildPump, buildZone } from './builders';

/** Builds the `context` of the event and run forms: North Block and Pump A, on 15 January 2026 at 12:00:30 UTC. */
export function buildRecordingContext({ event = null, run = null, ...overrides } = {}) {
  const storedRecord = event ?? run;
  return {
    id: storedRecord?.id ?? randomUUID(),
    farm: buildFarm(),
    zone: buildZone({ id: storedRecord?.zoneId, crop: 'Sugarcane' }),
    pumps: [buildPump({ id: storedRecord?.pumpId })],
    event,
    run,
    lastEvent: null,
    deviceUserName: null,
    isRepeat: false,
    now: '2026-01-15T12:00:30.000Z',
    decimalSeparator: '.',
    ...overrides,
  };
}
