import { getRowFilters, listChartRows, sortReport } from './report';

const JANUARY = { start: '2026-01-01T00:00:00.000Z', end: '2026-02-01T00:00:00.000Z' };

const REPORT = {
  groupBy: 'zone',
  filters: { start: JANUARY.start, end: '2027-01-01T00:00:00.000Z', zoneIds: ['a', 'b'], pumpIds: ['pump'] },
  rows: [
    { key: 'a', name: 'Block 10', volumeM3: 100, cost: null },
    { key: 'b', name: 'Block 2', volumeM3: 300, cost: 900 },
    { key: 'c', name: 'Block 3', volumeM3: 200, cost: 0 },
  ],
};

const listNames = ({ rows }) => rows.map((row) => row.name);

test('sortReport orders names naturally', () => {
  expect(listNames(sortReport(REPORT, { column: 'name' }))).toEqual(['Block 2', 'Block 3', 'Block 10']);
});

test.each([
  [false, ['Block 3', 'Block 2', 'Block 10']],
  [true, ['Block 2', 'Block 3', 'Block 10']],
])('sortReport puts a null cost last when isDescending is %p', (isDescending, expectedNames) => {
  expect(listNames(sortReport(REPORT, { column: 'cost', isDescending }))).toEqual(expectedNames);
});

test('listChartRows keeps the order of the table when every row fits', () => {
  expect(listNames(listChartRows(REPORT, 3))).toEqual(listNames(REPORT));
});

test('listChartRows ranks rows by volume when they do not all fit', () => {
  expect(listNames(listChartRows(REPORT, 2))).toEqual(['Block 2', 'Block 3', 'Block 10']);
});

test('getRowFilters narrows the filters to the zone of a zone row', () => {
  expect(getRowFilters(REPORT, REPORT.rows[1])).toEqual({ ...REPORT.filters, zoneIds: ['b'] });
});

test('getRowFilters narrows the filters to the period of a month row', () => {
  expect(getRowFilters({ ...REPORT, groupBy: 'month' }, { key: 0, period: JANUARY })).toEqual({
    ...REPORT.filters,
    ...JANUARY,
  });
});
