import { DateTime } from 'luxon';

const MINUTES_PER_HOUR = 60;

/** Returns formatters for ISO instants: in the farm's time zone, the app's language and the device's region. */
export function createDateFormatters({ locale, timeZone, i18n }) {
  const languageTag = [i18n.resolvedLanguage, locale.regionCode].filter(Boolean).join('-');
  const parseInstant = (instant) => DateTime.fromISO(instant, { zone: timeZone, locale: languageTag });

  const formatDate = (instant) => parseInstant(instant).toLocaleString(DateTime.DATE_MED);

  function formatTime(instant) {
    const format = locale.uses24HourClock ? DateTime.TIME_24_SIMPLE : { ...DateTime.TIME_SIMPLE, hourCycle: 'h12' };
    return parseInstant(instant).toLocaleString(format);
  }

  /** Returns "Today", "Yesterday", "Sat 2 Jan", or the full date for an instant more than 6 months ago. */
  function formatDay(instant) {
    const dateTime = parseInstant(instant);
    const now = DateTime.now().setZone(timeZone);
    if (dateTime.toISODate() === now.toISODate()) {
      return i18n.t('time.today');
    }
    if (dateTime.toISODate() === now.minus({ days: 1 }).toISODate()) {
      return i18n.t('time.yesterday');
    }
    const isRecent = dateTime > now.minus({ months: 6 });
    return dateTime.toLocaleString(isRecent ? { weekday: 'short', day: 'numeric', month: 'short' } : DateTime.DATE_MED);
  }

  /** Formats the first and last day of a range whose `end` is exclusive. */
  function formatDateRange({ start, end }) {
    return `${formatDate(start)} – ${formatDate(parseInstant(end).minus({ milliseconds: 1 }).toISO())}`;
  }

  function formatDuration(durationH) {
    const totalMinutes = Math.round(durationH * MINUTES_PER_HOUR);
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    if (hours === 0) {
      return i18n.t('time.minutes', { minutes });
    }
    return i18n.t(minutes === 0 ? 'time.hours' : 'time.hoursAndMinutes', { hours, minutes });
  }

  return {
    timeZone,
    formatDate,
    formatTime,
    formatDay,
    formatDayAndTime: (instant) => `${formatDay(instant)} ${formatTime(instant)}`,
    formatMonth: (instant) => parseInstant(instant).toLocaleString({ month: 'short', year: 'numeric' }),
    formatDateRange,
    formatDuration,
  };
}
