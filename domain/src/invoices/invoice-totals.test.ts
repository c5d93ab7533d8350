import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { calculateLineAmount, calculateTotals } from './invoice-totals';

const PROPERTY_OPTIONS = { seed: 16_931, numRuns: 300 };

const lineArbitrary = fc.record({
  qty: fc.integer({ min: 1, max: 5_000_000 }).map((thousandths) => thousandths / 1000),
  unitPrice: fc.integer({ min: 0, max: 1_000_000 }).map((cents) => new Big(cents).div(100).toFixed(2)),
});
const invoiceArbitrary = fc.record({
  lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 100, size: 'max' }),
  taxRate: fc.integer({ min: 0, max: 99_999 }).map((units) => new Big(units).div(100_000).toFixed()),
  currency: fc.constantFrom('EUR', 'HUF', 'JPY'),
});

function convertToMinorUnits(amount) {
  return BigInt(amount.replace('.', ''));
}

test('rounds each line before it applies the tax', () => {
  const line = { qty: 1.5, unitPrice: '10.01' };

  expect(calculateTotals([line, line], '0.23', 'EUR')).toEqual({
    subtotal: '30.04',
    tax: '6.91',
    total: '36.95',
  });
});

test('rounds half a cent up', () => {
  expect(calculateLineAmount({ qty: 100.3, unitPrice: '1.15' }, 'EUR')).toBe('115.35');
});

test('rounds yen to whole units', () => {
  expect(calculateTotals([{ qty: 100.1, unitPrice: '155' }], '0', 'JPY').total).toBe('15516');
});

test('gives lines and tax that add up to the total', () => {
  fc.assert(
    fc.property(invoiceArbitrary, ({ lines, taxRate, currency }) => {
      const { subtotal, tax, total } = calculateTotals(lines, taxRate, currency);

      const lineSum = lines.reduce(
        (sum, line) => sum + convertToMinorUnits(calculateLineAmount(line, currency)),
        0n,
      );
      expect(convertToMinorUnits(subtotal)).toBe(lineSum);
      expect(convertToMinorUnits(total)).toBe(lineSum + convertToMinorUnits(tax));
    }),
    PROPERTY_OPTIONS,
  );
});

test('gives a total of subtotal × (1 + taxRate), rounded half-up', () => {
  fc.assert(
    fc.property(invoiceArbitrary, ({ lines, taxRate, currency }) => {
      const { subtotal, total } = calculateTotals(lines, taxRate, currency);

      const factor = 100_000n + BigInt(Math.round(Number(taxRate) * 100_000));
      expect(convertToMinorUnits(total)).toBe((convertToMinorUnits(subtotal) * factor + 50_000n) / 100_000n);
    }),
    PROPERTY_OPTIONS,
  );
});
