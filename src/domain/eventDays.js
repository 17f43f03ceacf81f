import { DateTime } from 'luxon';

export function getDayStart(instant, timeZone) {
  return DateTime.fromISO(instant, { zone: timeZone }).startOf('day').toUTC().toISO();
}

/** Groups `events`, which are newest first, into `{ start, events, eventCount, volumeM3 }` by the day they start on. */
export function groupEventsByDay(events, timeZone) {
  const days = [];
  for (const event of events) {
    if (days.length === 0 || event.start < days.at(-1).start) {
      days.push({ start: getDayStart(event.start, timeZone), events: [], eventCount: 0, volumeM3: 0 });
    }
    const day = days.at(-1);
    day.events.push(event);
    day.eventCount += 1;
    day.volumeM3 += event.volumeM3;
  }
  return days;
}

/** Joins the parts of a day that spans several pages. The totals of its first part already cover the whole day. */
export function mergeDays(dayParts) {
  const daysByStart = new Map();
  for (const part of dayParts) {
    const day = daysByStart.get(part.start);
    daysByStart.set(part.start, day ? { ...day, events: [...day.events, ...part.events] } : part);
  }
  return [...daysByStart.values()];
}
