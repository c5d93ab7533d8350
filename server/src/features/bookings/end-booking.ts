import { assertBookingTransition } from '@fleetbook/domain/bookings/booking-rules';

import type { RequestContext } from '../../context';
import type { Transaction } from '../../database/database';
import { incrementCarrierRecord } from '../carriers/records.queries';
import { type ActorContext, applyDeliveryEvent } from '../deliveries/delivery-events';
import {
  lockDeliveryAndBooking,
  type LockedBooking,
  readPendingBookings,
  saveBooking,
} from './bookings.queries';

interface BookingEnding {
  state: keyof typeof EVENT_TYPE_BY_STATE;
  reason?: string;
  /** Replaces the state's usual event, when the other party ends the booking. */
  eventType?: 'handedBack' | 'counterDeclined' | 'counterExpired';
}

const EVENT_TYPE_BY_STATE = {
  declined: 'declined',
  expired: 'expired',
  cancelled: 'bookingCancelled',
} as const;

/** Ends a booking before pickup and returns its delivery to draft. A repeated call changes nothing. */
export async function endBooking(
  context: ActorContext,
  transaction: Transaction,
  { delivery, booking }: LockedBooking,
  { state, reason, eventType }: BookingEnding,
): Promise<void> {
  if (booking.state === state) return;
  assertBookingTransition(booking, state);

  const isHandedBack = eventType === 'handedBack';
  await saveBooking(transaction, booking.id, { state, reason: reason || null, isHandedBack });
  if (isHandedBack) await incrementCarrierRecord(transaction, booking.carrierId, { handedBackCount: 1 });
  await applyDeliveryEvent(context, transaction, delivery, {
    type: eventType ?? EVENT_TYPE_BY_STATE[state],
    note: reason,
    update: { status: 'draft', bookingId: null, carrierId: null, driverId: null, locationSharing: 'unknown' },
  });
}

/** The caller holds the truck's lock. */
export async function declineTruckRequests(
  context: RequestContext,
  transaction: Transaction,
  truckId: string,
): Promise<void> {
  for (const request of await readPendingBookings(transaction, { truckId })) {
    const locked = await lockDeliveryAndBooking(transaction, request);
    if (locked.booking.state !== 'pending') continue;
    await endBooking(context, transaction, locked, {
      state: 'declined',
      reason: 'The truck is no longer available.',
    });
  }
}
