const M3_PER_HECTARE_MILLIMETER = 10;

/** Returns the depth of `volumeM3` spread over `areaHa`, or `null` when there is no area. */
export function calculateDepthMm(volumeM3, areaHa) {
  return areaHa > 0 ? volumeM3 / (areaHa * M3_PER_HECTARE_MILLIMETER) : null;
}
