import { roundVolume } from './totals';

const NEAR_LIMIT_FRACTION = 0.9;

/** Returns the volume allocated to a season: its own, else the latest earlier season's, else `null`. */
export function findAllocationM3(allocations, seasonStartYear) {
  const [latest] = allocations
    .filter((allocation) => allocation.seasonStartYear <= seasonStartYear)
    .sort((first, second) => second.seasonStartYear - first.seasonStartYear);
  return latest?.volumeM3 ?? null;
}

function getUsageLevel(usedM3, allocationM3) {
  if (usedM3 > allocationM3) {
    return 'exceeded';
  }
  return usedM3 > roundVolume(allocationM3 * NEAR_LIMIT_FRACTION) ? 'nearLimit' : 'normal';
}

/** `level` is "nearLimit" past 90% and "exceeded" past 100%, where `remainingM3` is negative. */
export function calculateUsage(volumeM3, allocationM3) {
  const usedM3 = roundVolume(volumeM3);
  if (allocationM3 === null) {
    return { usedM3, allocationM3, remainingM3: null, level: 'normal' };
  }
  const remainingM3 = roundVolume(allocationM3 - usedM3);
  return { usedM3, allocationM3, remainingM3, level: getUsageLevel(usedM3, allocationM3) };
}
