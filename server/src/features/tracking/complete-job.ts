import { isOnTime } from '@fleetbook/domain/carriers/carrier-record';

import type { Transaction } from '../../database/database';
import { saveBooking } from '../bookings/bookings.queries';
import { incrementCarrierRecord } from '../carriers/records.queries';
import type { DeliveryRow } from '../deliveries/deliveries.queries';
import { publishChange } from '../events/publish';
import { insertEndedTrip } from './trips.queries';

/** Frees the truck, updates the carrier's record, lists the job for invoicing and starts the ping retention period. */
export async function completeJob(
  transaction: Transaction,
  { id, bookingId, carrierId, dropoff }: DeliveryRow,
  { arrivedAt, deliveredAt }: { arrivedAt: Date; deliveredAt: Date },
): Promise<void> {
  if (bookingId === null || carrierId === null) throw new Error(`Delivery ${id} has no booking to complete`);

  await saveBooking(transaction, bookingId, { isDelivered: true, endsAt: deliveredAt.toISOString() });
  await incrementCarrierRecord(transaction, carrierId, {
    deliveredCount: 1,
    onTimeCount: Number(isOnTime(dropoff, arrivedAt)),
  });
  await publishChange(transaction, 'invoices', bookingId, { companyIds: [carrierId] });
  await insertEndedTrip(transaction, id, deliveredAt);
}
