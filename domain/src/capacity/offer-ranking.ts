import type { Currency } from '../common/money';
import type { Offer, OfferSort } from './capacity.schemas';

type RankedFields = Pick<Offer, 'slotId' | 'truckId' | 'price' | 'currency' | 'distanceToPickupKm'>;

/**
 * Lists each truck once, at its lowest price. Prices in different currencies are never compared:
 * offers are grouped by currency, with `shipperCurrency` first, unless `sort` is `distance`.
 */
export function rankOffers<Item extends RankedFields>(
  offers: Item[],
  shipperCurrency: Currency,
  sort: OfferSort = 'price',
): Item[] {
  const getCurrencyKey = ({ currency }: Item): string => (currency === shipperCurrency ? '' : currency);
  const sortedOffers = [...offers].sort(
    (left, right) =>
      compareText(getCurrencyKey(left), getCurrencyKey(right)) ||
      Number(left.price) - Number(right.price) ||
      left.distanceToPickupKm - right.distanceToPickupKm ||
      compareText(left.slotId, right.slotId),
  );

  const offersByTruckId = new Map<string, Item>();
  for (const offer of sortedOffers) {
    if (!offersByTruckId.has(offer.truckId)) offersByTruckId.set(offer.truckId, offer);
  }
  const rankedOffers = [...offersByTruckId.values()];
  return sort === 'price'
    ? rankedOffers
    : rankedOffers.sort((left, right) => left.distanceToPickupKm - right.distanceToPickupKm);
}

function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
