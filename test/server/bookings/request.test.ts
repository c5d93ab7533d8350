import { randomUUID } from 'node:crypto';

import {
  createBooking,
  getBooking,
  listBookings,
} from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { deleteSlot, updateSlot } from '@fleetbook/mobile/src/features/fleet/slots.api';
import { updateTruck } from '@fleetbook/mobile/src/features/fleet/trucks.api';
import { expect, test } from 'vitest';

import { collectOutcomes } from '../../support/server/collect-outcomes';
import {
  addDraft,
  addSlot,
  addTruck,
  createAssignedJob,
  createCarrier,
  createPendingBooking,
  createShipper,
  getTimeAfter,
  requestBooking,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

/** A draft, and a slot whose minimum charge of 1000.00 is its price. */
async function createOffer() {
  const [shipper, carrier] = await Promise.all([createShipper(server), createCarrier(server)]);
  const truck = await addTruck(carrier);
  const slot = await addSlot(carrier, truck, { minCharge: '1000.00' });
  const draft = await addDraft(shipper);
  const input = { id: randomUUID(), deliveryId: draft.id, slotId: slot.id, expectedPrice: '1000.00' };
  return { shipper, carrier, truck, slot, draft, input };
}

test('shows the carrier a pending request at the offered price', async () => {
  const { shipper, carrier, draft, input } = await createOffer();

  await createBooking(shipper, input);

  expect(await getDelivery(carrier, draft.id)).toMatchObject({
    status: 'requested',
    booking: { state: 'pending', quote: { price: '1000.00', currency: 'EUR' } },
  });
});

test('creates one booking from concurrent requests with the same id', async () => {
  const { shipper, input } = await createOffer();

  await Promise.all([createBooking(shipper, input), createBooking(shipper, input)]);

  expect((await listBookings(shipper)).items).toMatchObject([{ id: input.id }]);
});

test('lets a delivery request one of two trucks at a time', async () => {
  const { shipper, carrier, slot, draft } = await createOffer();
  const otherSlot = await addSlot(carrier, await addTruck(carrier));

  const outcomes = await collectOutcomes([
    requestBooking(shipper, draft, slot),
    requestBooking(shipper, draft, otherSlot),
  ]);

  expect(outcomes).toEqual(['invalid-transition', 'ok']);
});

test('refuses a price that has changed, and names the new one', async () => {
  const { shipper, carrier, slot, input } = await createOffer();
  await updateSlot(carrier, slot.id, { minCharge: '1100.00' });

  await expect(createBooking(shipper, input)).rejects.toMatchObject({
    code: 'price-changed',
    details: { price: '1100.00', currency: 'EUR' },
  });
});

test.each([
  ['unpublished', ({ carrier, slot }) => updateSlot(carrier, slot.id, { published: false })],
  ['deleted', ({ carrier, slot }) => deleteSlot(carrier, slot.id)],
  ['of an archived truck', ({ carrier, truck }) => updateTruck(carrier, truck.id, { archived: true })],
  [
    'of a truck below the weight',
    ({ carrier, truck }) => updateTruck(carrier, truck.id, { payloadKg: 7999 }),
  ],
  ['of a truck with an overlapping job', (offer) => createAssignedJob(server, offer)],
])('refuses a slot that is %s', async (_condition, changeOffer) => {
  const offer = await createOffer();
  await changeOffer(offer);

  await expect(createBooking(offer.shipper, offer.input)).rejects.toMatchObject({ code: 'slot-unavailable' });
});

test('refuses a request once the pickup window has ended', async () => {
  const { shipper, draft, input } = await createOffer();
  server.clock.setTime(draft.pickup.windowEnd);

  await expect(createBooking(shipper, input)).rejects.toMatchObject({ code: 'pickup-window-ended' });
});

test('gives the carrier 4 hours to reply', async () => {
  const { booking } = await createPendingBooking(server);

  expect(booking.respondBy).toBe(getTimeAfter(server, 4));
});

test('gives the carrier until the end of the pickup window when that is sooner', async () => {
  const windowEnd = getTimeAfter(server, 3);

  const { booking } = await createPendingBooking(server, { deliveryInput: { pickup: { windowEnd } } });

  expect(booking.respondBy).toBe(windowEnd);
});

test.each([
  ['repriced', (carrier, slotId) => updateSlot(carrier, slotId, { ratePerKm: '9.00' })],
  ['deleted', deleteSlot],
])('keeps a request and its price when the slot is %s', async (_change, changeSlot) => {
  const { shipper, carrier, slot, booking } = await createPendingBooking(server);

  await changeSlot(carrier, slot.id);

  expect(await getBooking(shipper, booking.id)).toMatchObject({ state: 'pending', price: booking.price });
});
