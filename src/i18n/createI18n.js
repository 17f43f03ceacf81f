// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './locales/en';
import { es } from './locales/es';

/** Each supported language's name in that language. */
export const LANGUAGE_NAMES = { en: 'English', es: 'Español' };

/** `numberLocale` formats `{{value, number}}` in every language, so that counts match the app's other figures. */
export function createI18n(languageCode, numberLocale = languageCode) {
  const i18n = createInstance();
  i18n.init({
    resources: { en, es },
    lng: languageCode,
    fallbackLng: 'en',
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  const numberFormat = new Intl.NumberFormat(numberLocale);
  i18n.services.formatter.add('number', (value) => numberFormat.format(value));
  return i18n;
}
