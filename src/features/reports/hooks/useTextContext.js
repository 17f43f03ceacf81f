import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFarm } from '../../../hooks/useFarm';
import { useFormatters } from '../../../hooks/useFormatters';

/** Returns `{ t, formatters, farm }`: the `context` that every function needs to turn a report into text. */
export function useTextContext() {
  const { t } = useTranslation('reports');
  const formatters = useFormatters();
  const farm = useFarm();
  return useMemo(() => ({ t, formatters, farm }), [t, formatters, farm]);
}
