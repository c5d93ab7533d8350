import {
  acceptBooking,
  cancelBooking,
  declineBooking,
  getAssignmentOptions,
  getBooking,
  listBookings,
} from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { expect, test } from 'vitest';

import {
  addDriverRecord,
  addTruck,
  createAssignedJob,
  createCarrier,
  createPendingBooking,
  createShipper,
  requestBooking,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

test.each(['shipper', 'carrier'])("lists only the %s's own bookings", async (side) => {
  const [request] = await Promise.all([createPendingBooking(server), createPendingBooking(server)]);

  expect((await listBookings(request[side])).items).toMatchObject([{ id: request.booking.id }]);
});

test("lists a delivery's earlier bookings, newest first", async () => {
  const { shipper, carrier, slot, booking, delivery } = await createPendingBooking(server);
  await declineBooking(carrier, booking.id);
  server.clock.advance({ minutes: 1 });
  await requestBooking(shipper, delivery, slot);

  const { items } = await listBookings(shipper, { deliveryId: delivery.id });

  expect(items.map(({ state }) => state)).toEqual(['pending', 'declined']);
});

test.each([
  ['shipper', 'read', createShipper, getBooking],
  ['shipper', 'cancel', createShipper, cancelBooking],
  ['carrier', 'read', createCarrier, getBooking],
  ['carrier', 'decline', createCarrier, declineBooking],
])('does not let another %s %s a booking', async (_side, _action, createCompany, send) => {
  const { booking } = await createPendingBooking(server);

  await expect(send(await createCompany(server), booking.id)).rejects.toMatchObject({ code: 'not-found' });
});

test.each([
  ['driver', 'read', getBooking],
  ['shipper', 'list the drivers for', getAssignmentOptions],
  ['carrier', 'cancel', cancelBooking],
])('does not let the %s %s a booking', async (role, _action, send) => {
  const job = await createAssignedJob(server);

  await expect(send(job[role], job.booking.id)).rejects.toMatchObject({ code: 'forbidden' });
});

test.each([
  ['driverId', addDriverRecord],
  ['truckId', addTruck],
])("refuses another carrier's %s in an accept", async (field, addRecord) => {
  const { carrier, booking } = await createPendingBooking(server);
  const driver = await addDriverRecord(carrier);
  const foreignRecord = await addRecord(await createCarrier(server));

  const acceptance = acceptBooking(carrier, booking.id, { driverId: driver.id, [field]: foreignRecord.id });

  await expect(acceptance).rejects.toMatchObject({ code: 'not-found' });
});
