import type { Offer, OfferSort } from '@fleetbook/domain/capacity/capacity.schemas';
import type { CapacityHints } from '@fleetbook/domain/capacity/hints.schemas';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { UseQueryResult } from '@tanstack/react-query';

import { type PagedQuery, useApiQuery, usePagedQuery } from '../../sync/use-api-query';
import { getCapacityHints, searchCapacity } from './capacity.api';

/** Carriers' slots send no event to a shipper. */
const REFETCH_INTERVAL_MS = 60_000;

/** The terms are in the query keys, so that an edited delivery never shows the results for its earlier terms. */
function listTerms({ pickup, dropoff, distanceKm, weightKg, pallets, truckType }: Delivery): unknown[] {
  return [
    pickup.lat,
    pickup.lng,
    pickup.windowStart,
    dropoff.windowEnd,
    distanceKm,
    weightKg,
    pallets,
    truckType,
  ];
}

export function useCapacityHints(delivery: Delivery): UseQueryResult<CapacityHints> {
  return useApiQuery(['deliveries', 'capacityHints', delivery.id, listTerms(delivery)], (client) =>
    getCapacityHints(client, delivery.id),
  );
}

export function useOffers(delivery: Delivery, sort: OfferSort): PagedQuery<Offer & { id: string }> {
  const { id } = delivery;
  return usePagedQuery(
    ['deliveries', 'capacity', id, listTerms(delivery), sort],
    async (client, cursor) => {
      const { items, nextCursor } = await searchCapacity(client, id, { sort, cursor });
      return { items: items.map((offer) => ({ ...offer, id: offer.slotId })), nextCursor };
    },
    { refetchInterval: REFETCH_INTERVAL_MS },
  );
}
