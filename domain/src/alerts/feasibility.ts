import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Stop } from '../deliveries/stops.schemas';
import { calculateDrivingHours, calculateTravelHours, type Haul } from '../tracking/driving-time';

export interface PlannedHaul extends Haul {
  distanceKm: number;
  pickup: Pick<Stop, 'country' | 'windowStart'>;
  dropoff: Pick<Stop, 'country' | 'windowEnd'>;
}

export interface ScheduleConflict {
  earliestArrival: string;
  drivingMs: number;
  /** Statutory breaks and daily rests. */
  pauseMs: number;
}

/** Returns null when one rested driver who leaves as early as possible arrives within the drop-off window. */
export function findScheduleConflict(haul: PlannedHaul, now: Date): ScheduleConflict | null {
  const departureMs = Math.max(now.getTime(), Date.parse(haul.pickup.windowStart));
  const travelMs = convertHoursToMs(calculateTravelHours(haul, haul.distanceKm));
  if (departureMs + travelMs <= Date.parse(haul.dropoff.windowEnd)) return null;

  const drivingMs = convertHoursToMs(calculateDrivingHours(haul, haul.distanceKm));
  return {
    earliestArrival: new Date(departureMs + travelMs).toISOString(),
    drivingMs,
    pauseMs: travelMs - drivingMs,
  };
}

/** Rounds to whole minutes, so that a window that ends at the displayed earliest arrival is feasible. */
function convertHoursToMs(hours: number): number {
  return Math.round((hours * millisecondsInHour) / millisecondsInMinute) * millisecondsInMinute;
}
