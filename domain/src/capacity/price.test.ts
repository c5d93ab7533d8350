import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { calculatePrice } from './price';

const slots = fc.record({
  ratePerKm: fc.integer({ min: 1, max: 5_000_000 }).map((units) => new Big(units).div(10_000).toFixed()),
  minCharge: fc.nat(10_000_000).map((cents) => new Big(cents).div(100).toFixed(2)),
  currency: fc.constant('EUR'),
});
const distancesKm = fc.nat(240_000).map((tenths) => tenths / 10);

test('charges the rate for each km', () => {
  const estimate = calculatePrice({ ratePerKm: '1.35', minCharge: '200', currency: 'EUR' }, 620.6);

  expect(estimate).toEqual({ price: '837.81', isMinimumCharge: false });
});

test('charges the minimum for a short distance', () => {
  const estimate = calculatePrice({ ratePerKm: '1.50', minCharge: '200', currency: 'EUR' }, 100);

  expect(estimate).toEqual({ price: '200.00', isMinimumCharge: true });
});

test.each([
  [1, '1.005', 'EUR', '1.01'],
  [1, '1.0049', 'EUR', '1.00'],
  [100.1, '1.25', 'HUF', '125.13'],
  [100.1, '155', 'JPY', '15516'],
  [100.1, '154', 'ISK', '15415'],
])('rounds %s km at %s %s half-up to %s', (distanceKm, ratePerKm, currency, expected) => {
  expect(calculatePrice({ ratePerKm, minCharge: '0', currency }, distanceKm).price).toBe(expected);
});

test('never charges less than the minimum', () => {
  const property = fc.property(slots, distancesKm, (slot, distanceKm) =>
    new Big(calculatePrice(slot, distanceKm).price).gte(slot.minCharge),
  );

  fc.assert(property, { seed: 1 });
});

test('never charges less for a longer distance', () => {
  const property = fc.property(slots, distancesKm, distancesKm, (slot, firstKm, secondKm) => {
    const shorter = calculatePrice(slot, Math.min(firstKm, secondKm));
    const longer = calculatePrice(slot, Math.max(firstKm, secondKm));
    return new Big(longer.price).gte(shorter.price);
  });

  fc.assert(property, { seed: 1 });
});

test('stays within half a cent of the exact charge', () => {
  const property = fc.property(slots, distancesKm, (slot, distanceKm) => {
    const { price } = calculatePrice({ ...slot, minCharge: '0' }, distanceKm);
    return new Big(slot.ratePerKm).times(distanceKm).minus(price).abs().lte('0.005');
  });

  fc.assert(property, { seed: 1 });
});
