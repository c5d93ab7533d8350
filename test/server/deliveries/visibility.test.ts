import { declineBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { getDelivery, listDeliveries } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { expect, test } from 'vitest';

import { addOffer } from '../../support/server/capacity-factories';
import {
  addDraft,
  addDriver,
  createAssignedJob,
  createCarrier,
  createPendingBooking,
  createShipper,
  requestBooking,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

async function listIds(user, query?) {
  const { items } = await listDeliveries(user, query);
  return items.map(({ id }) => id);
}

test("lists only a shipper's own deliveries", async () => {
  await addDraft(await createShipper(server));
  const shipper = await createShipper(server);
  const draft = await addDraft(shipper);

  expect(await listIds(shipper)).toEqual([draft.id]);
});

test('lists only the requests that are addressed to a carrier', async () => {
  const { shipper, carrier, delivery } = await createPendingBooking(server);
  await createPendingBooking(server, { shipper });
  await addDraft(shipper);

  expect(await listIds(carrier)).toEqual([delivery.id]);
});

test('lists only the jobs that are assigned to a driver', async () => {
  const { carrier, driver, delivery } = await createAssignedJob(server);
  await createAssignedJob(server, { carrier });
  await createPendingBooking(server, { carrier });

  expect(await listIds(driver)).toEqual([delivery.id]);
});

test('lists no job as assigned to a manager who does not drive', async () => {
  const { carrier } = await createAssignedJob(server);
  await createPendingBooking(server, { carrier });

  expect(await listIds(carrier, { assignedToMe: true })).toEqual([]);
});

test.each([
  ['another shipper', () => createShipper(server)],
  ['another carrier', () => createCarrier(server)],
  ['another driver of the carrier', (carrier) => addDriver(carrier)],
])('hides a delivery from %s', async (_description, createViewer) => {
  const { carrier, delivery } = await createAssignedJob(server);
  const viewer = await createViewer(carrier);

  await expect(getDelivery(viewer, delivery.id)).rejects.toMatchObject({ code: 'not-found' });
});

test('hides a delivery from the carrier that declined it', async () => {
  const { carrier, delivery, booking } = await createPendingBooking(server);
  await declineBooking(carrier, booking.id);

  await expect(getDelivery(carrier, delivery.id)).rejects.toMatchObject({ code: 'not-found' });
});

test('shows a driver no price', async () => {
  const { driver, delivery, booking } = await createAssignedJob(server);

  const job = await getDelivery(driver, delivery.id);

  expect(JSON.stringify(job)).not.toContain(booking.price);
});

test("shows the shipper the driver's name and phone without the licence number", async () => {
  const { delivery, booking } = await createAssignedJob(server);

  expect(delivery.booking.driver).toEqual({
    id: booking.driverId,
    name: 'Marek Kowal',
    phone: '+48 601 234 567',
    hasApp: true,
  });
});

test("keeps an earlier carrier's decline from the next carrier", async () => {
  const { shipper, carrier, delivery, booking } = await createPendingBooking(server);
  await declineBooking(carrier, booking.id, { reason: 'No driver' });
  const nextCarrier = await createCarrier(server, { name: 'Baltic Haul' });
  await requestBooking(shipper, delivery, (await addOffer(nextCarrier, delivery)).slot);

  const { timeline } = await getDelivery(nextCarrier, delivery.id);

  expect(timeline).toMatchObject([{ type: 'requested', carrierName: 'Baltic Haul' }]);
});
