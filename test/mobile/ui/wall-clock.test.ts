import { addCalendarDays, toTimestamp, toWallClock } from '@fleetbook/mobile/src/ui/format/wall-clock';

test.each([
  ['2027-01-11T08:00', 'Europe/Lisbon', '2027-01-11T08:00:00.000Z'],
  ['2027-07-11T08:00', 'Europe/Warsaw', '2027-07-11T06:00:00.000Z'],
  ['2027-03-28T03:00', 'Europe/Warsaw', '2027-03-28T01:00:00.000Z'],
  ['2027-01-11T00:00', 'Asia/Kathmandu', '2027-01-10T18:15:00.000Z'],
  ['2027-01-11T23:30', 'America/Los_Angeles', '2027-01-12T07:30:00.000Z'],
])('converts %s in %s to %s', (wallClock, timeZone, expected) => {
  expect(toTimestamp(wallClock, timeZone)).toBe(expected);
});

test('has no timestamp for a time that daylight saving skips', () => {
  expect(toTimestamp('2027-03-28T02:30', 'Europe/Warsaw')).toBeUndefined();
});

test('resolves a repeated time to its first occurrence', () => {
  expect(toTimestamp('2027-10-31T02:30', 'Europe/Warsaw')).toBe('2027-10-31T00:30:00.000Z');
});

test('has no timestamp for an empty field', () => {
  expect(toTimestamp('', 'Europe/Warsaw')).toBeUndefined();
});

test('writes midnight as hour 00 of the new day', () => {
  expect(toWallClock('2027-01-10T23:00:00Z', 'Europe/Warsaw')).toBe('2027-01-11T00:00');
});

test('adds calendar days across a daylight saving change', () => {
  expect(addCalendarDays('2027-03-27', 5)).toBe('2027-04-01');
});
