import { getGroupTitle, getHighlight } from '@fleetbook/mobile/src/features/capacity/offer-highlights';

const NEW_CARRIER = { deliveredCount: 0, onTimeCount: 0, handedBackCount: 0 };

function buildOffers(...overrides) {
  return overrides.map((fields, index) => ({
    slotId: String(index),
    price: '100',
    currency: 'EUR',
    isPreferred: false,
    carrierRecord: NEW_CARRIER,
    ...fields,
  }));
}

function listHighlights(offers, sort) {
  return offers.map((offer) => getHighlight(offers, offer, sort));
}

test('marks the lowest price below a dearer preferred carrier', () => {
  const offers = buildOffers({ isPreferred: true, price: '900' }, { price: '800' });

  expect(listHighlights(offers, 'price')).toEqual([undefined, 'Lowest price']);
});

test('compares prices within each currency', () => {
  const offers = buildOffers({ price: '800' }, { price: '900' }, { price: '5', currency: 'GBP' });

  expect(listHighlights(offers, 'price')).toEqual(['Lowest price in EUR', undefined, undefined]);
});

test('calls no new carrier the most on time', () => {
  expect(listHighlights(buildOffers({}, {}), 'punctuality')).toEqual([undefined, undefined]);
});

test('titles the preferred carriers and the others', () => {
  const offers = buildOffers({ isPreferred: true }, {}, {});

  const titles = offers.map((_offer, index) => getGroupTitle(offers, index, 'price'));

  expect(titles).toEqual(['Preferred carriers', 'Other carriers', undefined]);
});
