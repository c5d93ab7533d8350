import { expect, test } from 'vitest';

import { calculateFreightDifference, checkWaitingLines, getExtraLines } from './invoice-check';

const FREIGHT = { label: 'Freight', qty: 1, unitPrice: '800.00' };
const WAITING = { label: 'Waiting', qty: 1.5, unitPrice: '30.00', waitingStop: 'dropoff' };
const TOLLS = { label: 'Tolls', qty: 1, unitPrice: '64.20' };

function buildInvoice(lines) {
  return { lines, bookedPrice: '800.00', currency: 'EUR' };
}

/** The record holds 1.5 billable hours at drop-off and none at pickup. */
function getWaitingDifferences(lines, waitingRatePerHour = '30.00') {
  const stops = [
    { stopKind: 'pickup', billableHours: 0 },
    { stopKind: 'dropoff', billableHours: 1.5 },
  ];
  const checks = checkWaitingLines(buildInvoice(lines), { waitingRatePerHour, stops });
  return checks.map(({ difference }) => difference.toFixed(2));
}

test('takes the first line that is not waiting time as the freight', () => {
  expect(calculateFreightDifference(buildInvoice([WAITING, FREIGHT, TOLLS])).toFixed(2)).toBe('0.00');
});

test('lists the remaining lines as extra', () => {
  expect(getExtraLines(buildInvoice([FREIGHT, WAITING, TOLLS]))).toEqual([TOLLS]);
});

test.each([
  ['the recorded hours at the booked rate', [WAITING], '0.00'],
  ['more hours than recorded', [{ ...WAITING, qty: 2 }], '15.00'],
  ['a lower rate than booked', [{ ...WAITING, unitPrice: '20.00' }], '-15.00'],
  ['the same stop billed twice', [WAITING, WAITING], '45.00'],
  ['a stop without billable waiting', [{ ...WAITING, waitingStop: 'pickup' }], '45.00'],
])('calculates the difference for %s', (_title, lines, expectedDifference) => {
  expect(getWaitingDifferences([FREIGHT, ...lines])).toEqual([expectedDifference]);
});

test('reports the whole amount when the booking has no waiting rate', () => {
  expect(getWaitingDifferences([FREIGHT, WAITING], null)).toEqual(['45.00']);
});
