import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePumps } from '../../pumps/hooks/usePumps';
import { useZones } from '../../zones/hooks/useZones';

/** Returns a function that gives the `title` and `detail` by which a user recognizes a record of any table. */
export function useRecordLabels() {
  const { t } = useTranslation('sync');
  const { formatDayAndTime, formatVolume } = useFormatters();
  const { data: zones = [] } = useZones();
  const { data: pumps = [] } = usePumps();

  return function getRecordLabels(table, record) {
    const name = record.name ?? zones.find(({ id }) => id === record.zoneId)?.name ?? t('deletedZone');
    const details = [
      record.start && formatDayAndTime(record.start),
      pumps.find(({ id }) => id === record.pumpId)?.name,
      table === 'irrigationEvent' && formatVolume(record.volumeM3),
    ];
    return { title: t(`records.${table}`, { name }), detail: details.filter(Boolean).join(' · ') };
  };
}
