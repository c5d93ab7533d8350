import type { Offer, OfferSort } from '@fleetbook/domain/capacity/capacity.schemas';
import { calculateOnTimePercent } from '@fleetbook/domain/carriers/carrier-record';

export const SORT_LABELS: Record<OfferSort, string> = {
  price: 'Lowest price',
  distance: 'Nearest',
  punctuality: 'Most on time',
};

/** Lower is better. Infinity never wins. */
const SCORERS: Record<OfferSort, (offer: Offer) => number> = {
  price: (offer) => Number(offer.price),
  distance: (offer) => offer.distanceToPickupKm,
  punctuality: (offer) => -(calculateOnTimePercent(offer.carrierRecord) ?? -Infinity),
};

function hasSeveralCurrencies(offers: Offer[]): boolean {
  return offers.some(({ currency }) => currency !== offers[0]?.currency);
}

/** Names the best offer by `sort`. It need not be the first one, because preferred carriers lead the list. */
export function getHighlight(offers: Offer[], offer: Offer, sort: OfferSort): string | undefined {
  const isPerCurrency = sort === 'price' && hasSeveralCurrencies(offers);
  const comparedOffers = isPerCurrency
    ? offers.filter(({ currency }) => currency === offer.currency)
    : offers;
  const scores = comparedOffers.map(SCORERS[sort]);
  const bestScore = Math.min(...scores);
  const bestOffer = comparedOffers[scores.indexOf(bestScore)];

  if (comparedOffers.length < 2 || bestScore === Infinity || bestOffer?.slotId !== offer.slotId)
    return undefined;
  return isPerCurrency ? `${SORT_LABELS.price} in ${offer.currency}` : SORT_LABELS[sort];
}

/** Returns the title of the group that starts at `index`. A list with one group has no title. */
export function getGroupTitle(offers: Offer[], index: number, sort: OfferSort): string | undefined {
  const isPerCurrency = sort === 'price' && hasSeveralCurrencies(offers);
  const titles = offers.map(({ isPreferred, currency }) => {
    if (isPreferred) return 'Preferred carriers';
    if (isPerCurrency) return `Prices in ${currency}`;
    return offers[0]?.isPreferred ? 'Other carriers' : undefined;
  });
  return titles[index] === titles[index - 1] ? undefined : titles[index];
}
