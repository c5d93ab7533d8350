import { assertBookingTransition, assertPickupWindowOpen } from '@fleetbook/domain/bookings/booking-rules';
import type {
  Acceptance,
  AssignmentOptions,
  Booking,
  Reassignment,
} from '@fleetbook/domain/bookings/bookings.schemas';
import { ApiError } from '@fleetbook/domain/common/errors';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import { isInGroup } from '@fleetbook/domain/deliveries/delivery-status';
import { assertNotArchived } from '@fleetbook/domain/fleet/archiving';
import type { Driver } from '@fleetbook/domain/fleet/drivers.schemas';
import type { Truck } from '@fleetbook/domain/fleet/trucks.schemas';

import type { RequestContext } from '../../context';
import type { Transaction } from '../../database/database';
import { readDeliveryRow } from '../deliveries/deliveries.queries';
import { applyDeliveryEvent } from '../deliveries/delivery-events';
import { lockDriver } from '../fleet/drivers.queries';
import { lockTruck } from '../fleet/trucks.queries';
import { lockDeliveryAndBooking, type LockedBooking, readBooking, saveBooking } from './bookings.queries';
import { assertNoTripInProgress, readAssignmentOptions } from './holds.queries';
import { assertTruckAvailable } from './truck-availability';

export async function getAssignmentOptions(
  { database, member }: RequestContext,
  bookingId: string,
): Promise<AssignmentOptions> {
  requirePermission(member, 'bookings.respond');
  const booking = await readBooking(database, member, bookingId);
  return readAssignmentOptions(
    database,
    booking,
    await readDeliveryRow(database, member, booking.deliveryId),
  );
}

export function acceptBooking(
  context: RequestContext,
  bookingId: string,
  acceptance: Acceptance,
): Promise<Booking> {
  const { database, clock, member } = context;
  requirePermission(member, 'bookings.respond');

  return database.transaction().execute(async (transaction) => {
    const request = await readBooking(transaction, member, bookingId);
    // Lock the truck row first: concurrent updates under the exclusion constraint can deadlock.
    const truck = await lockTruck(transaction, member.companyId, acceptance.truckId ?? request.truckId);
    const driver = await lockDriver(transaction, member.companyId, acceptance.driverId);
    const { delivery, booking } = await lockDeliveryAndBooking(transaction, request);

    const isReplay =
      booking.state === 'accepted' && booking.driverId === driver.id && booking.truckId === truck.id;
    if (isReplay) return readBooking(transaction, member, bookingId);

    assertBookingTransition(booking, 'accepted');
    assertPickupWindowOpen(delivery.pickup, clock.now());
    assertNotArchived(driver, 'driver');
    await assertTruckAvailable(transaction, { delivery, booking }, truck);

    await saveBooking(transaction, bookingId, { state: 'accepted', truckId: truck.id, driverId: driver.id });
    await applyDeliveryEvent(context, transaction, delivery, {
      type: 'accepted',
      update: { status: 'assigned', driverId: driver.id },
    });
    return readBooking(transaction, member, bookingId);
  });
}

export function reassignBooking(
  context: RequestContext,
  bookingId: string,
  { truckId, driverId }: Reassignment,
): Promise<Booking> {
  const { database, member } = context;
  requirePermission(member, 'bookings.respond');

  return database.transaction().execute(async (transaction) => {
    const job = await readBooking(transaction, member, bookingId);
    const truck = truckId === undefined ? undefined : await lockTruck(transaction, member.companyId, truckId);
    const driver =
      driverId === undefined ? undefined : await lockDriver(transaction, member.companyId, driverId);
    const locked = await lockDeliveryAndBooking(transaction, job);
    if (locked.booking.state !== 'accepted' || locked.booking.isDelivered) {
      throw new ApiError('invalid-transition', `Booking ${bookingId} is not an unfinished job`);
    }

    if (truck && truck.id !== locked.booking.truckId)
      await substituteTruck(context, transaction, locked, truck);
    if (driver && driver.id !== locked.booking.driverId)
      await changeDriver(context, transaction, locked, driver);
    return readBooking(transaction, member, bookingId);
  });
}

async function substituteTruck(
  context: RequestContext,
  transaction: Transaction,
  { delivery, booking }: LockedBooking,
  truck: Truck,
): Promise<void> {
  if (!isInGroup(delivery.status, 'upcoming')) {
    throw new ApiError(
      'invalid-transition',
      `Cannot change the truck of delivery ${delivery.id} after pickup`,
    );
  }
  await assertTruckAvailable(transaction, { delivery, booking }, truck);

  await saveBooking(transaction, booking.id, { truckId: truck.id });
  await applyDeliveryEvent(context, transaction, delivery, { type: 'truckChanged', note: truck.plate });
}

/** Before pickup this reassigns the job. During a trip it hands the trip over. */
async function changeDriver(
  context: RequestContext,
  transaction: Transaction,
  { delivery, booking }: LockedBooking,
  driver: Driver,
): Promise<void> {
  assertNotArchived(driver, 'driver');
  if (isInGroup(delivery.status, 'onTheRoad')) await assertNoTripInProgress(transaction, driver.id);

  await saveBooking(transaction, booking.id, { driverId: driver.id });
  await applyDeliveryEvent(context, transaction, delivery, {
    type: 'driverChanged',
    note: driver.name,
    update: {
      driverId: driver.id,
      status: delivery.status === 'booked' ? 'assigned' : delivery.status,
      locationSharing: 'unknown',
    },
  });
}
