import { localization as browserLocalization } from '../../src/adapters/localization';
import { getCurrencyOptions } from '../../src/features/farm/farmOptions';

// A browser reports no currency. Most ISO 4217 codes start with their country's code, and the euro's does not.
function guessCurrencyCode(regionCode) {
  return getCurrencyOptions().find(({ value }) => value.startsWith(regionCode ?? 'US'))?.value ?? 'EUR';
}

export const localization = {
  getLocale() {
    const locale = browserLocalization.getLocale();
    return { ...locale, currencyCode: guessCurrencyCode(locale.regionCode) };
  },
};
