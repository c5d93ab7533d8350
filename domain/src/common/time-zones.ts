import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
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

/** Returns the calendar date of `instant` in `timeZone`, as YYYY-MM-DD. */
export function getLocalDate(instant: Date | string, timeZone: string): string {
  return format(new TZDate(new Date(instant), timeZone), 'yyyy-MM-dd');
}
