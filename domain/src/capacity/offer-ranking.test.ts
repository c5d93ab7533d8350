import fc from 'fast-check';
import { expect, test } from 'vitest';

import { rankOffers } from './offer-ranking';

function buildOffer(slotId, overrides = {}) {
  return { slotId, truckId: slotId, price: '100.00', currency: 'EUR', distanceToPickupKm: 10, ...overrides };
}

function rankSlotIds(offers, sort?) {
  return rankOffers(offers, 'PLN', sort).map(({ slotId }) => slotId);
}

const offerLists = fc.uniqueArray(
  fc.record({
    slotId: fc.uuid(),
    truckId: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
    price: fc.nat(5).map(String),
    currency: fc.constantFrom('EUR', 'PLN', 'CZK'),
    distanceToPickupKm: fc.nat(3),
  }),
  { selector: ({ slotId }) => slotId },
);

test('orders prices as numbers', () => {
  const offers = [buildOffer('high', { price: '1000.00' }), buildOffer('low', { price: '900.00' })];

  expect(rankSlotIds(offers)).toEqual(['low', 'high']);
});

test('puts the nearer truck first at an equal price', () => {
  const offers = [buildOffer('far', { distanceToPickupKm: 90 }), buildOffer('near')];

  expect(rankSlotIds(offers)).toEqual(['near', 'far']);
});

test("lists the shipper's currency first and keeps each other currency together", () => {
  const offers = [
    buildOffer('lowEur', { price: '10' }),
    buildOffer('czk', { price: '20', currency: 'CZK' }),
    buildOffer('highEur', { price: '30' }),
    buildOffer('pln', { price: '40', currency: 'PLN' }),
  ];

  expect(rankSlotIds(offers)).toEqual(['pln', 'czk', 'lowEur', 'highEur']);
});

test.each(['price', 'distance'])('lists a truck at its lowest price when sorting by %s', (sort) => {
  const offers = [
    buildOffer('high', { truckId: 'a', price: '200.00', distanceToPickupKm: 1 }),
    buildOffer('low', { truckId: 'a' }),
  ];

  expect(rankSlotIds(offers, sort)).toEqual(['low']);
});

test('sorts by distance across currencies', () => {
  const offers = [buildOffer('far', { currency: 'PLN', distanceToPickupKm: 90 }), buildOffer('near')];

  expect(rankSlotIds(offers, 'distance')).toEqual(['near', 'far']);
});

test('lists every truck exactly once', () => {
  const property = fc.property(offerLists, (offers) => {
    const truckIds = rankOffers(offers, 'PLN').map(({ truckId }) => truckId);
    expect(truckIds.sort()).toEqual([...new Set(offers.map(({ truckId }) => truckId))].sort());
  });

  fc.assert(property, { seed: 1 });
});

test('ranks the same offers alike in any input order', () => {
  const property = fc.property(offerLists, fc.constantFrom('price', 'distance'), (offers, sort) => {
    expect(rankSlotIds([...offers].reverse(), sort)).toEqual(rankSlotIds(offers, sort));
  });

  fc.assert(property, { seed: 1 });
});
