import { expect, test } from 'vitest';

import { getCompletedVisits } from './waiting-time';

function getTimestamp(time) {
  return `2027-01-11T${time}:00.000Z`;
}

/** Both windows are 08:00 to 10:00. Each event is `[type, time]`. */
function getVisits(...events) {
  const stop = { windowStart: getTimestamp('08:00'), windowEnd: getTimestamp('10:00') };
  const timeline = events.map(([type, time]) => ({ type, at: getTimestamp(time) }));
  return getCompletedVisits({ pickup: stop, dropoff: stop, timeline });
}

test.each([
  ['nothing within the 2 free hours', '08:30', '10:30', 0],
  ['nothing for an incomplete first quarter hour', '08:30', '10:44', 0],
  ['the first complete quarter hour', '08:30', '10:45', 0.25],
  ['quarter hours rounded down', '08:30', '12:14', 1.5],
  ["from the window's start after an early arrival", '05:00', '11:00', 1],
  ["after an arrival at the window's last minute", '10:00', '13:00', 1],
  ['nothing after a late arrival', '10:01', '18:00', 0],
  ['nothing for a visit that ended before the window', '03:00', '07:00', 0],
])('bills %s', (_title, arrivalTime, departureTime, expectedHours) => {
  const [visit] = getVisits(['atPickup', arrivalTime], ['inTransit', departureTime]);

  expect(visit.billableHours).toBe(expectedHours);
});

test('gives each stop its own free hours', () => {
  const visits = getVisits(
    ['atPickup', '08:00'],
    ['inTransit', '09:30'],
    ['atDropoff', '10:00'],
    ['delivered', '12:30'],
  );

  expect(visits.map((visit) => visit.billableHours)).toEqual([0, 0.5]);
});

test('ignores an undone arrival', () => {
  const [visit] = getVisits(
    ['atPickup', '08:00'],
    ['arrivalUndone', '08:05'],
    ['atPickup', '09:30'],
    ['inTransit', '12:00'],
  );

  expect(visit.billableHours).toBe(0.5);
});

test("uses the driver's entry when the office recorded the same status first", () => {
  const [visit] = getVisits(['atPickup', '08:00'], ['inTransit', '12:00'], ['atPickup', '09:00']);

  expect(visit.billableHours).toBe(1);
});

test('has no completed visit while the truck is on site', () => {
  expect(getVisits(['atPickup', '08:00'])).toEqual([]);
});
