// The form holds each allocation as `{ seasonStartYear, volumeMl }`, where `volumeMl` is text and may be blank.
import Big from 'big.js';
import { formatDecimalInput, parseNumberField } from '../../domain/numbers';
import { M3_PER_MEGALITER, roundVolume } from '../../domain/reports/totals';
import { collectErrors } from '../../domain/validation/collectErrors';
import { validateAllocationVolume, validateWaterSource } from '../../domain/validation/waterSource';

const convertMlToM3 = (volumeMl) => roundVolume(Big(volumeMl).times(M3_PER_MEGALITER));

/** Returns `allocations`, oldest first, with a blank one for `seasonStartYear` if it has none. */
export function addSeason(allocations, seasonStartYear) {
  const isListed = allocations.some((allocation) => allocation.seasonStartYear === seasonStartYear);
  const added = isListed ? [] : [{ seasonStartYear, volumeMl: '' }];
  return [...allocations, ...added].sort((first, second) => first.seasonStartYear - second.seasonStartYear);
}

export function buildFormValues({ waterSource, pumps, seasonStartYear, decimalSeparator }) {
  const allocations = (waterSource?.allocations ?? []).map((allocation) => ({
    seasonStartYear: allocation.seasonStartYear,
    volumeMl: formatDecimalInput(Big(allocation.volumeM3).div(M3_PER_MEGALITER), decimalSeparator),
  }));
  return {
    name: waterSource?.name ?? '',
    licenseNumber: waterSource?.licenseNumber ?? '',
    allocations: addSeason(allocations, seasonStartYear),
    pumpIds: pumps.filter((pump) => pump.waterSourceId === waterSource?.id).map((pump) => pump.id),
  };
}

/** Returns the WaterSource fields of the form's values. A blank allocation is omitted, and an unreadable one is NaN. */
export function parseFormValues({ name, licenseNumber, allocations }, decimalSeparator) {
  const parsedAllocations = allocations.map(({ seasonStartYear, volumeMl }) => ({
    seasonStartYear,
    volumeM3: parseNumberField(volumeMl, decimalSeparator, convertMlToM3),
  }));
  return { name, licenseNumber, allocations: parsedAllocations.filter(({ volumeM3 }) => volumeM3 !== null) };
}

export const getAllocationErrorKey = (seasonStartYear) => `allocation${seasonStartYear}`;

/** Returns validateWaterSource's errors, and each invalid allocation's own under getAllocationErrorKey. */
export function validateFormValues(values, decimalSeparator) {
  const waterSource = parseFormValues(values, decimalSeparator);
  const allocationErrors = waterSource.allocations.map(({ seasonStartYear, volumeM3 }) => [
    getAllocationErrorKey(seasonStartYear),
    validateAllocationVolume(volumeM3),
  ]);
  return collectErrors({ ...validateWaterSource(waterSource), ...Object.fromEntries(allocationErrors) });
}
