import {
  cancelBooking,
  declineBooking,
  getBooking,
} from '@fleetbook/mobile/src/features/bookings/bookings.api';
import {
  cancelDelivery,
  deleteDelivery,
  getDelivery,
  updateDelivery,
} from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { expect, test } from 'vitest';

import { PLACES } from '../../../dev/fakes/server/fixed-places';
import {
  addDraft,
  createAssignedJob,
  createJobInStatus,
  createPendingBooking,
  createShipper,
  getTimeAfter,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

async function createDraft(overrides?) {
  const shipper = await createShipper(server);
  return { shipper, delivery: await addDraft(shipper, overrides) };
}

test('derives the town and distance again when a stop moves', async () => {
  const { shipper, delivery } = await createDraft();

  const updated = await updateDelivery(shipper, delivery.id, {
    dropoff: { lat: PLACES.lodz.lat, lng: PLACES.lodz.lng },
  });

  expect(updated).toMatchObject({ dropoff: { city: 'Łódź', country: 'PL' }, distanceKm: 140.4 });
});

test('clears optional text with an empty value', async () => {
  const { shipper, delivery } = await createDraft({ orderNumber: 'PO-1', pickup: { notes: 'Gate 3' } });

  const updated = await updateDelivery(shipper, delivery.id, { orderNumber: '', pickup: { notes: null } });

  expect(updated).toMatchObject({ orderNumber: null, pickup: { notes: null } });
});

test('keeps both of two concurrent edits', async () => {
  const { shipper, delivery } = await createDraft();

  await Promise.all([
    updateDelivery(shipper, delivery.id, { cargo: 'Steel' }),
    updateDelivery(shipper, delivery.id, { pallets: 4 }),
  ]);

  expect(await getDelivery(shipper, delivery.id)).toMatchObject({ cargo: 'Steel', pallets: 4 });
});

test('changes nothing when an edit conflicts with a stored window', async () => {
  const { shipper, delivery } = await createDraft();

  const update = updateDelivery(shipper, delivery.id, {
    cargo: 'Steel',
    pickup: { windowEnd: getTimeAfter(server, 1) },
  });

  await expect(update).rejects.toMatchObject({ fieldErrors: { 'pickup.windowEnd': expect.any(String) } });
  expect(await getDelivery(shipper, delivery.id)).toEqual(delivery);
});

test('refuses a new weight once a truck is requested', async () => {
  const { shipper, delivery } = await createPendingBooking(server);

  const update = updateDelivery(shipper, delivery.id, { weightKg: 20_000 });

  await expect(update).rejects.toMatchObject({ code: 'delivery-not-editable' });
});

test('accepts a new weight after the request is withdrawn', async () => {
  const { shipper, delivery, booking } = await createPendingBooking(server);
  await cancelBooking(shipper, booking.id);

  const updated = await updateDelivery(shipper, delivery.id, { weightKg: 20_000 });

  expect(updated.weightKg).toBe(20_000);
});

test('shows the driver a contact that changed in transit', async () => {
  const { shipper, driver, delivery } = await createJobInStatus(server, 'inTransit');
  const contact = { contactName: 'J. Weber', contactPhone: '+49 30 1234567', notes: 'Dock 4' };

  await updateDelivery(shipper, delivery.id, { dropoff: contact });

  expect(await getDelivery(driver, delivery.id)).toMatchObject({ status: 'inTransit', dropoff: contact });
});

test('refuses a note after delivery', async () => {
  const { shipper, delivery } = await createJobInStatus(server, 'delivered');

  const update = updateDelivery(shipper, delivery.id, { dropoff: { notes: 'Dock 4' } });

  await expect(update).rejects.toMatchObject({ code: 'delivery-not-editable' });
});

test('deletes a draft that a carrier has declined', async () => {
  const { shipper, carrier, delivery, booking } = await createPendingBooking(server);
  await declineBooking(carrier, booking.id);

  await deleteDelivery(shipper, delivery.id);

  await expect(getDelivery(shipper, delivery.id)).rejects.toMatchObject({ code: 'not-found' });
});

test('does not reuse the reference of a deleted draft', async () => {
  const { shipper, delivery } = await createDraft();
  await deleteDelivery(shipper, delivery.id);

  const nextDraft = await addDraft(shipper);

  expect(nextDraft.reference).not.toBe(delivery.reference);
});

test('refuses to delete a requested delivery', async () => {
  const { shipper, delivery } = await createPendingBooking(server);

  await expect(deleteDelivery(shipper, delivery.id)).rejects.toMatchObject({ code: 'invalid-transition' });
});

test.each([
  ['pending', createPendingBooking],
  ['accepted', createAssignedJob],
])('cancels the %s booking with its delivery', async (_state, createJob) => {
  const { shipper, carrier, delivery, booking } = await createJob(server);

  const cancelled = await cancelDelivery(shipper, delivery.id);

  expect(cancelled.status).toBe('cancelled');
  expect(await getBooking(carrier, booking.id)).toMatchObject({ state: 'cancelled' });
});

test('records a repeated cancellation once', async () => {
  const { shipper, delivery } = await createDraft();
  await cancelDelivery(shipper, delivery.id);

  const { timeline } = await cancelDelivery(shipper, delivery.id);

  expect(timeline).toMatchObject([{ type: 'cancelled' }]);
});

test.each(['atPickup', 'inTransit', 'atDropoff', 'delivered'])(
  'refuses to cancel in status %s',
  async (status) => {
    const { shipper, delivery } = await createJobInStatus(server, status);

    await expect(cancelDelivery(shipper, delivery.id)).rejects.toMatchObject({
      code: 'cancellation-too-late',
    });
  },
);

const WRITES = [
  ['edit', (user, id) => updateDelivery(user, id, { pickup: { notes: 'Gate 3' } })],
  ['cancel', cancelDelivery],
  ['delete', deleteDelivery],
];

test.each(WRITES)('does not let another shipper %s a delivery', async (_action, write) => {
  const { delivery } = await createDraft();

  await expect(write(await createShipper(server), delivery.id)).rejects.toMatchObject({ code: 'not-found' });
});

test.each(WRITES)('does not let the carrier %s a delivery', async (_action, write) => {
  const { carrier, delivery } = await createPendingBooking(server);

  await expect(write(carrier, delivery.id)).rejects.toMatchObject({ code: 'forbidden' });
});
