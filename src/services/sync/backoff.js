const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60_000;

/** Returns a random delay between half and all of a ceiling that doubles with each consecutive failure. */
export function getBackoffDelayMs(failureCount) {
  const ceilingMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (ceilingMs * (1 + Math.random())) / 2;
}
