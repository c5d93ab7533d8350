import { randomUUID } from 'node:crypto';

import {
  assertPickupWindowOpen,
  calculateHoldPeriod,
  calculateRespondBy,
} from '@fleetbook/domain/bookings/booking-rules';
import type { Booking, BookingInput } from '@fleetbook/domain/bookings/bookings.schemas';
import { ApiError, requireFound } from '@fleetbook/domain/common/errors';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import { createTransitionError } from '@fleetbook/domain/deliveries/delivery-status';
import Big from 'big.js';

import type { RequestContext } from '../../context';
import type { Transaction } from '../../database/database';
import { findSlotTruck } from '../capacity/capacity.queries';
import { findOffers, type MatchedOffer } from '../capacity/find-offers';
import { type DeliveryRow, lockDelivery } from '../deliveries/deliveries.queries';
import { applyDeliveryEvent } from '../deliveries/delivery-events';
import { lockTruck } from '../fleet/trucks.queries';
import { findBooking, insertBooking, readBooking } from './bookings.queries';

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
