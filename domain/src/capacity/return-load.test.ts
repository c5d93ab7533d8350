import { expect, test } from 'vitest';

import { calculateEmptyKmSaved } from './return-load';

const WARSAW = { lat: 52.22977, lng: 21.01178 };
const BERLIN = { lat: 52.52437, lng: 13.41053 };
const LISBON = { lat: 38.71667, lng: -9.13333 };

test('saves the whole return when the load goes from the end of the job to the base', () => {
  expect(calculateEmptyKmSaved({ jobEnd: BERLIN, base: WARSAW }, { pickup: BERLIN, dropoff: WARSAW })).toBe(
    620,
  );
});

test('saves nothing when the load leads away from the base', () => {
  expect(calculateEmptyKmSaved({ jobEnd: BERLIN, base: WARSAW }, { pickup: BERLIN, dropoff: LISBON })).toBe(
    0,
  );
});
