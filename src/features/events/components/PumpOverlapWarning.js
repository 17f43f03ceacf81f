import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatters } from '../../../hooks/useFormatters';
import { findOverlappingEvent } from '../../../services/database/eventRepository';
import { useActiveRuns } from '../hooks/useActiveRuns';

/** Warns when `pump` has a run or an event, other than `recordId`, between `start` and `end`. */
export function PumpOverlapWarning({ recordId, pump, start, end }) {
  const { t } = useTranslation('events');
  const { formatDayAndTime } = useFormatters();
  const { data: runs = [] } = useActiveRuns();
  const { data: event } = useDatabaseQuery({
    queryKey: ['overlappingEvent', recordId, pump.id, start, end],
    tables: ['irrigationEvent', 'zone'],
    queryFn: (database) => findOverlappingEvent(database, { id: recordId, pumpId: pump.id, start, end }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const run = runs.find(
    (candidate) => candidate.pumpId === pump.id && candidate.id !== recordId && candidate.start < end,
  );
  const overlap = run ?? event;
  if (!overlap) {
    return null;
  }
  const params = { pumpName: pump.name, zoneName: overlap.zoneName, start: formatDayAndTime(overlap.start) };
  const message = run ? t('overlap.run', params) : t('overlap.event', { ...params, end: formatDayAndTime(event.end) });
  return <Notice message={message} />;
}
