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
import { type OfferDetails, readAvailableSlots, readCandidates } from './capacity.queries';

type PricedSlot = Omit<Offer, keyof OfferDetails> & Pick<Offer, 'slotId'>;

const offsetSchema = z.string().regex(/^\d{1,9}$/);

export async function searchCapacity(
  { database, clock, member }: RequestContext,
  deliveryId: string,
  { cursor, limit, sort }: CapacityQuery,
): Promise<Page<Offer>> {
  requirePermission(member, 'deliveries.manage');
  const delivery = await readDeliveryRow(database, member, deliveryId);
  assertPickupWindowOpen(delivery.pickup, clock.now());

  const [slots, shipper] = await Promise.all([
    findPricedSlots(database, delivery),
    getCompany(database, member.companyId),
  ]);
  // The ranking is computed for each request, so the cursor holds an offset into it.
  const offset = cursor === undefined ? 0 : Number(decodeCursor(cursor, offsetSchema).value);
  const rankedSlots = rankOffers(slots, shipper.currency, sort);
  const offers = await findAvailableOffers(database, delivery, rankedSlots, offset + limit + 1);
  return createPage(offers.slice(offset), limit, (offer) => ({
    value: String(offset + limit),
    id: offer.slotId,
  }));
}

/** Booking uses it, so that a request is checked by the same rules as the search. */
export async function findOffers(
  database: Database,
  delivery: DeliveryRow,
  slotId: string,
): Promise<Offer[]> {
  return findAvailableOffers(database, delivery, await findPricedSlots(database, delivery, slotId), 1);
}

async function findPricedSlots(
  database: Database,
  delivery: DeliveryRow,
  slotId?: string,
): Promise<PricedSlot[]> {
  const slots: PricedSlot[] = [];
  for (const candidate of await readCandidates(database, delivery, slotId)) {
    const distanceKm = calculateGreatCircleKm(candidate, delivery.pickup);
    if (distanceKm > SEARCH_RADIUS_KM) continue;
    // Extended in place: object spread would cost more than the pricing.
    const price = calculatePrice(candidate, delivery.distanceKm);
    slots.push(Object.assign(candidate, price, { distanceToPickupKm: Math.round(distanceKm) }));
  }
  return slots;
}

/** Checks `slots` in order, in chunks of doubling size, and stops once `offerCount` of them are available. */
async function findAvailableOffers(
  database: Database,
  delivery: DeliveryRow,
  slots: PricedSlot[],
  offerCount: number,
): Promise<Offer[]> {
  const offers: Offer[] = [];
  let startIndex = 0;
  while (startIndex < slots.length && offers.length < offerCount) {
    const chunk = slots.slice(startIndex, 2 * (startIndex + offerCount));
    const availableSlots = await readAvailableSlots(
      database,
      delivery,
      chunk.map((slot) => slot.slotId),
    );
    const detailsBySlotId = new Map(availableSlots.map((details) => [details.slotId, details]));
    for (const slot of chunk) {
      const details = detailsBySlotId.get(slot.slotId);
      if (details) offers.push({ ...slot, ...details });
    }
    startIndex += chunk.length;
  }
  return offers;
}
