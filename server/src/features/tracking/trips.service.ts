import { requirePermission } from '@fleetbook/domain/companies/permissions';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { createTransitionError, isInGroup } from '@fleetbook/domain/deliveries/delivery-status';
import type { LocationSharingInput, TripClosure } from '@fleetbook/domain/tracking/tracking.schemas';

import type { RequestContext } from '../../context';
import { saveBooking } from '../bookings/bookings.queries';
import { lockDelivery, saveDelivery } from '../deliveries/deliveries.queries';
import { readDelivery } from '../deliveries/delivery-details';
import { applyDeliveryEvent, publishDeliveryChange } from '../deliveries/delivery-events';
import { assertAssignedDriver, readDriverJob } from './driver-access';
import { deleteLocationData, insertEndedTrip } from './trips.queries';

/** Takes back a mistaken arrival at pickup. No trip took place, so its pings are deleted. */
export function undoArrival(context: RequestContext, deliveryId: string): Promise<Delivery> {
  const { database, member } = context;
  requirePermission(member, 'bookings.respond');

  return database.transaction().execute(async (transaction) => {
    const delivery = await lockDelivery(transaction, member, deliveryId);
    const isReplay = delivery.status === 'assigned';
    if (isReplay) return readDelivery(transaction, member, deliveryId);
    if (delivery.status !== 'atPickup') throw createTransitionError(delivery, 'assigned');

    await deleteLocationData(transaction, [deliveryId]);
    await applyDeliveryEvent(context, transaction, delivery, {
      type: 'arrivalUndone',
      update: { status: 'assigned', locationSharing: 'unknown' },
    });
    return readDelivery(transaction, member, deliveryId);
  });
}

/** Ends a trip as not delivered. Cancelling the booking frees its truck and driver. */
export function closeTrip(
  context: RequestContext,
  deliveryId: string,
  { reason }: TripClosure,
): Promise<Delivery> {
  const { database, clock, member } = context;
  requirePermission(member, 'bookings.respond');

  return database.transaction().execute(async (transaction) => {
    const delivery = await lockDelivery(transaction, member, deliveryId);
    const isReplay = delivery.status === 'cancelled';
    if (isReplay) return readDelivery(transaction, member, deliveryId);
    if (!isInGroup(delivery.status, 'onTheRoad') || delivery.bookingId === null) {
      throw createTransitionError(delivery, 'cancelled');
    }

    await saveBooking(transaction, delivery.bookingId, { state: 'cancelled', reason });
    await insertEndedTrip(transaction, deliveryId, clock.now());
    await applyDeliveryEvent(context, transaction, delivery, {
      type: 'notDelivered',
      note: reason,
      update: { status: 'cancelled' },
    });
    return readDelivery(transaction, member, deliveryId);
  });
}

export function setLocationSharing(
  { database, clock, member }: RequestContext,
  deliveryId: string,
  { state }: LocationSharingInput,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await readDriverJob(transaction, member, deliveryId);
    const delivery = await lockDelivery(transaction, member, deliveryId);
    assertAssignedDriver(member, delivery);
    if (delivery.locationSharing === state) return;

    await saveDelivery(transaction, deliveryId, { locationSharing: state }, clock.now());
    await publishDeliveryChange(transaction, delivery);
  });
}
