import fc from 'fast-check';
import { expect, test } from 'vitest';

import { calculateBoundingBoxes } from './bounding-boxes';
import { calculateGreatCircleKm } from './distance';

function isCovered(boxes, { lat, lng }) {
  return boxes.some(
    ({ west, south, east, north }) => lng >= west && lng <= east && lat >= south && lat <= north,
  );
}

function createDegrees(limit) {
  return fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((thousandths) => thousandths / 1000);
}

test('leaves out a point well beyond the radius', () => {
  const boxes = calculateBoundingBoxes({ lat: 52, lng: 21 }, 150);

  expect(isCovered(boxes, { lat: 52, lng: 24 })).toBe(false);
});

test('covers both sides of the antimeridian', () => {
  const boxes = calculateBoundingBoxes({ lat: -17, lng: 179.8 }, 150);

  expect(isCovered(boxes, { lat: -17, lng: -179.5 })).toBe(true);
});

test('covers the far side of a pole', () => {
  const boxes = calculateBoundingBoxes({ lat: 89.5, lng: 10 }, 150);

  expect(isCovered(boxes, { lat: 89.5, lng: -170 })).toBe(true);
});

test('covers every point within the radius', () => {
  const centres = fc.record({ lat: createDegrees(88), lng: createDegrees(180) });
  const property = fc.property(
    centres,
    createDegrees(2),
    createDegrees(5),
    (centre, latOffset, lngOffset) => {
      const point = { lat: centre.lat + latOffset, lng: ((centre.lng + lngOffset + 540) % 360) - 180 };
      fc.pre(calculateGreatCircleKm(centre, point) <= 150);
      return isCovered(calculateBoundingBoxes(centre, 150), point);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 2000 });
});
