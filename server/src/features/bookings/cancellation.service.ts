import type { Booking, Decline, HandBack } from '@fleetbook/domain/bookings/bookings.schemas';
import { ApiError } from '@fleetbook/domain/common/errors';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import { assertCancellable, hasReachedPickup } from '@fleetbook/domain/deliveries/delivery-status';

import type { RequestContext } from '../../context';
import { lockOwnBooking, readBooking } from './bookings.queries';
import { endBooking } from './end-booking';

export function declineBooking(
  context: RequestContext,
  bookingId: string,
  { reason }: Decline,
): Promise<Booking> {
  const { database, member } = context;
  requirePermission(member, 'bookings.respond');

  return database.transaction().execute(async (transaction) => {
    const locked = await lockOwnBooking(transaction, member, bookingId);
    await endBooking(context, transaction, locked, { state: 'declined', reason });
    return readBooking(transaction, member, bookingId);
  });
}

export function cancelBooking(context: RequestContext, bookingId: string): Promise<Booking> {
  const { database, member } = context;
  requirePermission(member, 'deliveries.manage');

  return database.transaction().execute(async (transaction) => {
    const locked = await lockOwnBooking(transaction, member, bookingId);
    if (locked.booking.state === 'accepted') assertCancellable(locked.delivery);

    await endBooking(context, transaction, locked, { state: 'cancelled' });
    return readBooking(transaction, member, bookingId);
  });
}

export function handBackBooking(
  context: RequestContext,
  bookingId: string,
  { reason }: HandBack,
): Promise<Booking> {
  const { database, member } = context;
  requirePermission(member, 'bookings.respond');

  return database.transaction().execute(async (transaction) => {
    const locked = await lockOwnBooking(transaction, member, bookingId);
    if (locked.booking.state === 'pending') {
      throw new ApiError('invalid-transition', `Cannot hand back booking ${bookingId} in state "pending"`);
    }
    if (locked.booking.state === 'accepted' && hasReachedPickup(locked.delivery.status)) {
      throw new ApiError(
        'hand-back-too-late',
        `Cannot hand back booking ${bookingId} after the arrival at pickup`,
      );
    }

    await endBooking(context, transaction, locked, { state: 'cancelled', reason, eventType: 'handedBack' });
    return readBooking(transaction, member, bookingId);
  });
}
