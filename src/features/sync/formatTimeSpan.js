const MINUTE_MS = 60_000;

/** Formats the magnitude of `durationMs` in its largest fitting unit, such as "12 min", "3 h" or "2 days". */
export function formatTimeSpan(durationMs, t) {
  const minutes = Math.round(Math.abs(durationMs) / MINUTE_MS);
  const hours = Math.round(minutes / 60);
  if (minutes < 60) {
    return t('time.minutes', { minutes });
  }
  return hours < 24 ? t('time.hours', { hours }) : t('days', { count: Math.round(hours / 24) });
}
