import type { Clock } from '../../ports/clock';
import type { Localization } from '../../ports/localization';
import { getDateTimeFormat } from './intl-cache';
import { countCalendarDays, toCalendarDate, toWallClock, type Instant } from './wall-clock';

/**
 * `timeZone` defaults to the phone's. A time in a zone whose clocks differ from the phone's gets a label, such
 * as "08:00 Lisbon time". A date in another year includes the year.
 */
export interface DateFormatter {
  /** 11 Jan 2027 */
  formatDate: (instant: Instant, timeZone?: string) => string;
  /** Mon 11 Jan */
  formatDay: (instant: Instant, timeZone?: string) => string;
  /** For YYYY-MM-DD: 25 Jan (short), Mon 25 Jan (weekday) or 25 Jan 2027 (full) */
  formatCalendarDate: (calendarDate: string, style?: 'short' | 'weekday' | 'full') => string;
  /** 15:20 */
  formatTime: (instant: Instant, timeZone?: string) => string;
  /** Mon 11 Jan, 05:00 */
  formatDayTime: (instant: Instant, timeZone?: string) => string;
  /** 15:20 today, Fri 16:02 within three days, otherwise 11 Jan, 16:02 */
  formatShortDayTime: (instant: Instant, timeZone?: string) => string;
  /** Today 14:00–17:00, Tue 08:00–10:00 or 25 Jan, 08:00–10:00 */
  formatWindow: (start: Instant, end: Instant, timeZone?: string) => string;
  /** 14:00–17:00 */
  formatTimeRange: (start: Instant, end: Instant, timeZone?: string) => string;
  /** For YYYY-MM-DDTHH:mm: Mon 11 Jan, 05:00 */
  formatWallClock: (wallClock: string) => string;
  /** "Lisbon time", or undefined when the zone's clocks agree with the phone's at `instant` */
  getZoneLabel: (timeZone: string, instant?: Instant) => string | undefined;
}

export function createDateFormatter(
  { locale, timeZone: phoneZone }: Localization,
  clock: Clock,
): DateFormatter {
  const is24HourClock = getDateTimeFormat(locale, { hour: 'numeric', timeZone: 'UTC' })
    .format(Date.UTC(2000, 0, 1, 13))
    .includes('13');

  function formatClockTime(instant: Instant, timeZone: string): string {
    const hour = is24HourClock ? '2-digit' : 'numeric';
    return getDateTimeFormat(locale, { timeZone, hour, minute: '2-digit' }).format(new Date(instant));
  }

  function formatDatePart(calendarDate: string, options: Intl.DateTimeFormatOptions): string {
    return getDateTimeFormat(locale, { timeZone: 'UTC', ...options }).format(new Date(calendarDate));
  }

  function formatCalendarDate(calendarDate: string, style: 'short' | 'weekday' | 'full' = 'short'): string {
    const isCurrentYear = calendarDate.slice(0, 4) === toCalendarDate(clock.now(), phoneZone).slice(0, 4);
    return formatDatePart(calendarDate, {
      day: 'numeric',
      month: 'short',
      ...(style === 'weekday' && { weekday: 'short' }),
      ...((style === 'full' || !isCurrentYear) && { year: 'numeric' }),
    });
  }

  function countDaysFromToday(instant: Instant, timeZone: string): number {
    return countCalendarDays(toCalendarDate(clock.now(), timeZone), toCalendarDate(instant, timeZone));
  }

  function formatDay(instant: Instant, timeZone = phoneZone): string {
    return formatCalendarDate(toCalendarDate(instant, timeZone), 'weekday');
  }

  /** Returns the shortest unambiguous name of the day, to be followed by a time. */
  function formatDayPrefix(instant: Instant, timeZone: string): string {
    const calendarDate = toCalendarDate(instant, timeZone);
    const dayOffset = countDaysFromToday(instant, timeZone);
    if (dayOffset === 0) {
      return 'Today';
    }
    // Three days back and three ahead are the widest range in which no weekday repeats.
    return Math.abs(dayOffset) <= 3
      ? formatDatePart(calendarDate, { weekday: 'short' })
      : `${formatCalendarDate(calendarDate)},`;
  }

  function getZoneLabel(timeZone: string, instant: Instant = clock.now()): string | undefined {
    if (timeZone === phoneZone || toWallClock(instant, timeZone) === toWallClock(instant, phoneZone)) {
      return undefined;
    }
    return `${formatTimeZone(timeZone)} time`;
  }

  function appendZoneLabel(text: string, instant: Instant, timeZone: string): string {
    const zoneLabel = getZoneLabel(timeZone, instant);
    return zoneLabel === undefined ? text : `${text} ${zoneLabel}`;
  }

  function formatTime(instant: Instant, timeZone = phoneZone): string {
    return appendZoneLabel(formatClockTime(instant, timeZone), instant, timeZone);
  }

  function formatTimeRange(start: Instant, end: Instant, timeZone = phoneZone): string {
    const isSameDay = toCalendarDate(start, timeZone) === toCalendarDate(end, timeZone);
    const separator = isSameDay ? '–' : ` – ${formatDayPrefix(end, timeZone)} `;
    const range = formatClockTime(start, timeZone) + separator + formatClockTime(end, timeZone);
    return appendZoneLabel(range, start, timeZone);
  }

  return {
    formatCalendarDate,
    formatDay,
    formatTime,
    formatTimeRange,
    getZoneLabel,
    formatDate: (instant, timeZone = phoneZone) =>
      formatCalendarDate(toCalendarDate(instant, timeZone), 'full'),
    formatDayTime: (instant, timeZone) => `${formatDay(instant, timeZone)}, ${formatTime(instant, timeZone)}`,
    formatShortDayTime: (instant, timeZone = phoneZone) =>
      countDaysFromToday(instant, timeZone) === 0
        ? formatTime(instant, timeZone)
        : `${formatDayPrefix(instant, timeZone)} ${formatTime(instant, timeZone)}`,
    formatWindow: (start, end, timeZone = phoneZone) =>
      `${formatDayPrefix(start, timeZone)} ${formatTimeRange(start, end, timeZone)}`,
    formatWallClock: (wallClock) => {
      // With "AM" or "PM" the weekday no longer fits a half-width field.
      const day = formatCalendarDate(wallClock.slice(0, 10), is24HourClock ? 'weekday' : 'short');
      return `${day}, ${formatClockTime(`${wallClock}:00Z`, 'UTC')}`;
    },
  };
}

/** Returns "Los Angeles" for America/Los_Angeles. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
