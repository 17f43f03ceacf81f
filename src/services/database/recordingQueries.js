// What Event Editor and Start Run read. No query here grows with the number of zones or events.
import { findUsualDurationsH } from '../../domain/usualDurations';
import { getLastEvent, getLastMeterReading, listRecentDurationsH } from './eventRepository';
import { getDraft, getPreference } from './localValues';
import { listZonePumps } from './pumpRepository';
import { getRecord } from './records';

const RECENT_EVENT_COUNT = 100;

/** Returns the event, the run or the zone to record against, with its defaults; `null` when that record is deleted. */
export async function getRecordingTarget(reader, { zoneId, eventId, runId }) {
  const event = eventId ? await getRecord(reader, 'irrigationEvent', eventId) : null;
  const run = runId ? await getRecord(reader, 'activeRun', runId) : null;
  const zone = await getRecord(reader, 'zone', (event ?? run)?.zoneId ?? zoneId ?? null);
  if (!zone || (event ?? run ?? zone).deleted) {
    return null;
  }
  return {
    zone,
    event,
    run,
    runDraft: run && (await getDraft(reader, run.id)),
    lastEvent: await getLastEvent(reader, zone.id),
    usualDurationsH: findUsualDurationsH(await listRecentDurationsH(reader, RECENT_EVENT_COUNT)),
    deviceUserName: await getPreference(reader, 'deviceUserName'),
  };
}

/**
 * Lists the zone's assigned pumps, each with its `lastReading`. The pump with `storedPumpId` is listed even when it has
 * been unassigned or archived since its event was recorded.
 */
export async function listSelectablePumps(reader, { zoneId, storedPumpId }) {
  const assignedPumps = await listZonePumps(reader, zoneId);
  const isStoredPumpMissing = storedPumpId && !assignedPumps.some((pump) => pump.id === storedPumpId);
  const storedPump = isStoredPumpMissing ? await getRecord(reader, 'pump', storedPumpId) : null;
  const pumps = storedPump ? [storedPump, ...assignedPumps] : assignedPumps;
  return Promise.all(pumps.map(async (pump) => ({ ...pump, lastReading: await getLastMeterReading(reader, pump.id) })));
}
