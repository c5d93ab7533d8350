import { z } from 'zod';

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string('Choose a time zone').max(64).refine(isTimeZone, 'Choose a time zone');

const dateFormatByTimeZone = new Map<string, Intl.DateTimeFormat>();

/**
 * Returns the calendar date of `instant` in `timeZone`, as YYYY-MM-DD.
 * The app calls it too, and @date-fns/tz does not work on Hermes without Intl polyfills.
 */
export function getLocalDate(instant: Date | string, timeZone: string): string {
  const dateFormat =
    dateFormatByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  dateFormatByTimeZone.set(timeZone, dateFormat);
  const [day, month, year] = dateFormat.format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}
