import { comparePunctuality } from '../carriers/carrier-record';
import type { CarrierRecord } from '../carriers/carriers.schemas';
import type { Currency } from '../common/money';
import type { Offer, OfferSort } from './capacity.schemas';

type RankedFields = Pick<
  Offer,
  'slotId' | 'truckId' | 'carrierId' | 'isPreferred' | 'price' | 'currency' | 'distanceToPickupKm'
>;

const EMPTY_RECORD: CarrierRecord = { deliveredCount: 0, onTimeCount: 0, handedBackCount: 0 };

/**
 * Lists each truck once, at its lowest price, and preferred carriers first. Prices in different currencies are
 * never compared: the price order groups offers by currency, with `shipperCurrency` first.
 */
export function rankOffers<Item extends RankedFields>(
  offers: Item[],
  shipperCurrency: Currency,
  sort: OfferSort = 'price',
  recordsByCarrierId = new Map<string, CarrierRecord>(),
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

  const getRecord = ({ carrierId }: Item): CarrierRecord => recordsByCarrierId.get(carrierId) ?? EMPTY_RECORD;
  // The sort is stable, so ties keep the price order.
  const comparators: Record<OfferSort, (left: Item, right: Item) => number> = {
    price: () => 0,
    distance: (left, right) => left.distanceToPickupKm - right.distanceToPickupKm,
    punctuality: (left, right) => comparePunctuality(getRecord(left), getRecord(right)),
  };
  return [...offersByTruckId.values()].sort(
    (left, right) => Number(right.isPreferred) - Number(left.isPreferred) || comparators[sort](left, right),
  );
}

function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
