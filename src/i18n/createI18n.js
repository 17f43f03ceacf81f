// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './locales/en';
import { es } from './locales/es';

/** Each supported language's name in that language. */
export const LANGUAGE_NAMES = { en: 'English', es: 'Español' };

export function createI18n(languageCode) {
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
  return i18n;
}
