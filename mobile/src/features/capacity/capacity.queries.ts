import type { Offer, OfferSort } from '@fleetbook/domain/capacity/capacity.schemas';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';

import { type PagedQuery, usePagedQuery } from '../../sync/use-api-query';
import { searchCapacity } from './capacity.api';

/** Carriers' slots send no event to a shipper. */
const REFETCH_INTERVAL_MS = 60_000;

export function useOffers(delivery: Delivery, sort: OfferSort): PagedQuery<Offer & { id: string }> {
  const { id, pickup, dropoff, distanceKm, weightKg, truckType } = delivery;
  // The terms are in the key, so that an edited delivery never shows the offers for its earlier terms.
  const terms = [
    pickup.lat,
    pickup.lng,
    pickup.windowStart,
    dropoff.windowEnd,
    distanceKm,
    weightKg,
    truckType,
  ];

  return usePagedQuery(
    ['deliveries', 'capacity', id, terms, sort],
    async (client, cursor) => {
      const { items, nextCursor } = await searchCapacity(client, id, { sort, cursor });
      return { items: items.map((offer) => ({ ...offer, id: offer.slotId })), nextCursor };
    },
    { refetchInterval: REFETCH_INTERVAL_MS },
  );
}
