import { createFormatters } from '../src/i18n/createFormatters';
import { createI18n } from '../src/i18n/createI18n';
import { loadReport } from '../src/services/reports/loadReport';
import { buildFarm } from './builders';
import { openTestDatabase } from './openTestDatabase';

export const YEAR_2025 = { start: '2025-01-01T00:00:00.000Z', end: '2026-01-01T00:00:00.000Z' };
export const YEAR_2026 = { start: '2026-01-01T00:00:00.000Z', end: '2027-01-01T00:00:00.000Z' };

const BRITISH_LOCALE = { languageTag: 'en-GB', regionCode: 'GB', decimalSeparator: '.' };

/** Returns what useTextContext would, in English. */
export function createTextContext({ farm = buildFarm(), locale = BRITISH_LOCALE } = {}) {
  const i18n = createI18n('en');
  return { t: i18n.getFixedT('en', 'reports'), formatters: createFormatters({ ...farm, locale, i18n }), farm };
}

/** Loads a report of `records` from SQLite: by zone, for 2026 in UTC, unless `request` says otherwise. */
export async function loadTestReport(records, request) {
  return loadReport(await openTestDatabase(records), {
    groupBy: 'zone',
    filters: YEAR_2026,
    calendar: buildFarm(),
    ...request,
  });
}
