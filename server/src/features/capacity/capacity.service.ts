import { assertPickupWindowOpen } from '@fleetbook/domain/bookings/booking-rules';
import type { CapacityQuery, Offer } from '@fleetbook/domain/capacity/capacity.schemas';
import type { Page } from '@fleetbook/domain/common/common.schemas';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import { z } from 'zod';

import type { RequestContext } from '../../context';
import { createPage, decodeCursor } from '../../database/pagination';
import { readDeliveryRow } from '../deliveries/deliveries.queries';
import { findOffers } from './find-offers';

const offsetSchema = z.string().regex(/^\d{1,9}$/);

export async function searchCapacity(
  { database, clock, member }: RequestContext,
  deliveryId: string,
  { cursor, limit, sort }: CapacityQuery,
): Promise<Page<Offer>> {
  requirePermission(member, 'deliveries.manage');
  const delivery = await readDeliveryRow(database, member, deliveryId);
  assertPickupWindowOpen(delivery.pickup, clock.now());

  // The ranking is computed for each request, so the cursor holds an offset into it.
  const offset = cursor === undefined ? 0 : Number(decodeCursor(cursor, offsetSchema).value);
  const offers = await findOffers(database, delivery, { sort, maxCount: offset + limit + 1 });
  return createPage(offers.slice(offset), limit, (offer) => ({
    value: String(offset + limit),
    id: offer.slotId,
  }));
}
