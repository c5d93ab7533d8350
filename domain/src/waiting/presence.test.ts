import { expect, test } from 'vitest';

import { assessPresence } from './presence';

const GATE = { lat: 52.3, lng: 21, isTownCentre: false };
const TOWN_CENTRE = { ...GATE, isTownCentre: true };
const KM_PER_DEGREE = 111.2;

function getTimestamp(minutes) {
  return new Date(Date.UTC(2027, 0, 11, 8, minutes)).toISOString();
}

const VISIT = { arrivedAt: getTimestamp(0), countedFrom: getTimestamp(0), leftAt: getTimestamp(180) };

/** One ping every 5 minutes, `distanceKm` north of the pin. */
function buildPings(startMinutes, endMinutes, distanceKm, accuracyMeters = 10) {
  return Array.from({ length: (endMinutes - startMinutes) / 5 }, (_, index) => ({
    lat: GATE.lat + distanceKm / KM_PER_DEGREE,
    lng: GATE.lng,
    at: getTimestamp(startMinutes + 5 * index),
    accuracyMeters,
  }));
}

test('confirms a truck that stayed near the pin', () => {
  expect(assessPresence(GATE, VISIT, buildPings(0, 180, 0.4))).toBe('confirmed');
});

test('tolerates one silent quarter hour in three hours', () => {
  expect(assessPresence(GATE, VISIT, [...buildPings(0, 60, 0), ...buildPings(75, 180, 0)])).toBe('confirmed');
});

test('does not confirm a visit with an hour of silence', () => {
  expect(assessPresence(GATE, VISIT, buildPings(60, 180, 0))).toBe('incomplete');
});

test('reports a truck that was elsewhere for the first hour', () => {
  expect(assessPresence(GATE, VISIT, [...buildPings(0, 60, 12), ...buildPings(60, 180, 0)])).toBe(
    'elsewhere',
  );
});

test('ignores where the truck was before the window started', () => {
  const visit = { ...VISIT, arrivedAt: getTimestamp(-120) };

  expect(assessPresence(GATE, visit, [...buildPings(-120, 0, 12), ...buildPings(0, 180, 0)])).toBe(
    'confirmed',
  );
});

test('has no location without pings', () => {
  expect(assessPresence(GATE, VISIT, [])).toBe('noLocation');
});

test('ignores approximate positions', () => {
  expect(assessPresence(GATE, VISIT, buildPings(0, 180, 3, 5000))).toBe('noLocation');
});

test('confirms only the town when the pin is its centre', () => {
  expect(assessPresence(TOWN_CENTRE, VISIT, buildPings(0, 180, 9))).toBe('townOnly');
});

test('reports a truck that moved between two sites in the town', () => {
  const pings = [...buildPings(0, 60, 2), ...buildPings(60, 180, 9)];

  expect(assessPresence(TOWN_CENTRE, VISIT, pings)).toBe('elsewhere');
});

test('reports a truck that stood far from the town', () => {
  expect(assessPresence(TOWN_CENTRE, VISIT, buildPings(0, 180, 40))).toBe('elsewhere');
});
