import { TZDate } from '@date-fns/tz';
import { addWeeks } from 'date-fns/addWeeks';

import type { Stop } from './stops.schemas';

type Schedule = Record<'pickup' | 'dropoff', Stop>;

function shiftStop(stop: Stop, weekCount: number): Stop {
  const shift = (timestamp: string): string =>
    new Date(addWeeks(new TZDate(timestamp, stop.timeZone), weekCount)).toISOString();
  return { ...stop, windowStart: shift(stop.windowStart), windowEnd: shift(stop.windowEnd) };
}

/** Moves both stops by the fewest whole weeks that put the pickup in the future, keeping their local times. */
export function moveToNextOccurrence({ pickup, dropoff }: Schedule, now: Date): Schedule {
  let weekCount = 1;
  while (new Date(shiftStop(pickup, weekCount).windowStart) <= now) weekCount += 1;
  return { pickup: shiftStop(pickup, weekCount), dropoff: shiftStop(dropoff, weekCount) };
}
