import { assertPickupWindowOpen } from '@fleetbook/domain/bookings/booking-rules';
import {
  type CapacityQuery,
  type Offer,
  SEARCH_RADIUS_KM,
} from '@fleetbook/domain/capacity/capacity.schemas';
import { rankOffers } from '@fleetbook/domain/capacity/offer-ranking';
import { calculatePrice } from '@fleetbook/domain/capacity/price';
import type { Page } from '@fleetbook/domain/common/common.schemas';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import { calculateGreatCircleKm } from '@fleetbook/domain/places/distance';
import { z } from 'zod';

import type { RequestContext } from '../../context';
import type { Database } from '../../database/database';
import { createPage, decodeCursor } from '../../database/pagination';
import { getCompany } from '../companies/companies.queries';
import { type DeliveryRow, readDeliveryRow } from '../deliveries/deliveries.queries';
import { readCandidates } from './capacity.queries';

const offsetSchema = z.string().regex(/^\d{1,9}$/);

export async function searchCapacity(
  { database, clock, member }: RequestContext,
  deliveryId: string,
  { cursor, limit, sort }: CapacityQuery,
): Promise<Page<Offer>> {
  requirePermission(member, 'deliveries.manage');
  const delivery = await readDeliveryRow(database, member, deliveryId);
  assertPickupWindowOpen(delivery.pickup, clock.now());

  const [offers, shipper] = await Promise.all([
    findOffers(database, delivery),
    getCompany(database, member.companyId),
  ]);
  // The ranking is computed for each request, so the cursor holds an offset into it.
  const offset = cursor === undefined ? 0 : Number(decodeCursor(cursor, offsetSchema).value);
  const rankedOffers = rankOffers(offers, shipper.currency, sort).slice(offset, offset + limit + 1);
  return createPage(rankedOffers, limit, (offer) => ({ value: String(offset + limit), id: offer.slotId }));
}

/** Booking passes `slotId`, so that a request is checked by the same rules as the search. */
export async function findOffers(
  database: Database,
  delivery: DeliveryRow,
  slotId?: string,
): Promise<Offer[]> {
  const candidates = await readCandidates(database, delivery, slotId);

  return candidates.flatMap((candidate) => {
    const distanceKm = calculateGreatCircleKm(
      { lat: candidate.baseLat, lng: candidate.baseLng },
      delivery.pickup,
    );
    if (distanceKm > SEARCH_RADIUS_KM) return [];
    return {
      ...candidate,
      ...calculatePrice(candidate, delivery.distanceKm),
      distanceToPickupKm: Math.round(distanceKm),
    };
  });
}
