import { acceptBooking, getBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { sweepUnansweredRequests } from '@fleetbook/server/features/bookings/bookings.jobs';
import { addHours, subSeconds } from 'date-fns';
import { expect, test } from 'vitest';

import { addDriverRecord, createAssignedJob, createPendingBooking } from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

function sweepAt(time) {
  server.clock.setTime(time);
  return sweepUnansweredRequests(server.context);
}

test('keeps a request pending until 24 hours after its deadline', async () => {
  const { shipper, booking } = await createPendingBooking(server);

  await sweepAt(subSeconds(addHours(booking.respondBy, 24), 1));

  expect((await getBooking(shipper, booking.id)).state).toBe('pending');
});

test('expires a request 24 hours after its deadline, and returns the delivery to draft', async () => {
  const { shipper, booking } = await createPendingBooking(server);

  await sweepAt(addHours(booking.respondBy, 24));

  expect((await getBooking(shipper, booking.id)).state).toBe('expired');
  expect((await getDelivery(shipper, booking.deliveryId)).status).toBe('draft');
});

test('records one expiry when two instances sweep at once', async () => {
  const { shipper, booking } = await createPendingBooking(server);
  const expiry = addHours(booking.respondBy, 24);

  await Promise.all([sweepAt(expiry), sweepAt(expiry)]);

  const { timeline } = await getDelivery(shipper, booking.deliveryId);
  expect(timeline.map((event) => event.type)).toEqual(['requested', 'expired']);
});

test('never expires an accepted booking', async () => {
  const { shipper, booking } = await createAssignedJob(server);

  await sweepAt(addHours(booking.respondBy, 48));

  expect((await getBooking(shipper, booking.id)).state).toBe('accepted');
});

test('lets the carrier accept an overdue request while the pickup window is open', async () => {
  const { carrier, booking } = await createPendingBooking(server);
  const driver = await addDriverRecord(carrier);
  await sweepAt(addHours(booking.respondBy, 1));

  const accepted = await acceptBooking(carrier, booking.id, { driverId: driver.id });

  expect(accepted.state).toBe('accepted');
});
