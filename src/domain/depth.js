import { divideOrNull } from './numbers';

export const DEPTH_DECIMALS = 1;

const M3_PER_HECTARE_MILLIMETER = 10;

/** Returns the depth of `volumeM3` spread over `areaHa`, or `null` when there is no volume or no area. */
export function calculateDepthMm(volumeM3, areaHa) {
  return divideOrNull(volumeM3, areaHa * M3_PER_HECTARE_MILLIMETER);
}
