import { createDateFormatters } from './dateFormatters';
import { createNumberFormatters } from './numberFormatters';

export function createFormatters({ locale, currency, timeZone, i18n }) {
  return { ...createNumberFormatters({ locale, currency, i18n }), ...createDateFormatters({ locale, timeZone, i18n }) };
}
