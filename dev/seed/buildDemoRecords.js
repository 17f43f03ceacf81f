import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { calculateAreaHa } from '../../src/domain/geometry/area';
import { getSeasonStartYear } from '../../src/domain/seasons';
import { getZonePumpId } from '../../src/domain/zonePumpId';
import { completeRecord } from '../../src/services/database/tables';
import { buildDemoEvents } from './buildDemoEvents';
import { ALLOCATION_M3, FARM, PUMPS, RUN, WATER_SOURCE, WORKER_NAMES, ZONES } from './demoFarm';

const findId = (records, name) => records.find((record) => record.name === name).id;

function buildAssignments(zones, pumps) {
  return zones
    .flatMap((zone) => zone.schedule.pumpNames.map((name) => ({ zoneId: zone.id, pumpId: findId(pumps, name) })))
    .map((assignment) => ({ id: getZonePumpId(assignment), ...assignment }));
}

function buildRun({ zones, pumps, events, now }) {
  const pumpId = findId(pumps, RUN.pumpName);
  const start = DateTime.fromISO(now).minus({ hours: RUN.elapsedH }).startOf('minute').toUTC().toISO();
  return {
    id: randomUUID(),
    zoneId: findId(zones, RUN.zoneName),
    pumpId,
    start,
    startMeterReading: events.findLast((event) => event.pumpId === pumpId).endMeterReading,
    recordedBy: WORKER_NAMES[0],
    updatedAt: start,
  };
}

/** Returns the demo farm's records by table, parents first, with two seasons of events up to the ISO instant `now`. */
export function buildDemoRecords(now = new Date().toISOString()) {
  const farmId = randomUUID();
  const allocation = { seasonStartYear: getSeasonStartYear({ instant: now, ...FARM }) - 1, volumeM3: ALLOCATION_M3 };
  const waterSource = { id: randomUUID(), ...WATER_SOURCE, allocations: [allocation] };
  const zones = ZONES.map((zone) => ({
    id: randomUUID(),
    areaHa: calculateAreaHa(zone.boundary, zone.holes),
    ...zone,
  }));
  const pumps = PUMPS.map((pump) => ({
    id: randomUUID(),
    waterSourceId: pump.hasWaterSource ? waterSource.id : null,
    ...pump,
  }));
  const events = pumps.flatMap((pump) => buildDemoEvents({ pump, zones, now }));

  const completeRecords = (table, records) =>
    records.map((record) => completeRecord(table, record, { farmId, createdAt: now, updatedAt: now }));

  return {
    farm: completeRecords('farm', [{ id: farmId, ...FARM }]),
    waterSource: completeRecords('waterSource', [waterSource]),
    zone: completeRecords('zone', zones),
    pump: completeRecords('pump', pumps),
    zonePump: completeRecords('zonePump', buildAssignments(zones, pumps)),
    activeRun: completeRecords('activeRun', [buildRun({ zones, pumps, events, now })]),
    irrigationEvent: completeRecords('irrigationEvent', events),
  };
}
