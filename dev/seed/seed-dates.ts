import { getLocalDate } from '@fleetbook/domain/common/time-zones';
import { addDays } from 'date-fns';

/** Returns the UTC date `dayCount` days after `time`, as YYYY-MM-DD. */
export function getDateAfter(time: Date, dayCount: number): string {
  return getLocalDate(addDays(time, dayCount), 'UTC');
}
