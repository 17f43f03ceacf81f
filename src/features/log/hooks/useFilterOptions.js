import { useTranslation } from 'react-i18next';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { listFilterChoices } from '../../../services/database/logQueries';
import { EVENT_TABLES } from './useEventPages';

const NO_CHOICES = { zones: [], pumps: [], workers: [] };

/** Returns the options of the Log's filters. Listing workers reads every event, so it waits for `isEnabled`. */
export function useFilterOptions({ isEnabled }) {
  const { t } = useTranslation('log');
  const { data: choices = NO_CHOICES } = useDatabaseQuery({
    queryKey: ['logFilterChoices'],
    tables: EVENT_TABLES,
    queryFn: listFilterChoices,
    enabled: isEnabled,
  });

  function buildOption({ id, name, status }) {
    return { value: id, label: name, description: status === 'archived' ? t('filters.archived') : undefined };
  }

  return {
    zoneIds: choices.zones.map(buildOption),
    pumpIds: choices.pumps.map(buildOption),
    recordedBy: choices.workers.map(({ name }) => ({ value: name, label: name || t('filters.noWorker') })),
  };
}
