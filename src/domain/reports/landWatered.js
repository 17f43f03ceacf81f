import { calculateDepthMm } from '../depth';
import { calculateUnionAreaHa, hasOverlappingZones } from '../geometry/overlap';

/** Returns the area of `zones` with shared land counted once, or `null` when no two of them overlap. */
export function findWateredAreaHa(zones) {
  return hasOverlappingZones(zones) ? calculateUnionAreaHa(zones) : null;
}

/** Adds `landWatered`, which is `{ areaHa, depthMm }` or `null`, for the result of findWateredAreaHa. */
export function addLandWatered(report, areaHa) {
  const landWatered = areaHa ? { areaHa, depthMm: calculateDepthMm(report.total.volumeM3, areaHa) } : null;
  return { ...report, landWatered };
}
