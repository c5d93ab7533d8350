import { calculateRoadDistanceKm, type Coordinates } from '@fleetbook/domain/places/distance';

import { addCalendarDays } from '../../../ui/format/wall-clock';

// All times here are wall-clock times. A suggestion is rough, so it ignores time zone differences.

const HOUR_MS = 3_600_000;
const WINDOW_HOURS = 4;
const LOADING_HOURS = 2;
const DAILY_DRIVING_HOURS = 9;
const DAILY_REST_HOURS = 11;
const AVERAGE_SPEED_KPH = 65;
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
  pickup: { windowStart: string; place: Coordinates | null },
  destination: Coordinates | null,
): string {
  const drivingHours =
    pickup.place && destination
      ? calculateRoadDistanceKm(pickup.place, destination) / AVERAGE_SPEED_KPH
      : WINDOW_HOURS;
  const restHours = Math.floor(drivingHours / DAILY_DRIVING_HOURS) * DAILY_REST_HOURS;
  const arrival = addHours(pickup.windowStart, Math.ceil(LOADING_HOURS + drivingHours + restHours));

  const [date, time] = [arrival.slice(0, 10), arrival.slice(11)];
  if (time < OPENING_TIME) return `${date}T${OPENING_TIME}`;
  return time > LATEST_START_TIME ? `${addCalendarDays(date, 1)}T${OPENING_TIME}` : arrival;
}

function addHours(wallClock: string, hourCount: number): string {
  return new Date(Date.parse(`${wallClock}:00Z`) + hourCount * HOUR_MS).toISOString().slice(0, 16);
}
