import { expect, test } from 'vitest';

import { getSignalState } from './signal-state';

const NOW = new Date('2027-01-11T10:00:00Z');

test.each([
  ['live', 'on', '09:55:00'],
  ['live', 'on', '10:01:00'],
  ['stale', 'on', '09:54:59'],
  ['noPosition', 'unknown', null],
  ['notShared', 'off', null],
  ['notShared', 'off', '09:59:00'],
])('is %s at 10:00 with sharing %s and a position from %s', (expectedState, locationSharing, time) => {
  const position = time && { lat: 52, lng: 21, speedKph: null, heading: null, at: `2027-01-11T${time}Z` };

  expect(getSignalState({ locationSharing }, position, NOW)).toBe(expectedState);
});
