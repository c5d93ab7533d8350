import { tz } from '@date-fns/tz';
import type { Stop } from '@fleetbook/domain/deliveries/stops.schemas';
import { format, isSameDay, parseISO } from 'date-fns';

/** `pattern` is a date-fns pattern. */
export function formatInZone(instant: Date | string, timeZone: string, pattern: string): string {
  return format(instant, pattern, { in: tz(timeZone) });
}

/** 25 January 2027, from a YYYY-MM-DD date. */
export function formatDate(date: string): string {
  return format(parseISO(date), 'd MMMM yyyy');
}

/** 25 Jan 2027, from a YYYY-MM-DD date. */
export function formatShortDate(date: string): string {
  return format(parseISO(date), 'd MMM yyyy');
}

/** 25 January 2027 at 08:00 */
export function formatDateTime(instant: string, timeZone: string): string {
  return formatInZone(instant, timeZone, "d MMMM yyyy 'at' HH:mm");
}

/** Mon 25 Jan, 08:00 */
export function formatDayTime(instant: Date | string, timeZone: string): string {
  return formatInZone(instant, timeZone, 'EEE d MMM, HH:mm');
}

/** Like `formatDayTime`, without the day when it is that of `reference`. */
export function formatRelativeTime(
  instant: Date | string,
  reference: Date | string,
  timeZone: string,
): string {
  return isSameDay(instant, reference, { in: tz(timeZone) })
    ? formatInZone(instant, timeZone, 'HH:mm')
    : formatDayTime(instant, timeZone);
}

/** Mon 25 Jan, 08:00–10:00, in the stop's own time zone. */
export function formatWindow({ windowStart, windowEnd, timeZone }: Stop): string {
  const dash = isSameDay(windowEnd, windowStart, { in: tz(timeZone) }) ? '–' : ' – ';
  return `${formatDayTime(windowStart, timeZone)}${dash}${formatRelativeTime(windowEnd, windowStart, timeZone)}`;
}
