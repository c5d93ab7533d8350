import { millisecondsInDay } from 'date-fns/constants';

import { getDateTimeFormat } from './intl-cache';

// A wall-clock time is YYYY-MM-DDTHH:mm with no offset; a calendar date is YYYY-MM-DD.

/** A Date or an ISO 8601 timestamp. */
export type Instant = Date | string;

export function toWallClock(instant: Instant, timeZone: string): string {
  const text = getDateTimeFormat('en-GB', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  }).format(new Date(instant));
  const [day, month, year, hour, minute] = text.match(/\d+/g) ?? [];
  // With `hour12: false`, some engines print the first hour of the day as 24.
  return `${year}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}`;
}

export function toCalendarDate(instant: Instant, timeZone: string): string {
  return toWallClock(instant, timeZone).slice(0, 10);
}

/**
 * Returns the ISO timestamp at which `timeZone` shows `wallClock`, or undefined when `wallClock` is empty or
 * skipped by a daylight saving change. A repeated wall-clock time resolves to its first occurrence.
 */
export function toTimestamp(wallClock: string, timeZone: string): string | undefined {
  const wallClockMs = Date.parse(`${wallClock}:00Z`);
  if (wallClock === '' || Number.isNaN(wallClockMs)) {
    return undefined;
  }
  return [wallClockMs - millisecondsInDay, wallClockMs + millisecondsInDay]
    .map((nearbyMs) => Date.parse(`${toWallClock(new Date(nearbyMs), timeZone)}:00Z`) - nearbyMs)
    .map((offsetMs) => new Date(wallClockMs - offsetMs).toISOString())
    .find((timestamp) => toWallClock(timestamp, timeZone) === wallClock);
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return new Date(Date.parse(calendarDate) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

export function countCalendarDays(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / millisecondsInDay;
}
