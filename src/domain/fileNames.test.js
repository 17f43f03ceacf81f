import { buildFileName } from './fileNames';

test.each([
  ['Peña Ōtaki Farm', 'Peña-Ōtaki-Farm_events.csv'],
  ['../A/B: "100%" #1?', 'A-B-100-1_events.csv'],
  ['///', 'events.csv'],
])('buildFileName turns %j into %j', (farmName, expectedName) => {
  expect(buildFileName([farmName, 'events'], 'csv')).toBe(expectedName);
});

test('buildFileName stays within 255 bytes for two names of 60 emoji', () => {
  const name = '🌾'.repeat(60);

  const fileName = buildFileName([name, 'declaración', name, '2026-01-01', '2026-12-31'], 'csv');

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
