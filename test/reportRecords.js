import { buildEvent, buildPump, buildZone } from './builders';

/** Returns `zones`, `pump` and an event for each of `eventOverrides`, by table. An event is in the first zone by default. */
export function buildReportRecords(zones, eventOverrides, pump = buildPump()) {
  const irrigationEvent = eventOverrides.map((overrides) =>
    buildEvent({ zoneId: zones[0].id, pumpId: pump.id, ...overrides }),
  );
  return { zone: zones, pump: [pump], irrigationEvent };
}

/** In January 2026: 300 m³ of Maize on North Block (10 ha) and 800 m³ of Oats on South Block (10 ha). */
export function buildTwoZoneRecords() {
  const north = buildZone();
  const south = buildZone({
    name: 'South Block',
    boundary: north.boundary.map(({ lat, lng }) => ({ lat: lat - 0.004, lng })),
  });
  return buildReportRecords([north, south], [{ crop: 'Maize' }, { zoneId: south.id, crop: 'Oats', durationH: 8 }]);
}

export const TWO_ZONE_CSV_LINES = [
  '\uFEFFZone,Area (ha),Events,Hours,Volume (m³),Depth (mm),ML/ha,Cost (USD),Cost/ha (USD),Events without a cost',
  'North Block,10.00,1,3.00,300,3.0,0.03,60.00,6.00,0',
  'South Block,10.00,1,8.00,800,8.0,0.08,160.00,16.00,0',
  'Total,20.00,2,11.00,1100,5.5,0.06,220.00,11.00,0',
];
