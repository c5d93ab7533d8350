import { randomUUID } from 'node:crypto';

import {
  assertPickupWindowOpen,
  calculateHoldPeriod,
  calculateRespondBy,
} from '@fleetbook/domain/bookings/booking-rules';
import type {
  Booking,
  BookingInput,
  BookingListQuery,
  Decline,
  HandBack,
} from '@fleetbook/domain/bookings/bookings.schemas';
import type { Page } from '@fleetbook/domain/common/common.schemas';
import { ApiError, requireFound } from '@fleetbook/domain/common/errors';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import {
  assertCancellable,
  createTransitionError,
  hasReachedPickup,
} from '@fleetbook/domain/deliveries/delivery-status';
import Big from 'big.js';

import type { RequestContext } from '../../context';
import type { Transaction } from '../../database/database';
import { findSlotTruck } from '../capacity/capacity.queries';
import { findOffers, type MatchedOffer } from '../capacity/find-offers';
import { type DeliveryRow, lockDelivery } from '../deliveries/deliveries.queries';
import { applyDeliveryEvent } from '../deliveries/delivery-events';
import { lockTruck } from '../fleet/trucks.queries';
import {
  findBooking,
  insertBooking,
  lockDeliveryAndBooking,
  readBooking,
  readBookingPage,
  readPendingBookings,
} from './bookings.queries';
import { endBooking } from './end-booking';

export function listBookings(
  { database, member }: RequestContext,
  query: BookingListQuery,
): Promise<Page<Booking>> {
  requirePermission(member, 'prices.read');
  return readBookingPage(database, member, query);
}

export function getBooking({ database, member }: RequestContext, bookingId: string): Promise<Booking> {
  requirePermission(member, 'prices.read');
  return readBooking(database, member, bookingId);
}

export function createBooking(context: RequestContext, input: BookingInput): Promise<Booking> {
  const { database, clock, member } = context;
  requirePermission(member, 'deliveries.manage');
  const id = input.id ?? randomUUID();

  return database.transaction().execute(async (transaction) => {
    const slot = await findSlotTruck(transaction, input.slotId);
    if (slot) await lockTruck(transaction, slot.carrierId, slot.truckId);
    const delivery = await lockDelivery(transaction, member, input.deliveryId);

    const replayedBooking = await findBooking(transaction, member, id);
    if (replayedBooking) return replayedBooking;

    const now = clock.now();
    if (delivery.status !== 'draft') throw createTransitionError(delivery, 'requested');
    assertPickupWindowOpen(delivery.pickup, now);
    const offer = await getUnchangedOffer(transaction, delivery, input);
    const holdPeriod = calculateHoldPeriod(delivery);

    const booking = await insertBooking(transaction, {
      id,
      deliveryId: delivery.id,
      shipperId: delivery.shipperId,
      carrierId: offer.carrierId,
      slotId: offer.slotId,
      truckId: offer.truckId,
      price: offer.price,
      currency: offer.currency,
      ratePerKm: offer.ratePerKm,
      waitingRatePerHour: offer.waitingRatePerHour,
      isMinimumCharge: offer.isMinimumCharge,
      distanceToPickupKm: offer.distanceToPickupKm,
      emptyKmSaved: offer.emptyKmSaved,
      endLat: delivery.dropoffTownLat,
      endLng: delivery.dropoffTownLng,
      endsAt: holdPeriod.end.toISOString(),
      holdStart: holdPeriod.start.toISOString(),
      holdEnd: holdPeriod.end.toISOString(),
      createdAt: now.toISOString(),
      respondBy: calculateRespondBy(delivery.pickup, now).toISOString(),
    });
    requireFound(booking, 'booking', id);
    await applyDeliveryEvent(context, transaction, delivery, {
      type: 'requested',
      update: { status: 'requested', bookingId: id, carrierId: offer.carrierId, capacityAlertBy: null },
    });
    return readBooking(transaction, member, id);
  });
}

async function getUnchangedOffer(
  transaction: Transaction,
  delivery: DeliveryRow,
  { slotId, expectedPrice, expectedWaitingRate }: BookingInput,
): Promise<MatchedOffer> {
  const [offer] = await findOffers(transaction, delivery, { slotId, maxCount: 1 });
  if (!offer)
    throw new ApiError('slot-unavailable', `Slot ${slotId} is not available for delivery ${delivery.id}`);

  const { price, currency, waitingRatePerHour } = offer;
  if (expectedWaitingRate !== undefined && !new Big(waitingRatePerHour ?? 0).eq(expectedWaitingRate ?? 0)) {
    throw new ApiError(
      'waiting-rate-changed',
      `The waiting rate is ${waitingRatePerHour}, not ${expectedWaitingRate}`,
    );
  }
  if (!new Big(price).eq(expectedPrice)) {
    throw new ApiError('price-changed', `The price is ${price} ${currency}, not ${expectedPrice}`, {
      details: { price, currency },
    });
  }
  return offer;
}

export function declineBooking(
  context: RequestContext,
  bookingId: string,
  { reason }: Decline,
): Promise<Booking> {
  const { database, member } = context;
  requirePermission(member, 'bookings.respond');

  return database.transaction().execute(async (transaction) => {
    const locked = await lockDeliveryAndBooking(
      transaction,
      await readBooking(transaction, member, bookingId),
    );
    await endBooking(context, transaction, locked, { state: 'declined', reason });
    return readBooking(transaction, member, bookingId);
  });
}

export function cancelBooking(context: RequestContext, bookingId: string): Promise<Booking> {
  const { database, member } = context;
  requirePermission(member, 'deliveries.manage');

  return database.transaction().execute(async (transaction) => {
    const locked = await lockDeliveryAndBooking(
      transaction,
      await readBooking(transaction, member, bookingId),
    );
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
    const locked = await lockDeliveryAndBooking(
      transaction,
      await readBooking(transaction, member, bookingId),
    );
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
