import fc from 'fast-check';
import { expect, test } from 'vitest';

import { estimateArrival } from './arrival-estimate';

const DEPARTURE_MS = Date.parse('2027-01-11T06:00:00Z');
const SPEED_KPH = 70;
const ROAD_KM_PER_DEGREE = 111.195 * 1.2;

function getTimeAt(hours) {
  return new Date(DEPARTURE_MS + hours * 3_600_000);
}

/** A rigid truck that drives due north. All values are hours of driving, or hours since departure. */
function buildDelivery({ total, driven = 0, elapsed = driven, windowEnd = 100 }) {
  const lat = 60 - ((total - driven) * SPEED_KPH) / ROAD_KM_PER_DEGREE;
  return {
    status: 'inTransit',
    truckType: 'rigid',
    distanceKm: total * SPEED_KPH,
    pickup: { country: 'PL', windowStart: getTimeAt(0).toISOString() },
    dropoff: { country: 'FI', lat: 60, lng: 20, windowEnd: getTimeAt(windowEnd).toISOString() },
    lastPos: { lat, lng: 20, speedKph: null, heading: null, at: getTimeAt(elapsed).toISOString() },
    timeline: ['atPickup', 'inTransit'].map((type) => ({ type, at: getTimeAt(0).toISOString() })),
  };
}

function getArrivalHours(estimate) {
  return (Date.parse(estimate.at) - DEPARTURE_MS) / 3_600_000;
}

test.each([
  { title: 'adds the break that lies ahead', total: 6, driven: 0, elapsed: 0, expected: 6.75 },
  {
    title: 'counts the driving already done toward the break',
    total: 6,
    driven: 4,
    elapsed: 4,
    expected: 6.75,
  },
  { title: 'does not add a break that is behind', total: 6, driven: 5, elapsed: 5.75, expected: 6.75 },
  { title: 'holds still during the daily rest', total: 10, driven: 8.7, elapsed: 15, expected: 21.75 },
  { title: 'does not count an early delay as a rest', total: 10, driven: 1, elapsed: 3, expected: 23.75 },
])('$title', ({ expected, ...trip }) => {
  const estimate = estimateArrival(buildDelivery(trip), getTimeAt(trip.elapsed));

  expect(getArrivalHours(estimate)).toBeCloseTo(expected, 2);
});

test('is on time when the arrival is before the end of the window', () => {
  expect(estimateArrival(buildDelivery({ total: 2, windowEnd: 3 }), getTimeAt(0)).lateMinutes).toBe(0);
});

test('gives the minutes after the end of the window', () => {
  expect(estimateArrival(buildDelivery({ total: 2, windowEnd: 4 / 3 }), getTimeAt(0)).lateMinutes).toBe(40);
});

test('does not let a truck at pickup leave before the window starts', () => {
  const delivery = { ...buildDelivery({ total: 2 }), status: 'atPickup', lastPos: null };

  expect(getArrivalHours(estimateArrival(delivery, getTimeAt(-3)))).toBeCloseTo(2, 2);
});

test('gives no estimate in transit without a position', () => {
  expect(estimateArrival({ ...buildDelivery({ total: 2 }), lastPos: null }, getTimeAt(0))).toBeNull();
});

test('gives no estimate for a silent truck that should have arrived', () => {
  expect(estimateArrival(buildDelivery({ total: 2, driven: 1 }), getTimeAt(3))).toBeNull();
});

test('never gives a time in the past', () => {
  const hours = fc.double({ min: 0, max: 40, noNaN: true });
  const trip = fc.record({ total: hours, driven: hours, elapsed: hours });

  fc.assert(
    fc.property(trip, hours, (tripHours, nowHours) => {
      const now = getTimeAt(nowHours);
      const estimate = estimateArrival(buildDelivery(tripHours), now);
      return estimate === null || new Date(estimate.at) >= now;
    }),
    { seed: 1 },
  );
});
