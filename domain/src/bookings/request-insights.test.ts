import { expect, test } from 'vitest';

import { calculatePaymentRecord } from './request-insights';

function calculateAverage(paidDates) {
  const invoices = paidDates.map((paidDate) => ({
    issueDate: '2027-03-20',
    dueDate: '2027-04-03',
    paidDate,
  }));
  return calculatePaymentRecord(invoices, 0).averageDayCount;
}

test('averages the calendar days from issue to payment', () => {
  expect(calculateAverage(['2027-03-20', '2027-03-30', '2027-04-10'])).toBe(10);
});

test('has no average under 3 paid invoices', () => {
  expect(calculateAverage(['2027-03-21', '2027-03-22'])).toBeNull();
});

test('counts a payment in advance as 0 days', () => {
  expect(calculateAverage(['2027-03-01', '2027-03-23', '2027-03-23'])).toBe(2);
});
