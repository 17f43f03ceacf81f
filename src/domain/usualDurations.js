const SUGGESTION_COUNT = 3;
const MIN_OCCURRENCE_COUNT = 2;
const DEFAULT_DURATIONS_H = [6, 12, 24];

/** Returns the most frequent of `durationsH` in ascending order, completed with defaults for a farm with few events. */
export function findUsualDurationsH(durationsH) {
  const countsByDuration = new Map();
  for (const durationH of durationsH) {
    countsByDuration.set(durationH, (countsByDuration.get(durationH) ?? 0) + 1);
  }
  const frequentDurationsH = [...countsByDuration]
    .filter(([, count]) => count >= MIN_OCCURRENCE_COUNT)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([durationH]) => durationH);
  const candidatesH = [...new Set([...frequentDurationsH, ...DEFAULT_DURATIONS_H])];
  return candidatesH.slice(0, SUGGESTION_COUNT).sort((first, second) => first - second);
}
