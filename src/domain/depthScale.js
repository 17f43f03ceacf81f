export const MAX_DEPTH_CLASS_COUNT = 5;

const STEP_MANTISSAS = [1, 2, 3, 4, 5, 6, 8, 10];
const MIN_STEP_MM = 1;
// No crop needs a wider scale. A greater depth is a mistyped volume, which the last class singles out.
const MAX_STEP_MM = 500;

/** Returns `{ stepMm, classCount }`: equal classes with round limits that cover 0 to `maxDepthMm`. */
export function buildDepthScale(maxDepthMm) {
  const minStepMm = Math.min(Math.max(maxDepthMm / MAX_DEPTH_CLASS_COUNT, MIN_STEP_MM), MAX_STEP_MM);
  const magnitude = 10 ** Math.floor(Math.log10(minStepMm));
  const stepMm = magnitude * STEP_MANTISSAS.find((mantissa) => mantissa * magnitude >= minStepMm);
  return { stepMm, classCount: getDepthClass(maxDepthMm, { stepMm }) };
}

/** Returns 0 for a depth of 0, and otherwise a class from 1. A class includes its upper limit; the fifth has none. */
export function getDepthClass(depthMm, { stepMm }) {
  return Math.min(Math.ceil(depthMm / stepMm), MAX_DEPTH_CLASS_COUNT);
}
