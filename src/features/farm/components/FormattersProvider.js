import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../hooks/useAdapters';
import { useFarm } from '../../../hooks/useFarm';
import { FormattersContext } from '../../../hooks/useFormatters';
import { createFormatters } from '../../../i18n/createFormatters';

export function FormattersProvider({ children }) {
  // react-i18next returns a new `i18n` object after a language change.
  const { i18n } = useTranslation();
  const { localization } = useAdapters();
  const { currency, timeZone } = useFarm();
  const formatters = useMemo(
    () => createFormatters({ locale: localization.getLocale(), currency, timeZone, i18n }),
    [localization, currency, timeZone, i18n],
  );

  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
