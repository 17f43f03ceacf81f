import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../hooks/useAdapters';
import { usePreference } from '../../../hooks/usePreference';

/** The language chosen in Settings. Its value is `null` while the app follows the device. */
export function useLanguagePreference() {
  return usePreference('language');
}

/** Keeps i18next on the preferred language. */
export function useApplyLanguagePreference() {
  const { i18n } = useTranslation();
  const { localization } = useAdapters();
  const { value } = useLanguagePreference();
  const language = value ?? localization.getLocale().languageCode;

  useEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);
}
