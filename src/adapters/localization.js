import { getCalendars, getLocales } from 'expo-localization';

export const localization = {
  getLocale() {
    const [{ languageCode, regionCode, currencyCode, decimalSeparator }] = getLocales();
    const [{ timeZone, uses24hourClock }] = getCalendars();
    return {
      languageCode,
      regionCode,
      // The device's own tag holds the language's region, which can differ from the region in its settings.
      languageTag: [languageCode, regionCode].filter(Boolean).join('-'),
      currencyCode,
      decimalSeparator: decimalSeparator ?? '.',
      timeZone: timeZone ?? 'UTC',
      uses24HourClock: uses24hourClock ?? true,
    };
  },
};
