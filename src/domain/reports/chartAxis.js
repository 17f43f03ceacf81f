const SECTION_COUNT = 4;
const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Returns evenly spaced round values from 0 to at least `maxValue`. */
export function listAxisTicks(maxValue) {
  const minStep = maxValue > 0 ? maxValue / SECTION_COUNT : 1;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * STEP_MULTIPLIERS.find((multiplier) => magnitude * multiplier >= minStep);
  return Array.from({ length: SECTION_COUNT + 1 }, (_, index) => index * step);
}
