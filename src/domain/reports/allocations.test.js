import { calculateUsage, findAllocationM3 } from './allocations';

const ALLOCATIONS = [
  { seasonStartYear: 2027, volumeM3: 0 },
  { seasonStartYear: 2023, volumeM3: 100 },
  { seasonStartYear: 2025, volumeM3: 200 },
];

test.each([
  ['its own allocation', 2025, 200],
  ['the latest earlier allocation when it has none', 2026, 200],
  ['an allocation of 0 when that is its own', 2027, 0],
  ['null before the first allocation', 2022, null],
])('findAllocationM3 gives a season %s', (_, seasonStartYear, expectedM3) => {
  expect(findAllocationM3(ALLOCATIONS, seasonStartYear)).toBe(expectedM3);
});

test.each([
  [900, 1000, 'normal', 100],
  [900.001, 1000, 'nearLimit', 99.999],
  [1000, 1000, 'nearLimit', 0],
  [0.1 + 0.2, 0.3, 'nearLimit', 0],
  [1000.001, 1000, 'exceeded', -0.001],
  [1, 0, 'exceeded', -1],
  [1000, null, 'normal', null],
])('calculateUsage of %p m³ out of %p is %s, with %p remaining', (usedM3, allocationM3, level, remainingM3) => {
  expect(calculateUsage(usedM3, allocationM3)).toMatchObject({ level, remainingM3 });
});
