import { IANAZone } from 'luxon';
import { isCurrencyCode } from '../money';
import { collectErrors } from './collectErrors';
import { validateOptionalQuantity } from './quantity';
import { validateRequiredName } from './text';

export function validateFarm({ name, currency, defaultCostPerM3, timeZone, seasonStartMonth }) {
  const isMonth = Number.isInteger(seasonStartMonth) && seasonStartMonth >= 1 && seasonStartMonth <= 12;
  return collectErrors({
    name: validateRequiredName(name),
    currency: !isCurrencyCode(currency) && { code: 'unknownCurrency' },
    defaultCostPerM3: validateOptionalQuantity(defaultCostPerM3),
    timeZone: !IANAZone.isValidZone(timeZone) && { code: 'unknownTimeZone' },
    seasonStartMonth: !isMonth && { code: 'invalidMonth' },
  });
}
