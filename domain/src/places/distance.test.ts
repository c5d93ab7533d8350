import fc from 'fast-check';
import { expect, test } from 'vitest';

import { calculateGreatCircleKm, calculateRoadDistanceKm, isKnownPosition } from './distance';

const points = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('estimates 620.6 km by road from Warsaw to Berlin', () => {
  const distanceKm = calculateRoadDistanceKm({ lat: 52.2297, lng: 21.0122 }, { lat: 52.52, lng: 13.405 });

  expect(distanceKm).toBe(620.6);
});

test('measures across the antimeridian', () => {
  expect(calculateGreatCircleKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.2, 1);
});

test('rounds 1.2 times the great circle to 0.1 km', () => {
  const property = fc.property(points, points, (from, to) => {
    const distanceKm = calculateRoadDistanceKm(from, to);
    expect(String(distanceKm)).toMatch(/^\d+(\.\d)?$/);
    expect(Math.abs(distanceKm - 1.2 * calculateGreatCircleKm(from, to))).toBeLessThan(0.0501);
  });

  fc.assert(property, { seed: 1 });
});

test('gives a distance between antipodes', () => {
  const property = fc.property(fc.integer({ min: 0, max: 900 }), (tenths) => {
    const distanceKm = calculateGreatCircleKm({ lat: tenths / 10, lng: 0 }, { lat: -tenths / 10, lng: 180 });
    expect(distanceKm).toBeCloseTo(20_015, 0);
  });

  fc.assert(property, { seed: 1 });
});

test.each([
  [0, 0, false],
  [0, 9.5, true],
  [51.5, 0, true],
])('treats %s, %s as a known position: %s', (lat, lng, expected) => {
  expect(isKnownPosition({ lat, lng })).toBe(expected);
});
