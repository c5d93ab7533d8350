import { expect, test } from 'vitest';

import { readDate, splitDateTime } from './cell-dates';

test.each([
  '2027-04-03',
  '2027/4/3',
  '20270403',
  '3 Apr 2027',
  '03-APR-27',
  'April 3, 2027',
  'Saturday, 3rd of April 2027',
])('reads %s as one date in either order', (text) => {
  expect(readDate(text)).toEqual({ dayFirst: '2027-04-03', monthFirst: '2027-04-03' });
});

test.each(['03/04/2027', '3.4.2027', '03-04-27'])('gives two readings of %s', (text) => {
  expect(readDate(text)).toEqual({ dayFirst: '2027-04-03', monthFirst: '2027-03-04' });
});

test.each([
  ['25/04/2027', { dayFirst: '2027-04-25' }],
  ['4/25/27', { monthFirst: '2027-04-25' }],
])('gives the only valid reading of %s', (text, expected) => {
  expect(readDate(text)).toEqual(expected);
});

test.each(['2027-02-30', '13/13/2027', '3 April', 'tomorrow', '8'])('gives no reading of %s', (text) => {
  expect(readDate(text)).toEqual({});
});

test.each([
  ['8:00', { dateText: '', time: '08:00' }],
  ['8.30', { dateText: '', time: '08:30' }],
  ['2 pm', { dateText: '', time: '14:00' }],
  ['24:00', { dateText: '', time: '23:59' }],
  ['4/25/2027 12:15:00 AM', { dateText: '4/25/2027', time: '00:15' }],
  ['2027-04-03T08:00:00.000Z', { dateText: '2027-04-03', time: '08:00', offset: 'Z' }],
  ['2027-04-03 08:00+02:00', { dateText: '2027-04-03', time: '08:00', offset: '+02:00' }],
  ['03.04.27', { dateText: '03.04.27' }],
  ['46450', { dateText: '2027-03-04' }],
  ['46450.7083333333', { dateText: '2027-03-04', time: '17:00' }],
  ['0.25', { dateText: '0.25' }],
  ['25:00', { dateText: '25:00' }],
])('splits %s into its date and time', (text, expected) => {
  expect(splitDateTime(text)).toEqual(expected);
});
