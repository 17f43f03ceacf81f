import { randomUUID } from 'node:crypto';
import { getZonePumpId } from '../src/domain/zonePumpId';
import { completeRecord } from '../src/services/database/tables';

export const FARM_ID = '7b0c1f0e-5a52-4c0b-9d55-0f6f3a1c2e01';
export const USER_ID = '3e9d6a44-8c17-4f6e-b1a3-5d2c7e8f9a02';

const UPDATED_AT = '2026-01-01T00:00:00.000Z';
const HOUR_MS = 3_600_000;

function buildRecord(table, defaults, overrides) {
  const commonDefaults = { id: randomUUID(), farmId: FARM_ID, createdBy: USER_ID, updatedAt: UPDATED_AT };
  return completeRecord(table, overrides, defaults, commonDefaults);
}

export function buildFarm(overrides) {
  const defaults = { id: FARM_ID, ownerId: USER_ID, name: 'Riverbend Farm', currency: 'USD', createdAt: UPDATED_AT };
  return buildRecord('farm', defaults, overrides);
}

export function buildWaterSource(overrides) {
  return buildRecord('waterSource', { name: 'River licence', licenseNumber: 'WL-1042' }, overrides);
}

/** Builds "North Block", a 10 ha square. */
export function buildZone(overrides) {
  const [south, west, north, east] = [-19.6028567, 147.4, -19.6, 147.4030143];
  const boundary = [
    { lat: north, lng: west },
    { lat: north, lng: east },
    { lat: south, lng: east },
    { lat: south, lng: west },
  ];
  return buildRecord('zone', { name: 'North Block', boundary, areaHa: 10 }, overrides);
}

/** Builds "Pump A": 100 m³/h at 20.00 an hour. */
export function buildPump(overrides) {
  return buildRecord('pump', { name: 'Pump A', flowRateM3h: 100, costPerHour: 2000 }, overrides);
}

export function buildZonePump({ zoneId = randomUUID(), pumpId = randomUUID(), ...overrides } = {}) {
  return buildRecord('zonePump', { id: getZonePumpId({ zoneId, pumpId }), zoneId, pumpId }, overrides);
}

export function buildActiveRun(overrides) {
  const defaults = { zoneId: randomUUID(), pumpId: randomUUID(), start: '2026-01-15T06:00:00.000Z' };
  return buildRecord('activeRun', defaults, overrides);
}

/** Builds an event of Pump A. Its end, volume and cost follow `start` and `durationH` unless they are overridden. */
export function buildEvent({ start = '2026-01-15T06:00:00.000Z', durationH = 3, ...overrides } = {}) {
  const defaults = {
    zoneId: randomUUID(),
    pumpId: randomUUID(),
    start,
    end: new Date(Date.parse(start) + Math.round(durationH * HOUR_MS)).toISOString(),
    durationH,
    volumeM3: Number((100 * durationH).toFixed(3)),
    volumeSource: 'calculated',
    cost: Math.round(2000 * durationH),
    costSource: overrides.cost === null ? 'none' : 'pump',
    flowRateM3h: 100,
    costPerHour: 2000,
  };
  return buildRecord('irrigationEvent', defaults, overrides);
}
