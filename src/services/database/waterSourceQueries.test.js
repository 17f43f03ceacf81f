import { buildEvent, buildPump, buildWaterSource } from '../../../test/builders';
import { openTestDatabase } from '../../../test/openTestDatabase';
import { listSeasonUsage } from './waterSourceQueries';

const SEASON = { seasonStartYear: 2025, seasonStartMonth: 7, timeZone: 'Australia/Brisbane' };

const bore = buildWaterSource({ name: 'Bore' });
const river = buildWaterSource({ name: 'River', allocations: [{ seasonStartYear: 2025, volumeM3: 1000 }] });
const deletedSource = buildWaterSource({ name: 'Deleted', deleted: true });
const pump = buildPump({ waterSourceId: river.id });

async function getUsageByName(event, excludedEventId) {
  const database = await openTestDatabase({
    waterSource: [bore, river, deletedSource],
    pump: [pump],
    irrigationEvent: [event],
  });
  const usages = await listSeasonUsage(database, SEASON, excludedEventId);
  return Object.fromEntries(usages.map((usage) => [usage.waterSource.name, usage]));
}

test('an event without a waterSourceId counts towards the current source of its pump', async () => {
  const usages = await getUsageByName(buildEvent({ pumpId: pump.id, waterSourceId: null }));

  expect(usages.River).toMatchObject({ usedM3: 300, allocationM3: 1000, remainingM3: 700 });
});

test('an event stays with its recorded source after its pump moves to another', async () => {
  const usages = await getUsageByName(buildEvent({ pumpId: pump.id, waterSourceId: bore.id }));

  expect([usages.Bore.usedM3, usages.River.usedM3]).toEqual([300, 0]);
});

test('an event whose recorded source has been deleted counts towards the current source of its pump', async () => {
  const usages = await getUsageByName(buildEvent({ pumpId: pump.id, waterSourceId: deletedSource.id }));

  expect(usages.River.usedM3).toBe(300);
});

test('an event at the first local midnight of the next season does not count', async () => {
  const usages = await getUsageByName(buildEvent({ pumpId: pump.id, start: '2026-06-30T14:00:00.000Z' }));

  expect(usages.River.usedM3).toBe(0);
});

test('excludedEventId leaves that event out', async () => {
  const event = buildEvent({ pumpId: pump.id });

  expect((await getUsageByName(event, event.id)).River.usedM3).toBe(0);
});
