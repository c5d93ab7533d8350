import type { Page } from '@fleetbook/domain/common/common.schemas';
import { parseInput } from '@fleetbook/domain/common/errors';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import {
  type Delivery,
  deliveryInputSchema,
  type RepeatInput,
} from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { Stop } from '@fleetbook/domain/deliveries/stops.schemas';
import type { PlaceQuery } from '@fleetbook/domain/places/places.schemas';

import type { RequestContext } from '../../context';
import { createDelivery } from './deliveries.service';
import { readDelivery } from './delivery-details';
import { readEarlierStops } from './earlier-stops.queries';
import { shiftToNextOccurrence } from './shift-windows';

/** Creates a draft like the delivery, at its next weekly occurrence and without its order number. */
export async function repeatDelivery(
  context: RequestContext,
  deliveryId: string,
  { id }: RepeatInput,
): Promise<Delivery> {
  const { database, clock, member } = context;
  requirePermission(member, 'deliveries.manage');
  const original = await readDelivery(database, member, deliveryId);

  const copy = { ...original, ...shiftToNextOccurrence(original, clock.now()), id, orderNumber: null };
  return createDelivery(context, parseInput(deliveryInputSchema, copy));
}

export async function listEarlierStops(
  { database, member }: RequestContext,
  { query }: PlaceQuery,
): Promise<Page<Stop>> {
  requirePermission(member, 'deliveries.manage');
  return { items: await readEarlierStops(database, member, query), nextCursor: null };
}
