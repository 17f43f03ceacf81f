import { M3_PER_MEGALITER } from '../reports/totals';
import { collectErrors } from './collectErrors';
import { validateOptionalName, validateRequiredName } from './text';

const MAX_ALLOCATION_ML = 10_000_000;

export function validateAllocationVolume(volumeM3) {
  if (!Number.isFinite(volumeM3) || volumeM3 < 0) {
    return { code: 'invalidNumber' };
  }
  const isTooLarge = volumeM3 > MAX_ALLOCATION_ML * M3_PER_MEGALITER;
  return isTooLarge ? { code: 'allocationTooLarge', maxMl: MAX_ALLOCATION_ML } : null;
}

function validateAllocations(allocations) {
  const seasonStartYears = new Set(allocations.map((allocation) => allocation.seasonStartYear));
  if (seasonStartYears.size < allocations.length) {
    return { code: 'duplicateSeason' };
  }
  return allocations.map((allocation) => validateAllocationVolume(allocation.volumeM3)).find(Boolean);
}

export function validateWaterSource({ name, licenseNumber, allocations = [] }) {
  return collectErrors({
    name: validateRequiredName(name),
    licenseNumber: validateOptionalName(licenseNumber),
    allocations: validateAllocations(allocations),
  });
}
