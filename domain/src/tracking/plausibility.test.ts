import { expect, test } from 'vitest';

import { applyPing } from './plausibility';

const [WARSAW, DUBAI, LISBON] = [21, 55, -9];

/** Applies pings at these longitudes, 30 seconds apart, and returns the marker's longitude. */
function followPings(longitudes) {
  const pings = longitudes.map((lng, index) => ({
    lat: 52,
    lng,
    at: new Date(index * 30_000).toISOString(),
  }));
  return pings.reduce((marker, ping) => applyPing(marker, ping).marker, null).lng;
}

test.each([
  ['ignores one outlier after the first fix', [WARSAW, DUBAI], WARSAW],
  ['replaces a lone first fix with two that agree', [DUBAI, WARSAW, WARSAW], WARSAW],
  ['ignores two outliers once it is confirmed', [WARSAW, WARSAW, DUBAI, DUBAI], WARSAW],
  ['replaces a confirmed position with three that agree', [DUBAI, DUBAI, WARSAW, WARSAW, WARSAW], WARSAW],
  ['ignores outliers that contradict each other', [WARSAW, DUBAI, LISBON, DUBAI, LISBON], WARSAW],
  ['ignores outliers that are not consecutive', [WARSAW, DUBAI, WARSAW, DUBAI, WARSAW, DUBAI], WARSAW],
])('the marker %s', (_behaviour, longitudes, expectedLongitude) => {
  expect(followPings(longitudes)).toBe(expectedLongitude);
});

test('a resent outlier does not confirm itself', () => {
  const outlier = { lat: 52, lng: DUBAI, at: '2027-01-11T10:00:06Z' };
  const { marker } = applyPing(
    applyPing(null, { lat: 52, lng: WARSAW, at: '2027-01-11T10:00:00Z' }).marker,
    outlier,
  );

  expect(applyPing(marker, outlier).marker.lng).toBe(WARSAW);
});
