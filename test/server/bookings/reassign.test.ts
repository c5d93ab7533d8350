import { getAssignmentOptions, reassignBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { removeMember } from '@fleetbook/mobile/src/features/companies/companies.api';
import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { updateDriver } from '@fleetbook/mobile/src/features/fleet/drivers.api';
import { describe, expect, test } from 'vitest';

import {
  addDriverRecord,
  addTruck,
  createAssignedJob,
  createJobInStatus,
  createPendingBooking,
  recordStatus,
} from '../../support/server/factories';
import { handOver } from '../../support/server/tracking-factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

describe('changing the driver', () => {
  test('shows the shipper the new driver', async () => {
    const job = await createAssignedJob(server);

    await handOver(job);

    const { booking, timeline } = await getDelivery(job.shipper, job.delivery.id);
    expect(booking.driver.name).toBe('Piotr Sowa');
    expect(timeline.at(-1)).toMatchObject({ type: 'driverChanged', note: 'Piotr Sowa' });
  });

  test('takes the job from the previous driver', async () => {
    const job = await createAssignedJob(server);

    await handOver(job);

    await expect(getDelivery(job.driver, job.delivery.id)).rejects.toMatchObject({ code: 'not-found' });
  });

  test('returns a job without a driver to assigned', async () => {
    const job = await createAssignedJob(server);
    await removeMember(job.carrier, job.driver.member.uid);

    await handOver(job);

    expect((await getDelivery(job.shipper, job.delivery.id)).status).toBe('assigned');
  });

  test('records nothing when the driver and truck stay the same', async () => {
    const { carrier, booking, delivery } = await createAssignedJob(server);

    await reassignBooking(carrier, booking.id, { driverId: booking.driverId, truckId: booking.truckId });

    expect((await getDelivery(carrier, delivery.id)).timeline).toEqual(delivery.timeline);
  });

  test('accepts a driver with an overlapping job before pickup', async () => {
    const { carrier, booking: otherBooking } = await createAssignedJob(server);
    const { booking } = await createAssignedJob(server, { carrier });

    const changed = await reassignBooking(carrier, booking.id, { driverId: otherBooking.driverId });

    expect(changed.driverId).toBe(otherBooking.driverId);
  });

  test('refuses an archived driver', async () => {
    const { carrier, booking } = await createAssignedJob(server);
    const driver = await addDriverRecord(carrier);
    await updateDriver(carrier, driver.id, { archived: true });

    await expect(reassignBooking(carrier, booking.id, { driverId: driver.id })).rejects.toMatchObject({
      code: 'archived',
    });
  });

  test.each([
    ['a pending request', () => createPendingBooking(server)],
    ['a delivered job', () => createJobInStatus(server, 'delivered')],
  ])('is refused for %s', async (_subject, createJob) => {
    await expect(handOver(await createJob())).rejects.toMatchObject({ code: 'invalid-transition' });
  });
});

describe('handing a trip over', () => {
  test('lets the new driver continue from the same status', async () => {
    const { driver, delivery } = await handOver(await createJobInStatus(server, 'inTransit'));

    expect((await recordStatus(driver, delivery.id, 'atDropoff')).status).toBe('atDropoff');
  });

  test('refuses a driver who is on another trip', async () => {
    const other = await createJobInStatus(server, 'inTransit');
    const { carrier, booking } = await createJobInStatus(server, 'inTransit', { carrier: other.carrier });

    const handover = reassignBooking(carrier, booking.id, { driverId: other.booking.driverId });

    await expect(handover).rejects.toMatchObject({
      code: 'trip-in-progress',
      details: { reference: other.delivery.reference },
    });
  });
});

describe('substituting the truck', () => {
  test('keeps the price', async () => {
    const { carrier, booking } = await createAssignedJob(server);
    const truck = await addTruck(carrier);

    const changed = await reassignBooking(carrier, booking.id, { truckId: truck.id });

    expect(changed).toMatchObject({ truckId: truck.id, price: booking.price });
  });

  test('frees the previous truck', async () => {
    const job = await createAssignedJob(server);

    await reassignBooking(job.carrier, job.booking.id, { truckId: (await addTruck(job.carrier)).id });

    expect((await createAssignedJob(server, job)).booking.state).toBe('accepted');
  });

  test('refuses a truck with an overlapping job', async () => {
    const { carrier, truck } = await createAssignedJob(server);
    const { booking } = await createAssignedJob(server, { carrier });

    await expect(reassignBooking(carrier, booking.id, { truckId: truck.id })).rejects.toMatchObject({
      code: 'truck-conflict',
    });
  });

  test('is refused from the arrival at pickup', async () => {
    const { carrier, booking } = await createJobInStatus(server, 'atPickup');
    const truck = await addTruck(carrier);

    await expect(reassignBooking(carrier, booking.id, { truckId: truck.id })).rejects.toMatchObject({
      code: 'invalid-transition',
    });
  });

  test('offers only trucks that fit the load', async () => {
    const { carrier, truck, booking } = await createAssignedJob(server);
    await addTruck(carrier, { payloadKg: 7999 });
    await addTruck(carrier, { type: 'reefer' });

    const { trucks } = await getAssignmentOptions(carrier, booking.id);

    expect(trucks).toMatchObject([{ id: truck.id, busyUntil: null }]);
  });
});
