import type { TruckType } from '@fleetbook/domain/fleet/trucks.schemas';
import { calculateRoadDistanceKm } from '@fleetbook/domain/places/distance';
import type { Place } from '@fleetbook/domain/places/places.schemas';
import { calculateTravelHours } from '@fleetbook/domain/tracking/driving-time';
import { millisecondsInHour } from 'date-fns/constants';

import { addCalendarDays } from '../../../ui/format/wall-clock';

// All times here are wall-clock times. A suggestion is rough, so it ignores time zone differences.

const WINDOW_HOURS = 4;
const LOADING_HOURS = 2;
const OPENING_TIME = '08:00';
const LATEST_START_TIME = '16:00';

/** The morning of the next working day. */
export function suggestPickupStart(today: string): string {
  const tomorrow = addCalendarDays(today, 1);
  const isWeekend = [0, 6].includes(new Date(tomorrow).getUTCDay());
  return isWeekend ? suggestPickupStart(tomorrow) : `${tomorrow}T${OPENING_TIME}`;
}

export function suggestWindowEnd(windowStart: string): string {
  return addHours(windowStart, WINDOW_HOURS);
}

/** The first time in working hours at which the truck can be there. */
export function suggestDropoffStart(
  pickupStart: string,
  { pickup, dropoff, truckType }: { pickup: Place | null; dropoff: Place | null; truckType: TruckType },
): string {
  const travelHours =
    pickup && dropoff
      ? calculateTravelHours({ pickup, dropoff, truckType }, calculateRoadDistanceKm(pickup, dropoff))
      : WINDOW_HOURS;
  const arrival = addHours(pickupStart, Math.ceil(LOADING_HOURS + travelHours));

  const [date, time] = [arrival.slice(0, 10), arrival.slice(11)];
  if (time < OPENING_TIME) return `${date}T${OPENING_TIME}`;
  return time > LATEST_START_TIME ? `${addCalendarDays(date, 1)}T${OPENING_TIME}` : arrival;
}

function addHours(wallClock: string, hourCount: number): string {
  return new Date(Date.parse(`${wallClock}:00Z`) + hourCount * millisecondsInHour).toISOString().slice(0, 16);
}
