import { expect, test } from 'vitest';

import { calculateOnTimePercent, comparePunctuality, isOnTime } from './carrier-record';

function buildRecord(onTimeCount, deliveredCount) {
  return { onTimeCount, deliveredCount, handedBackCount: 0 };
}

test.each([
  [4, 4, null],
  [4, 5, 80],
  [999, 1000, 99],
])('rates %i on-time jobs of %i as %s percent', (onTimeCount, deliveredCount, expected) => {
  expect(calculateOnTimePercent(buildRecord(onTimeCount, deliveredCount))).toBe(expected);
});

test('orders the carrier with more jobs first at an equal percentage', () => {
  expect(comparePunctuality(buildRecord(40, 40), buildRecord(5, 5))).toBeLessThan(0);
});

test.each([
  ['2027-01-11T17:00:00Z', true],
  ['2027-01-11T17:00:01Z', false],
])('for a window that ends at 17:00, an arrival at %s is on time: %s', (arrivedAt, expected) => {
  expect(isOnTime({ windowEnd: '2027-01-11T17:00:00Z' }, new Date(arrivedAt))).toBe(expected);
});
