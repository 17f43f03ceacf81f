import { useTranslation } from 'react-i18next';
import { countCalendarDays } from '../../../domain/calendarDays';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { useLastEventEnds } from '../../events/hooks/useLastEventEnds';

const MAX_COUNTED_DAYS = 60;

/** Returns a function that says when a zone was last watered. With a `depthMap`, it gives the zone's depth instead. */
export function useZoneCaptions(depthMap) {
  const { t } = useTranslation('zones');
  const { timeZone, formatDate, formatDepth } = useFormatters();
  const { data: lastEndsByZoneId } = useLastEventEnds();
  const now = useNow();

  function describeLastEvent(end) {
    if (!end) {
      return t('list.neverWatered');
    }
    const dayCount = countCalendarDays(end, now, timeZone);
    if (dayCount > MAX_COUNTED_DAYS) {
      return t('list.wateredOn', { date: formatDate(end) });
    }
    if (dayCount > 1) {
      return t('list.wateredDaysAgo', { dayCount });
    }
    return t(dayCount === 1 ? 'list.wateredYesterday' : 'list.wateredToday');
  }

  return function getCaption(zone) {
    if (depthMap) {
      return t('list.seasonDepth', { depth: formatDepth(depthMap.depthsByZoneId.get(zone.id)) });
    }
    return lastEndsByZoneId ? describeLastEvent(lastEndsByZoneId.get(zone.id)) : '';
  };
}
