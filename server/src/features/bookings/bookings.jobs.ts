import { calculateExpiry } from '@fleetbook/domain/bookings/booking-rules';

import type { ServerContext } from '../../context';
import { enqueueNotification } from '../notifications/enqueue-notification';
import { lockDeliveryAndBooking, readPendingBookings, saveBooking } from './bookings.queries';
import { endBooking } from './end-booking';

/** Notifies the shipper once when a request is overdue, and expires it 24 hours later. */
export async function sweepUnansweredRequests(context: ServerContext): Promise<void> {
  const now = context.clock.now();

  for (const request of await readPendingBookings(context.database, { dueBy: now })) {
    const isExpired = calculateExpiry(request.respondBy) <= now;
    if (request.isOverdueNotified && !isExpired) continue;

    await context.database.transaction().execute(async (transaction) => {
      const { delivery, booking } = await lockDeliveryAndBooking(transaction, request);
      if (booking.state !== 'pending' || booking.respondBy !== request.respondBy) return;

      if (isExpired) {
        const eventType = booking.counterPrice === null ? undefined : 'counterExpired';
        await endBooking(context, transaction, { delivery, booking }, { state: 'expired', eventType });
      } else if (!booking.isOverdueNotified) {
        await saveBooking(transaction, booking.id, { isOverdueNotified: true });
        await enqueueNotification(transaction, {
          type: 'requestOverdue',
          bookingId: booking.id,
          driverIds: [],
          actorUid: null,
          note: null,
        });
      }
    });
  }
}
