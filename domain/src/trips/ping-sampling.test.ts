import { expect, test } from 'vitest';

import { selectPings } from './ping-sampling';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

function buildFix(seconds, meters = 0) {
  const at = new Date(Date.parse('2027-01-11T08:00:00Z') + seconds * 1000).toISOString();
  return { lat: 52 + meters / METERS_PER_DEGREE_OF_LATITUDE, lng: 21, at };
}

test.each([
  ['keeps a fix 30 s later at the same position', buildFix(30), 1],
  ['keeps a fix 101 m away after 4 s', buildFix(4, 101), 1],
  ['drops a fix 29 s later and 99 m away', buildFix(29, 99), 0],
  ['drops a fix at 0, 0', { ...buildFix(60), lat: 0, lng: 0 }, 0],
  ['drops a fix without a latitude', { ...buildFix(60), lat: NaN }, 0],
])('%s', (_title, fix, expectedCount) => {
  expect(selectPings([fix], buildFix(0))).toHaveLength(expectedCount);
});

test('measures from the last kept fix and not from the last received one', () => {
  const fixes = [buildFix(0), buildFix(2, 60), buildFix(4, 120), buildFix(6, 180)];

  expect(selectPings(fixes, null)).toEqual([fixes[0], fixes[2]]);
});

test('keeps a correct fix after one dated 2035', () => {
  expect(selectPings([buildFix(0)], { ...buildFix(0), at: '2035-01-01T00:00:00Z' })).toHaveLength(1);
});
