import { useMemo } from 'react';
import { getDayStart } from '../../../domain/eventDays';
import { useFarm } from '../../../hooks/useFarm';
import { useNow } from '../../../hooks/useNow';

/** Returns `{ now, seasonStartMonth, timeZone }`. `now` is the start of today, so the object changes once a day. */
export function useFarmCalendar() {
  const { seasonStartMonth, timeZone } = useFarm();
  const now = getDayStart(useNow(), timeZone);
  return useMemo(() => ({ now, seasonStartMonth, timeZone }), [now, seasonStartMonth, timeZone]);
}
