import {
  assertBookingTransition,
  assertPickupWindowOpen,
  calculateRespondBy,
} from '@fleetbook/domain/bookings/booking-rules';
import type { Booking } from '@fleetbook/domain/bookings/bookings.schemas';
import { type CounterOfferInput, parseCounterPrice } from '@fleetbook/domain/bookings/counter-offer';
import { ApiError } from '@fleetbook/domain/common/errors';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import { assertNotArchived } from '@fleetbook/domain/fleet/archiving';

import type { RequestContext } from '../../context';
import { applyDeliveryEvent } from '../deliveries/delivery-events';
import { lockDriver } from '../fleet/drivers.queries';
import { lockTruck } from '../fleet/trucks.queries';
import { enqueueNotification } from '../notifications/enqueue-notification';
import {
  type BookingRow,
  lockDeliveryAndBooking,
  lockOwnBooking,
  readBooking,
  saveBooking,
} from './bookings.queries';
import { endBooking } from './end-booking';
import { assertTruckAvailable } from './truck-availability';
import { unassignDriver } from './unassign-driver';

export function createCounterOffer(
  context: RequestContext,
  bookingId: string,
  input: CounterOfferInput,
): Promise<Booking> {
  const { database, clock, member } = context;
  requirePermission(member, 'bookings.respond');

  return database.transaction().execute(async (transaction) => {
    const request = await readBooking(transaction, member, bookingId);
    const truck = await lockTruck(transaction, member.companyId, request.truckId);
    const driver = await lockDriver(transaction, member.companyId, input.driverId);
    const { delivery, booking } = await lockDeliveryAndBooking(transaction, request);

    assertBookingTransition(booking, 'accepted');
    const counterPrice = parseCounterPrice(input.price, booking);
    if (booking.counterPrice === counterPrice && booking.counterDriverId === driver.id) return request;
    if (booking.counterPrice !== null) {
      throw new ApiError('invalid-transition', `Booking ${bookingId} already has a counter-offer`);
    }
    assertPickupWindowOpen(delivery.pickup, clock.now());
    assertNotArchived(driver, 'driver');
    await assertTruckAvailable(transaction, { delivery, booking }, truck);

    await saveBooking(transaction, bookingId, {
      counterPrice,
      counterNote: input.note || null,
      counterDriverId: driver.id,
      // The deadline is now the shipper's, so the carrier's reply can no longer be overdue.
      respondBy: calculateRespondBy(delivery.pickup, clock.now()).toISOString(),
      isOverdueNotified: true,
    });
    // The note stays off the timeline: it can name a price, and the driver reads the timeline.
    await applyDeliveryEvent(context, transaction, delivery, { type: 'countered' });
    return readBooking(transaction, member, bookingId);
  });
}

export function acceptCounterOffer(context: RequestContext, bookingId: string): Promise<Booking> {
  const { database, clock, member } = context;
  requirePermission(member, 'deliveries.manage');

  return database.transaction().execute(async (transaction) => {
    const request = await readBooking(transaction, member, bookingId);
    const { price, driverId } = requireCounterOffer(request);
    const truck = await lockTruck(transaction, request.carrierId, request.truckId);
    const driver = await lockDriver(transaction, request.carrierId, driverId);
    const { delivery, booking } = await lockDeliveryAndBooking(transaction, request);
    const isReplay = booking.state === 'accepted' && booking.price === price;
    if (isReplay) return readBooking(transaction, member, bookingId);

    assertBookingTransition(booking, 'accepted');
    assertPickupWindowOpen(delivery.pickup, clock.now());
    await assertTruckAvailable(transaction, { delivery, booking }, truck).catch(removeErrorDetails);

    await saveBooking(transaction, bookingId, { state: 'accepted', price, driverId });
    await applyDeliveryEvent(context, transaction, delivery, {
      type: 'accepted',
      update: { status: 'assigned', driverId },
    });
    await enqueueNotification(transaction, {
      type: 'counterAccepted',
      bookingId,
      driverIds: [driverId],
      actorUid: member.uid,
      note: null,
    });
    // Archived since the offer: the truck is booked, and the carrier is asked for another driver.
    if (driver.archived) await unassignDriver(context, transaction, driverId);
    return readBooking(transaction, member, bookingId);
  });
}

export function declineCounterOffer(context: RequestContext, bookingId: string): Promise<Booking> {
  const { database, member } = context;
  requirePermission(member, 'deliveries.manage');

  return database.transaction().execute(async (transaction) => {
    const locked = await lockOwnBooking(transaction, member, bookingId);
    requireCounterOffer(locked.booking);
    await endBooking(context, transaction, locked, { state: 'declined', eventType: 'counterDeclined' });
    return readBooking(transaction, member, bookingId);
  });
}

function requireCounterOffer({ id, counterPrice, counterDriverId }: BookingRow): {
  price: string;
  driverId: string;
} {
  if (counterPrice === null || counterDriverId === null) {
    throw new ApiError('invalid-transition', `Booking ${id} has no counter-offer`);
  }
  return { price: counterPrice, driverId: counterDriverId };
}

/** The details of a conflict describe another customer's job. */
function removeErrorDetails(error: unknown): never {
  throw error instanceof ApiError ? new ApiError(error.code, error.message) : error;
}
