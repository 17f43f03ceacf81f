import * as fc from 'fast-check';
import { buildEvent, buildPump, buildZone } from '../../../test/builders';
import { openTestDatabase } from '../../../test/openTestDatabase';
import { resolveRange } from '../../domain/reports/ranges';
import { GROUPINGS } from '../../domain/reports/report';
import { loadReport } from './loadReport';

const zones = [buildZone(), buildZone({ status: 'archived' }), buildZone({ areaHa: 0.37 })];
const pumps = [buildPump(), buildPump({ status: 'archived' })];

// Whole hours over three years, so that some events start exactly at a boundary between periods.
const instants = fc.nat(3 * 365 * 24).map((hours) => new Date(Date.UTC(2024, 0, 1, hours)).toISOString());

const events = fc
  .record({
    zoneId: fc.constantFrom(...zones.map((zone) => zone.id), 'missing'),
    pumpId: fc.constantFrom(...pumps.map((pump) => pump.id), 'missing'),
    crop: fc.constantFrom('Maize', 'MAIZE', 'Oats', null),
    start: instants,
    volumeM3: fc.integer({ min: 1, max: 2_000_000_000 }).map((liters) => liters / 1000),
    cost: fc.option(fc.nat()),
    deleted: fc.constantFrom(false, false, false, true),
  })
  .map(buildEvent);

const calendars = fc.record({
  seasonStartMonth: fc.integer({ min: 1, max: 12 }),
  timeZone: fc.constantFrom('UTC', 'Pacific/Auckland', 'America/Santiago', 'Asia/Kolkata'),
});

function sumLitersAndCost(items) {
  return {
    liters: items.reduce((sum, { volumeM3 }) => sum + Math.round(volumeM3 * 1000), 0),
    cost: items.reduce((sum, { cost }) => sum + (cost ?? 0), 0),
  };
}

test.each(GROUPINGS)('the rows and the total by %s add up to a plain sum of the events', async (groupBy) => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(events, { maxLength: 60, size: 'max' }),
      calendars,
      fc.tuple(instants, instants),
      async (irrigationEvent, calendar, days) => {
        const [firstDay, lastDay] = [...days].sort();
        const range = resolveRange({ preset: 'custom', firstDay, lastDay }, calendar);
        const database = await openTestDatabase({ zone: zones, pump: pumps, irrigationEvent });
        const expectedSums = sumLitersAndCost(
          irrigationEvent.filter(({ start, deleted }) => !deleted && start >= range.start && start < range.end),
        );

        const { rows, total } = await loadReport(database, { groupBy, filters: range, calendar });

        expect(sumLitersAndCost(rows)).toEqual(expectedSums);
        expect(sumLitersAndCost([total])).toEqual(expectedSums);
      },
    ),
  );
});
