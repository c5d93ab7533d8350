import type { RequestContext } from '../../context';
import type { Transaction } from '../../database/database';
import { lockDeliveryById } from '../deliveries/deliveries.queries';
import { applyDeliveryEvent } from '../deliveries/delivery-events';
import { saveBooking } from './bookings.queries';
import { assertNoTripInProgress, readUnfinishedJobs } from './holds.queries';

/** Returns a driver's upcoming jobs to `booked`. The caller holds the driver's lock. */
export async function unassignDriver(
  context: RequestContext,
  transaction: Transaction,
  driverId: string,
): Promise<void> {
  await assertNoTripInProgress(transaction, driverId);

  for (const job of await readUnfinishedJobs(transaction, { driverId })) {
    const delivery = await lockDeliveryById(transaction, job.id);
    if (delivery.driverId !== driverId || delivery.status !== 'assigned' || delivery.bookingId === null)
      continue;

    await saveBooking(transaction, delivery.bookingId, { driverId: null });
    await applyDeliveryEvent(context, transaction, delivery, {
      type: 'driverRemoved',
      update: { status: 'booked', driverId: null },
    });
  }
}
