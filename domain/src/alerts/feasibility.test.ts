import { expect, test } from 'vitest';

import { findScheduleConflict } from './feasibility';

const HOUR_MS = 3_600_000;
const PICKUP_MS = Date.parse('2027-01-11T06:00:00Z');

function getTimeAt(hours) {
  return new Date(PICKUP_MS + hours * HOUR_MS);
}

/** A rigid truck, which plans with 70 km/h. Times are hours after the pickup window starts. */
function buildHaul({ drivingHours, windowEnd }) {
  return {
    truckType: 'rigid',
    distanceKm: drivingHours * 70,
    pickup: { country: 'PL', windowStart: getTimeAt(0).toISOString() },
    dropoff: { country: 'DE', windowEnd: getTimeAt(windowEnd).toISOString() },
  };
}

test('accepts a window that ends at the earliest arrival', () => {
  expect(findScheduleConflict(buildHaul({ drivingHours: 6, windowEnd: 6.75 }), getTimeAt(-24))).toBeNull();
});

test('refuses a window that leaves time for the driving and not for the break', () => {
  expect(findScheduleConflict(buildHaul({ drivingHours: 6, windowEnd: 6.5 }), getTimeAt(-24))).not.toBeNull();
});

test('gives the earliest arrival, with the driving and the rest that lead to it', () => {
  expect(findScheduleConflict(buildHaul({ drivingHours: 10, windowEnd: 12 }), getTimeAt(-24))).toEqual({
    earliestArrival: getTimeAt(21.75).toISOString(),
    drivingMs: 10 * HOUR_MS,
    pauseMs: 11.75 * HOUR_MS,
  });
});

test('departs now when the pickup window has already started', () => {
  const conflict = findScheduleConflict(buildHaul({ drivingHours: 4, windowEnd: 5 }), getTimeAt(2));

  expect(conflict.earliestArrival).toBe(getTimeAt(6).toISOString());
});
