import { sql } from 'kysely';

import type { Database, Transaction } from '../../database/database';
import type { DeliveryRow } from '../deliveries/deliveries.queries';

/** A coarse filter for the drafts with an alert that the slot could serve. `findOffers` decides. */
export function readAlertedDrafts(database: Database, slotId: string, now: Date): Promise<DeliveryRow[]> {
  return (
    database
      .selectFrom('slots')
      .innerJoin('deliveries', 'deliveries.truckType', 'slots.truckType')
      .selectAll('deliveries')
      .where('slots.id', '=', slotId)
      .where('capacityAlertBy', 'is not', null)
      .where('status', '=', 'draft')
      // The margins cover every time zone of the pickup.
      .where('pickupStart', '>=', sql<string>`from_date - 2`)
      .where('pickupStart', '<', sql<string>`to_date + 3`)
      .where(sql<string>`(pickup ->> 'windowEnd')::timestamptz`, '>', now.toISOString())
      .execute()
  );
}

/** Returns null when the alert is off or the draft was deleted. */
export async function lockAlertRequester(
  transaction: Transaction,
  deliveryId: string,
): Promise<string | null> {
  const delivery = await transaction
    .selectFrom('deliveries')
    .select('capacityAlertBy')
    .where('id', '=', deliveryId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return delivery?.capacityAlertBy ?? null;
}
