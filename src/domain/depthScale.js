export const MAX_DEPTH_CLASS_COUNT = 5;

const STEP_MANTISSAS = [1, 2, 3, 4, 5, 6, 8, 10];
const MIN_STEP_MM = 1;

/** Returns `{ stepMm, classCount }`: equal classes with round limits that cover 0 to `maxDepthMm`. */
export function buildDepthScale(maxDepthMm) {
  const minStepMm = Math.max(maxDepthMm / MAX_DEPTH_CLASS_COUNT, MIN_STEP_MM);
  const magnitude = 10 ** Math.floor(Math.log10(minStepMm));
  const stepMm = magnitude * STEP_MANTISSAS.find((mantissa) => mantissa * magnitude >= minStepMm);
  return { stepMm, classCount: Math.ceil(maxDepthMm / stepMm) };
}

/** Returns 0 for a depth of 0, and otherwise a class from 1 to `classCount`. A class includes its upper limit. */
export function getDepthClass(depthMm, { stepMm }) {
  return Math.ceil(depthMm / stepMm);
}
