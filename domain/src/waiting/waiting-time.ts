import { millisecondsInHour } from 'date-fns/constants';

import { type Stop, type StopKind, stopKindSchema } from '../deliveries/stops.schemas';
import type { TimelineEvent } from '../deliveries/timeline.schemas';
import { getStatusTime } from '../tracking/trip-history';
import type { StopVisit } from './waiting.schemas';

export const FREE_WAITING_HOURS = 2;
export const BILLING_INTERVAL_MS = millisecondsInHour / 4;

const STOP_STATUSES = {
  pickup: { arrival: 'atPickup', departure: 'inTransit' },
  dropoff: { arrival: 'atDropoff', departure: 'delivered' },
} as const;

interface Trip extends Record<StopKind, Pick<Stop, 'windowStart' | 'windowEnd'>> {
  timeline: Pick<TimelineEvent, 'type' | 'at'>[];
}

/** Returns the visits that have ended, pickup first. */
export function getCompletedVisits(trip: Trip): StopVisit[] {
  return stopKindSchema.options.flatMap((stopKind) => {
    const leftAt = getStatusTime(trip.timeline, STOP_STATUSES[stopKind].departure);
    return leftAt === undefined ? [] : (calculateVisit(trip, stopKind, leftAt) ?? []);
  });
}

/** Returns the visit as it would be if the truck left at `leftAt`, or undefined before the arrival. */
export function calculateVisit(trip: Trip, stopKind: StopKind, leftAt: string): StopVisit | undefined {
  const arrivedAt = getStatusTime(trip.timeline, STOP_STATUSES[stopKind].arrival);
  if (arrivedAt === undefined) return undefined;

  const { windowStart, windowEnd } = trip[stopKind];
  const isLateArrival = Date.parse(arrivedAt) > Date.parse(windowEnd);
  const countedFrom = Date.parse(arrivedAt) > Date.parse(windowStart) ? arrivedAt : windowStart;
  const excessMs = Date.parse(leftAt) - Date.parse(countedFrom) - FREE_WAITING_HOURS * millisecondsInHour;
  const intervalCount = isLateArrival ? 0 : Math.max(0, Math.floor(excessMs / BILLING_INTERVAL_MS));
  const billableHours = (intervalCount * BILLING_INTERVAL_MS) / millisecondsInHour;
  return { stopKind, arrivedAt, countedFrom, leftAt, isLateArrival, billableHours };
}
