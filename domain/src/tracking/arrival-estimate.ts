import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Delivery } from '../deliveries/deliveries.schemas';
import type { Stop } from '../deliveries/stops.schemas';
import type { TimelineEvent } from '../deliveries/timeline.schemas';
import { calculateRoadDistanceKm } from '../places/distance';
import { calculateDrivingHours, calculatePauseHours, calculateTravelHours } from './driving-time';
import { isPositionLive } from './signal-state';
import type { Position } from './tracking.schemas';
import { getStatusTime } from './trip-history';

/** Drivers stop at the last good parking area, up to this long before a pause is due. */
const EARLY_PAUSE_HOURS = 1;

export interface EstimatedDelivery extends Pick<Delivery, 'status' | 'truckType' | 'distanceKm' | 'lastPos'> {
  pickup: Pick<Stop, 'country' | 'windowStart'>;
  dropoff: Pick<Stop, 'country' | 'lat' | 'lng' | 'windowEnd'>;
  timeline: Pick<TimelineEvent, 'type' | 'at'>[];
}

export interface ArrivalEstimate {
  /** Never earlier than now. */
  at: string;
  remainingKm: number;
  /** Minutes after the end of the drop-off window. 0 means on time. */
  lateMinutes: number;
}

/** Estimates the arrival at drop-off of a truck that is at pickup or in transit. Null means no estimate. */
export function estimateArrival(delivery: EstimatedDelivery, now: Date): ArrivalEstimate | null {
  const { status, lastPos, pickup, dropoff, distanceKm } = delivery;

  if (status === 'atPickup') {
    const departureMs = Math.max(now.getTime(), Date.parse(pickup.windowStart));
    const travelMs = calculateTravelHours(delivery, distanceKm) * millisecondsInHour;
    return createEstimate(delivery, departureMs + travelMs, distanceKm);
  }
  if (status !== 'inTransit' || lastPos === null) return null;

  const remainingKm = calculateRoadDistanceKm(lastPos, dropoff);
  const remainingMs = calculateRemainingHours(delivery, lastPos, remainingKm) * millisecondsInHour;
  const arrivalMs = Date.parse(lastPos.at) + remainingMs;
  // A silent truck that should have arrived by now could be anywhere.
  if (arrivalMs < now.getTime() && !isPositionLive(lastPos, now)) return null;
  return createEstimate(delivery, Math.max(arrivalMs, now.getTime()), remainingKm);
}

/** Without tachograph data, the driving done so far is inferred from the distance covered. */
function calculateRemainingHours(
  delivery: EstimatedDelivery,
  position: Position,
  remainingKm: number,
): number {
  const departedAt = getStatusTime(delivery.timeline, 'inTransit') ?? position.at;
  const elapsedHours = Math.max(0, Date.parse(position.at) - Date.parse(departedAt)) / millisecondsInHour;
  const coveredKm = Math.max(0, delivery.distanceKm - remainingKm);
  const drivenHours = Math.min(elapsedHours, calculateDrivingHours(delivery, coveredKm));
  const remainingHours = calculateDrivingHours(delivery, remainingKm);

  // Time spent standing counts toward the pauses that are due by now, and not toward later ones.
  const duePauseHours = calculatePauseHours(
    delivery,
    drivenHours + Math.min(EARLY_PAUSE_HOURS, remainingHours),
  );
  const takenPauseHours = Math.max(
    calculatePauseHours(delivery, drivenHours),
    Math.min(duePauseHours, elapsedHours - drivenHours),
  );
  return remainingHours + calculatePauseHours(delivery, drivenHours + remainingHours) - takenPauseHours;
}

function createEstimate(
  { dropoff }: EstimatedDelivery,
  arrivalMs: number,
  remainingKm: number,
): ArrivalEstimate {
  const lateMinutes = Math.round((arrivalMs - Date.parse(dropoff.windowEnd)) / millisecondsInMinute);
  return { at: new Date(arrivalMs).toISOString(), remainingKm, lateMinutes: Math.max(0, lateMinutes) };
}
