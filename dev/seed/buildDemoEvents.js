import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { calculateEventTotals } from '../../src/domain/eventTotals';
import { getSeasonRange } from '../../src/domain/seasons';
import { EVENT_NOTES, FARM, WORKER_NAMES } from './demoFarm';

const WATERING_INTERVAL_DAYS = 14;
const NOTE_INTERVAL = 7;
const START_TIME = { hour: 5, minute: 30, second: 0, millisecond: 0 };
// From January to December. Nothing is watered in the wet season.
const DURATION_FACTORS_BY_MONTH = [1, 0, 0, 0.5, 1, 0.5, 0.5, 1, 1, 1.5, 1.5, 1.5];
// A meter never agrees exactly with flow rate × duration.
const METER_RATIOS = [0.97, 1.02, 0.95, 0.99];

const pickCyclically = (values, index) => values[index % values.length];

/** Returns the zone's sets from the start of the previous season to `now`, each with its times and crop. */
function scheduleSets({ id: zoneId, crop, previousCrop = crop, schedule }, now) {
  const parseInstant = (instant) => DateTime.fromISO(instant, { zone: FARM.timeZone });
  const seasonStart = parseInstant(getSeasonRange({ instant: now, ...FARM }).start);
  const sets = [];
  let start = parseInstant(now).minus({ days: schedule.daysSinceWatering }).set(START_TIME);
  while (start >= seasonStart.minus({ years: 1 })) {
    const durationH = schedule.durationH * DURATION_FACTORS_BY_MONTH[start.month - 1];
    sets.push({
      zoneId,
      start: start.toUTC().toISO(),
      end: start.plus({ hours: durationH }).toUTC().toISO(),
      durationH,
      crop: start < seasonStart ? previousCrop : crop,
    });
    start = start.minus({ days: WATERING_INTERVAL_DAYS });
  }
  return sets.filter(({ durationH, end }) => durationH > 0 && end <= now);
}

function buildReadings(pump, durationH, earlierEvents) {
  if (pump.firstMeterReading === null) {
    return {};
  }
  const startMeterReading = earlierEvents.at(-1)?.endMeterReading ?? pump.firstMeterReading;
  const meterVolumeM3 = Math.round(pump.flowRateM3h * durationH * pickCyclically(METER_RATIOS, earlierEvents.length));
  return { startMeterReading, endMeterReading: startMeterReading + meterVolumeM3, meterFactorM3: 1, meterVolumeM3 };
}

/** Returns the events of `pump` in the `zones` that it waters, oldest first. */
export function buildDemoEvents({ pump, zones, now }) {
  const { id: pumpId, flowRateM3h, costPerHour, waterSourceId } = pump;
  const rates = { flowRateM3h, costPerHour, waterSourceId, defaultCostPerM3: FARM.defaultCostPerM3 };
  const sets = zones
    .filter((zone) => zone.schedule.pumpNames[0] === pump.name)
    .flatMap((zone) => scheduleSets(zone, now))
    .sort((first, second) => first.start.localeCompare(second.start));

  const events = [];
  for (const [index, set] of sets.entries()) {
    const inputs = { ...set, ...rates, ...buildReadings(pump, set.durationH, events) };
    events.push({
      id: randomUUID(),
      pumpId,
      ...inputs,
      ...calculateEventTotals(inputs),
      notes: index % NOTE_INTERVAL === 0 ? pickCyclically(EVENT_NOTES, index) : '',
      recordedBy: pickCyclically(WORKER_NAMES, index),
      updatedAt: set.end,
    });
  }
  return events;
}
