import * as fc from 'fast-check';
import { buildEvent, buildPump, buildZone } from '../../../test/builders';
import { openTestDatabase } from '../../../test/openTestDatabase';
import { mergeDays } from '../../domain/eventDays';
import { listDayPage, listEventPage, listFilterChoices, PAGE_SIZE } from './logQueries';
import { saveRecord } from './records';

const HOUR_MS = 3_600_000;

const zone = buildZone({ name: 'Peña Ōtaki' });
const pump = buildPump({ name: 'ÉTANG bore' });

const getIds = (events) => events.map(({ id }) => id);
const openLog = (events) => openTestDatabase({ zone: [zone], pump: [pump], irrigationEvent: events });

async function readAllDayPages(database, timeZone) {
  const pages = [];
  let lastEvent = null;
  do {
    pages.push(await listDayPage(database, { filters: {}, timeZone, lastEvent }));
    lastEvent = pages.at(-1).flatMap((day) => day.events)[PAGE_SIZE - 1];
  } while (lastEvent);
  return pages;
}

// Few distinct starts, so that ties and days both cross page boundaries.
const eventsArbitrary = fc
  .array(fc.record({ step: fc.nat(12), volumeM3: fc.integer({ min: 1, max: 999 }) }), { maxLength: 100, size: 'max' })
  .map((items) =>
    items.map(({ step, volumeM3 }) =>
      buildEvent({ start: new Date(Date.UTC(2026, 0, 1) + step * 7 * HOUR_MS).toISOString(), volumeM3 }),
    ),
  );

describe('listEventPage', () => {
  test('adds the zone name, the area and the pump name', async () => {
    const event = buildEvent({ zoneId: zone.id, pumpId: pump.id });
    expect(await listEventPage(await openLog([event]), {})).toEqual([
      { ...event, zoneName: zone.name, areaHa: 10, pumpName: pump.name },
    ]);
  });

  test('lists an event whose zone has not been pulled', async () => {
    expect(await listEventPage(await openLog([buildEvent()]), {})).toMatchObject([{ zoneName: null }]);
  });

  test('omits deleted events', async () => {
    expect(await listEventPage(await openLog([buildEvent({ deleted: true })]), {})).toEqual([]);
  });

  test.each([
    ['zone', { zoneIds: [zone.id] }, { zoneId: zone.id }],
    ['pump', { pumpIds: [pump.id] }, { pumpId: pump.id }],
    ['crop key', { cropKeys: ['maize'] }, { crop: 'MAIZE' }],
    ['missing crop', { cropKeys: [''] }, { crop: null }],
    ['worker in another case', { recordedBy: ['MARÍA'] }, { recordedBy: 'María' }],
    ['missing worker', { recordedBy: [''] }, { recordedBy: null }],
    ['deletion', { isDeleted: true }, { deleted: true }],
    ['a zone name without its accents', { search: ' pena  OTAKI ' }, { zoneId: zone.id }],
    ['a pump name in another case', { search: 'étang' }, { pumpId: pump.id }],
    ['a crop', { search: 'maiz' }, { crop: 'Maíz' }],
    ['a worker name with an added accent', { search: 'José' }, { recordedBy: 'jose' }],
    ['notes across a line break', { search: 'valve leaks' }, { notes: 'Top valve\nleaks' }],
    ['words from different fields, in any order', { search: 'tom otaki pena' }, { zoneId: zone.id }],
    ['SQL wildcards as text', { search: '%' }, { notes: 'Valve 50% open' }],
    ['a quote as text', { search: "o'b" }, { recordedBy: "O'Brien" }],
  ])('filters by %s', async (_, filters, overrides) => {
    const defaults = { crop: 'Lucerne', recordedBy: 'Tom' };
    const expectedEvent = buildEvent({ ...defaults, ...overrides });
    const database = await openLog([buildEvent(defaults), expectedEvent]);
    expect(getIds(await listEventPage(database, filters))).toEqual([expectedEvent.id]);
  });

  test('includes the start of a range and excludes its end', async () => {
    const range = { start: '2026-01-01T00:00:00.000Z', end: '2026-02-01T00:00:00.000Z' };
    const database = await openLog(
      ['2025-12-31T23:59:59.999Z', range.start, range.end].map((start) => buildEvent({ start })),
    );
    expect(await listEventPage(database, range)).toMatchObject([{ start: range.start }]);
  });

  test('finds an event by the new name of its zone', async () => {
    const database = await openLog([buildEvent({ zoneId: zone.id })]);
    await database.runTransaction((transaction) => saveRecord(transaction, 'zone', { ...zone, name: 'Creek Flat' }));
    expect(await listEventPage(database, { search: 'creek' })).toHaveLength(1);
  });

  test.each([
    ['the log', {}],
    ['a zone', { zoneIds: [zone.id] }],
    ['deleted events', { isDeleted: true }],
  ])('reads a later page of %s from an index range, without a full sort', async (_, filters) => {
    const database = await openLog([]);
    const getAll = jest.spyOn(database, 'getAll');
    await listEventPage(database, filters, buildEvent());

    const [sql, params] = getAll.mock.calls[0];
    const plan = (await database.getAll(`EXPLAIN QUERY PLAN ${sql}`, params)).map(({ detail }) => detail).join('\n');
    expect(plan).toMatch(/SEARCH event USING INDEX .*start_at<\?/);
    expect(plan).not.toContain('TEMP B-TREE FOR ORDER BY');
  });
});

describe('listDayPage', () => {
  test('pages hold every event once, newest first', async () => {
    const property = fc.asyncProperty(eventsArbitrary, async (events) => {
      const pages = await readAllDayPages(await openLog(events), 'UTC');
      const getSortKeys = (list) => list.map(({ start, id }) => `${start} ${id}`);
      const listedEvents = mergeDays(pages.flat()).flatMap((day) => day.events);
      expect(getSortKeys(listedEvents)).toEqual(getSortKeys(events).sort().reverse());
    });
    await fc.assert(property, { numRuns: 30 });
  });

  test("a day's totals cover the whole day after any number of pages", async () => {
    const property = fc.asyncProperty(eventsArbitrary, fc.integer({ min: 1, max: 4 }), async (events, pageCount) => {
      const pages = await readAllDayPages(await openLog(events), 'UTC');
      for (const day of mergeDays(pages.slice(0, pageCount).flat())) {
        const dayEvents = events.filter(({ start }) => start.slice(0, 10) === day.start.slice(0, 10));
        const volumeM3 = dayEvents.reduce((sum, event) => sum + event.volumeM3, 0);
        expect(day).toMatchObject({ eventCount: dayEvents.length, volumeM3 });
      }
    });
    await fc.assert(property, { numRuns: 30 });
  });

  test('the totals of a split day omit events that the filters exclude', async () => {
    const zoneEvents = Array.from({ length: PAGE_SIZE + 2 }, () => buildEvent({ zoneId: zone.id }));
    const database = await openLog([...zoneEvents, buildEvent({ start: '2026-01-15T01:00:00.000Z' })]);
    const days = await listDayPage(database, { filters: { zoneIds: [zone.id] }, timeZone: 'UTC' });
    expect(days).toMatchObject([{ eventCount: PAGE_SIZE + 2 }]);
  });

  test("groups by the farm's day, also when daylight saving makes it 25 hours long", async () => {
    const starts = ['2026-04-04T10:59:00.000Z', '2026-04-04T11:00:00.000Z', '2026-04-05T11:59:00.000Z'];
    const database = await openLog(starts.map((start) => buildEvent({ start })));
    expect(await listDayPage(database, { filters: {}, timeZone: 'Pacific/Auckland' })).toMatchObject([
      { start: '2026-04-04T11:00:00.000Z', eventCount: 2 },
      { start: '2026-04-03T11:00:00.000Z', eventCount: 1 },
    ]);
  });
});

describe('listFilterChoices', () => {
  test('lists one worker for spellings that differ in case', async () => {
    const database = await openLog(['tom', 'Tom', 'Ana', null].map((recordedBy) => buildEvent({ recordedBy })));
    expect((await listFilterChoices(database)).workers).toEqual([{ name: '' }, { name: 'Ana' }, { name: 'Tom' }]);
  });
});
