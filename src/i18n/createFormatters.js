import { createDateFormatters } from './dateFormatters';
import { createNumberFormatters } from './numberFormatters';

export function createFormatters({ locale, currency, timeZone, i18n }) {
  return { ...createNumberFormatters({ locale, currency }), ...createDateFormatters({ locale, timeZone, i18n }) };
}
