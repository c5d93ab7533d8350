import { expect, test } from 'vitest';

import { calculatePauseHours } from './driving-time';

function buildHaul(truckType, pickupCountry, dropoffCountry = pickupCountry) {
  return { truckType, pickup: { country: pickupCountry }, dropoff: { country: dropoffCountry } };
}

test.each([
  ['PL', 0, 0],
  ['PL', 4.5, 4.5],
  ['PL', 6, 6.75],
  ['PL', 9, 9.75],
  ['PL', 10, 21.75],
  ['PL', 20, 43.5],
  ['US', 8, 8],
  ['US', 10, 10.5],
  ['US', 12, 22.5],
])('in %s, %d hours of driving take %d hours', (country, drivingHours, expectedHours) => {
  expect(drivingHours + calculatePauseHours(buildHaul('tractor', country), drivingHours)).toBe(expectedHours);
});

test('plans no statutory pause for a van within one country', () => {
  expect(calculatePauseHours(buildHaul('van', 'PL'), 6)).toBe(0);
});

test('plans the statutory pauses for a van that crosses a border', () => {
  expect(calculatePauseHours(buildHaul('van', 'PL', 'DE'), 6)).toBe(0.75);
});
