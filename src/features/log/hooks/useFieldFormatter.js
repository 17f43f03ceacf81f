import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatters } from '../../../hooks/useFormatters';
import { getNamesById } from '../../../services/database/logQueries';
import { createFieldFormatter } from '../fieldFormats';

/** Returns `formatField(field, value)`, which knows the names of the records that `versions` refer to. */
export function useFieldFormatter(versions) {
  const { t } = useTranslation('log');
  const formatters = useFormatters();
  const ids = [...new Set(versions.flatMap(({ zoneId, pumpId, waterSourceId }) => [zoneId, pumpId, waterSourceId]))];
  const { data: namesById } = useDatabaseQuery({
    queryKey: ['namesById', ids],
    tables: ['zone', 'pump', 'waterSource'],
    queryFn: (database) => getNamesById(database, ids),
    placeholderData: keepPreviousData,
  });
  return createFieldFormatter({ formatters, t, namesById });
}
