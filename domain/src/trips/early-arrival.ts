import { millisecondsInHour } from 'date-fns/constants';

import type { Stop } from '../deliveries/stops.schemas';

const MAX_EARLY_ARRIVAL_HOURS = 12;

/** An arrival this early usually means that the driver has opened the wrong job. */
export function isArrivalEarly({ windowStart }: Pick<Stop, 'windowStart'>, now: Date): boolean {
  return Date.parse(windowStart) - now.getTime() > MAX_EARLY_ARRIVAL_HOURS * millisecondsInHour;
}
