import {
  acceptBooking,
  getAssignmentOptions,
  getBooking,
} from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { expect, test } from 'vitest';

import {
  addDriverRecord,
  addTruck,
  createAssignedJob,
  createJobInStatus,
  createPendingBooking,
  getTimeAfter,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

/** Requests one truck `count` times for the same windows, before any request is accepted. */
async function createCompetingRequests(count) {
  const first = await createPendingBooking(server);
  const others = await Promise.all(
    Array.from({ length: count - 1 }, () => createPendingBooking(server, first)),
  );
  const driver = await addDriverRecord(first.carrier);
  return { ...first, driverId: driver.id, bookingIds: [first, ...others].map(({ booking }) => booking.id) };
}

test("shows the shipper the delivery as assigned, with the driver's name", async () => {
  const { shipper, carrier, booking } = await createPendingBooking(server);
  const driver = await addDriverRecord(carrier, { name: 'Olena Shevchuk' });

  await acceptBooking(carrier, booking.id, { driverId: driver.id });

  const delivery = await getDelivery(shipper, booking.deliveryId);
  expect(delivery).toMatchObject({ status: 'assigned', booking: { driver: { name: 'Olena Shevchuk' } } });
});

test('refuses an overlapping booking of the truck and leaves it pending', async () => {
  const { carrier, driverId, bookingIds } = await createCompetingRequests(2);
  await acceptBooking(carrier, bookingIds[0], { driverId });

  await expect(acceptBooking(carrier, bookingIds[1], { driverId })).rejects.toMatchObject({
    status: 409,
    code: 'truck-conflict',
  });

  expect((await getBooking(carrier, bookingIds[1])).state).toBe('pending');
});

test('accepts exactly one of 50 concurrent requests for one truck', { repeats: 2 }, async () => {
  const { carrier, driverId, bookingIds } = await createCompetingRequests(50);

  const outcomes = await Promise.all(
    bookingIds.map((id) =>
      acceptBooking(carrier, id, { driverId }).then(
        ({ state }) => state,
        ({ code }) => code,
      ),
    ),
  );

  expect(outcomes.sort()).toEqual(['accepted', ...Array(49).fill('truck-conflict')]);
});

test('accepts a job that starts exactly when the previous hold ends', async () => {
  const first = await createAssignedJob(server);
  const deliveryInput = {
    pickup: { windowStart: first.delivery.dropoff.windowEnd, windowEnd: getTimeAfter(server, 20) },
    dropoff: { windowStart: getTimeAfter(server, 30), windowEnd: getTimeAfter(server, 32) },
  };

  const { booking } = await createAssignedJob(server, { ...first, deliveryInput });

  expect(booking.state).toBe('accepted');
});

test('accepts an overlapping job once the previous one is delivered', async () => {
  const first = await createJobInStatus(server, 'delivered');

  const { booking } = await createAssignedJob(server, first);

  expect(booking.state).toBe('accepted');
});

test('records a repeated accept once', async () => {
  const { shipper, carrier, booking } = await createAssignedJob(server);

  await acceptBooking(carrier, booking.id, { driverId: booking.driverId });

  const { timeline } = await getDelivery(shipper, booking.deliveryId);
  expect(timeline.map((event) => event.type)).toEqual(['requested', 'accepted']);
});

test('substitutes another truck at the same price', async () => {
  const { carrier, booking } = await createPendingBooking(server);
  const [driver, truck] = [await addDriverRecord(carrier), await addTruck(carrier)];

  const accepted = await acceptBooking(carrier, booking.id, { driverId: driver.id, truckId: truck.id });

  expect(accepted).toMatchObject({ truckId: truck.id, price: booking.price });
});

test('refuses a substitute whose payload is below the weight', async () => {
  const { carrier, booking } = await createPendingBooking(server);
  const [driver, truck] = [await addDriverRecord(carrier), await addTruck(carrier, { payloadKg: 7999 })];

  const acceptance = acceptBooking(carrier, booking.id, { driverId: driver.id, truckId: truck.id });

  await expect(acceptance).rejects.toMatchObject({ code: 'truck-unsuitable' });
});

test('refuses once the pickup window has ended', async () => {
  const { carrier, booking, delivery } = await createPendingBooking(server);
  const driver = await addDriverRecord(carrier);
  server.clock.setTime(delivery.pickup.windowEnd);

  const acceptance = acceptBooking(carrier, booking.id, { driverId: driver.id });

  await expect(acceptance).rejects.toMatchObject({ code: 'pickup-window-ended' });
});

test('marks a driver who has an overlapping job', async () => {
  const { carrier, delivery } = await createAssignedJob(server);
  const { booking } = await createPendingBooking(server, { carrier });

  const { drivers } = await getAssignmentOptions(carrier, booking.id);

  expect(drivers).toMatchObject([{ name: 'Marek Kowal', busyUntil: delivery.dropoff.windowEnd }]);
});
