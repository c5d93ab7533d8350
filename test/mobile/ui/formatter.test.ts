import { formatAge, formatTimeAgo } from '@fleetbook/mobile/src/ui/format/durations';
import { createFormatter } from '@fleetbook/mobile/src/ui/format/use-formatter';

import { createFakeClock } from '../../../dev/fakes/mobile/fake-clock';

const NOW = new Date('2027-01-11T09:00:00Z');
const MINUTE_MS = 60_000;

function createPhoneFormatter({ locale = 'en-GB', timeZone = 'Europe/Warsaw' } = {}) {
  return createFormatter({ locale, timeZone, country: null, currency: null }, createFakeClock(NOW));
}

test.each([
  ['en-GB', '1085.86', 'EUR', '€1,085.86'],
  ['de-DE', '1085.86', 'EUR', '1.085,86\u00a0€'],
  ['en-GB', '1000', 'HUF', 'HUF\u00a01,000.00'],
  ['en-US', '15516', 'JPY', '¥15,516'],
  ['en-GB', '999999999999.99', 'EUR', '€999,999,999,999.99'],
])('formats money in %s: %s %s', (locale, amount, currency, expected) => {
  expect(createPhoneFormatter({ locale }).formatMoney(amount, currency)).toBe(expected);
});

test('keeps the third decimal of a rate', () => {
  expect(createPhoneFormatter().formatRate('1.355', 'EUR')).toBe('€1.355/km');
});

test.each([
  [1, '1\u00a0pallet'],
  [1200, '1,200\u00a0pallets'],
])('counts %d as %j', (count, expected) => {
  expect(createPhoneFormatter().formatCount(count, 'pallet')).toBe(expected);
});

test("labels a time in a zone whose clocks differ from the phone's", () => {
  expect(createPhoneFormatter().formatTime('2027-01-11T08:00:00Z', 'Europe/Lisbon')).toBe(
    '08:00 Lisbon time',
  );
});

test('leaves out the label for another zone with the same clocks', () => {
  expect(createPhoneFormatter().formatTime('2027-01-11T08:00:00Z', 'Europe/Berlin')).toBe('09:00');
});

test('uses the 12-hour clock where the locale does', () => {
  expect(createPhoneFormatter({ locale: 'en-US' }).formatTime('2027-01-11T14:20:00Z')).toMatch(/^3:20\sPM$/);
});

test('keeps the day of a calendar date west of Greenwich', () => {
  const formatter = createPhoneFormatter({ timeZone: 'America/Los_Angeles' });

  expect(formatter.formatCalendarDate('2027-03-31')).toBe('31 Mar');
});

test('adds the year to a date in another year', () => {
  expect(createPhoneFormatter().formatCalendarDate('2026-12-30')).toBe('30 Dec 2026');
});

test('counts days by the calendar of the given zone', () => {
  expect(createPhoneFormatter().formatShortDayTime('2027-01-11T23:30:00Z', 'Europe/Warsaw')).toBe(
    'Tue 00:30',
  );
});

test.each([
  ['2027-01-11T13:00:00Z', '2027-01-11T16:00:00Z', 'Today 14:00–17:00'],
  ['2027-01-12T07:00:00Z', '2027-01-12T09:00:00Z', 'Tue 08:00–10:00'],
  ['2027-01-12T21:00:00Z', '2027-01-13T05:00:00Z', 'Tue 22:00 – Wed 06:00'],
  ['2027-01-25T07:00:00Z', '2027-01-25T09:00:00Z', '25 Jan, 08:00–10:00'],
])('formats the window from %s to %s as %j', (start, end, expected) => {
  expect(createPhoneFormatter().formatWindow(start, end)).toBe(expected);
});

test.each([
  [130, '2\u00a0h\u00a010\u00a0min'],
  [59.9, '1\u00a0h'],
  [45, '45\u00a0min'],
  [76 * 60, '3\u00a0d\u00a04\u00a0h'],
  [-5, '0\u00a0min'],
])('formats %d minutes as %j', (minuteCount, expected) => {
  expect(createPhoneFormatter().formatDuration(minuteCount * MINUTE_MS)).toBe(expected);
});

test.each([
  ['2027-01-11T08:59:48Z', '12\u00a0s'],
  ['2027-01-11T08:53:10Z', '6\u00a0min'],
  ['2027-01-11T05:30:00Z', '3\u00a0h'],
  ['2035-01-01T00:00:00Z', '0\u00a0s'],
])('formats the age of %s as %j', (timestamp, expected) => {
  expect(formatAge(timestamp, NOW)).toBe(expected);
});

test.each([
  ['2027-01-11T08:59:51Z', 'just now'],
  ['2027-01-11T08:59:50Z', '10\u00a0s ago'],
])('describes %s as %j', (timestamp, expected) => {
  expect(formatTimeAgo(timestamp, NOW)).toBe(expected);
});
