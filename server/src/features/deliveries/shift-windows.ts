import { tz } from '@date-fns/tz';
import type { Stop, StopKind } from '@fleetbook/domain/deliveries/stops.schemas';
import { addDays } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';

type Schedule = Record<StopKind, Stop>;

/** Moves both windows by `dayCount`, keeping their local times across a daylight saving change. */
export function shiftWindows({ pickup, dropoff }: Schedule, dayCount: number): Schedule {
  return { pickup: shiftWindow(pickup, dayCount), dropoff: shiftWindow(dropoff, dayCount) };
}

/** Moves both windows by the fewest whole weeks that put the pickup in the future. */
export function shiftToNextOccurrence(schedule: Schedule, now: Date): Schedule {
  let dayCount = daysInWeek;
  while (new Date(shiftWindow(schedule.pickup, dayCount).windowStart) <= now) dayCount += daysInWeek;
  return shiftWindows(schedule, dayCount);
}

function shiftWindow(stop: Stop, dayCount: number): Stop {
  const shiftTime = (time: string): string =>
    new Date(addDays(time, dayCount, { in: tz(stop.timeZone) })).toISOString();
  return { ...stop, windowStart: shiftTime(stop.windowStart), windowEnd: shiftTime(stop.windowEnd) };
}
