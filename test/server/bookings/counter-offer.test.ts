import { acceptBooking, getBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import {
  acceptCounterOffer,
  createCounterOffer,
  declineCounterOffer,
} from '@fleetbook/mobile/src/features/bookings/counter-offer.api';
import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { updateDriver } from '@fleetbook/mobile/src/features/fleet/drivers.api';
import { createInvoice } from '@fleetbook/mobile/src/features/invoices/invoices.api';
import { sweepUnansweredRequests } from '@fleetbook/server/features/bookings/bookings.jobs';
import { expect, test } from 'vitest';

import { createCounteredBooking } from '../../support/server/counter-offer-factories';
import {
  addDriverRecord,
  createCarrier,
  createPendingBooking,
  recordStatus,
} from '../../support/server/factories';
import { watchInbox } from '../../support/server/inbox';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

test('shows the shipper the other price while the booking stays pending', async () => {
  const { shipper, delivery, input } = await createCounteredBooking(server);

  const { booking } = await getDelivery(shipper, delivery.id);

  expect(booking).toMatchObject({
    state: 'pending',
    driver: null,
    quote: { price: '837.14', counterPrice: '910.00', counterNote: input.note },
  });
});

test('refuses a second, different counter-offer', async () => {
  const { carrier, booking, input } = await createCounteredBooking(server);

  const counterOffer = createCounterOffer(carrier, booking.id, { ...input, price: '950' });

  await expect(counterOffer).rejects.toMatchObject({ code: 'invalid-transition' });
});

test('records a repeated counter-offer once', async () => {
  const { carrier, booking, input } = await createCounteredBooking(server);

  await createCounterOffer(carrier, booking.id, input);

  const { timeline } = await getDelivery(carrier, booking.deliveryId);
  expect(timeline.map(({ type }) => type)).toEqual(['requested', 'countered']);
});

test.each([
  ['the requested price', 'EUR', '837.14'],
  ['a fraction of a yen', 'JPY', '900.50'],
  ['zero', 'EUR', '0.00'],
])('refuses %s as the other price', async (_description, currency, price) => {
  const { carrier, booking } = await createPendingBooking(server, {
    carrier: await createCarrier(server, { currency }),
  });
  const driver = await addDriverRecord(carrier);

  const counterOffer = createCounterOffer(carrier, booking.id, { price, driverId: driver.id });

  await expect(counterOffer).rejects.toMatchObject({ fieldErrors: { price: expect.any(String) } });
});

test('assigns the offered driver at the offered price when the shipper accepts', async () => {
  const { shipper, booking, input } = await createCounteredBooking(server);

  const accepted = await acceptCounterOffer(shipper, booking.id);

  expect(accepted).toMatchObject({ state: 'accepted', price: '910.00', driverId: input.driverId });
});

test('answers a repeated acceptance with the same booking', async () => {
  const { shipper, booking } = await createCounteredBooking(server);
  const accepted = await acceptCounterOffer(shipper, booking.id);

  expect(await acceptCounterOffer(shipper, booking.id)).toEqual(accepted);
});

test('refuses acceptance once the carrier has accepted the requested price instead', async () => {
  const { shipper, carrier, booking, input } = await createCounteredBooking(server);
  await acceptBooking(carrier, booking.id, { driverId: input.driverId });

  await expect(acceptCounterOffer(shipper, booking.id)).rejects.toMatchObject({ code: 'invalid-transition' });
});

test('tells the carrier that the shipper accepted', async () => {
  const { shipper, carrier, booking } = await createCounteredBooking(server);
  const inbox = await watchInbox(carrier);

  await acceptCounterOffer(shipper, booking.id);

  expect(await inbox.readPushes()).toMatchObject([
    { title: expect.stringContaining('Counter-offer accepted') },
  ]);
});

test('prefills the invoice with the agreed price', async () => {
  const { shipper, carrier, driver, booking } = await createCounteredBooking(server);
  await acceptCounterOffer(shipper, booking.id);
  for (const status of ['atPickup', 'inTransit', 'atDropoff', 'delivered'])
    await recordStatus(driver, booking.deliveryId, status);

  const invoice = await createInvoice(carrier, { bookingId: booking.id });

  expect(invoice.lines).toMatchObject([{ unitPrice: '910.00' }]);
});

test('keeps the price and the note from the driver', async () => {
  const { shipper, driver, booking } = await createCounteredBooking(server);
  await acceptCounterOffer(shipper, booking.id);

  const job = await getDelivery(driver, booking.deliveryId);

  expect(JSON.stringify(job)).not.toMatch(/910\.00|Tolls/);
});

test("refuses acceptance for a truck that is booked by now, without describing the other customer's job", async () => {
  const first = await createCounteredBooking(server);
  const second = await createCounteredBooking(server, { ...first, shipper: undefined });
  await acceptCounterOffer(first.shipper, first.booking.id);

  const acceptance = acceptCounterOffer(second.shipper, second.booking.id);

  await expect(acceptance).rejects.toMatchObject({ code: 'truck-conflict', details: undefined });
  expect((await getBooking(second.shipper, second.booking.id)).state).toBe('pending');
});

test('books the truck without a driver when the offered one was archived', async () => {
  const { shipper, carrier, booking, input } = await createCounteredBooking(server);
  await updateDriver(carrier, input.driverId, { archived: true });

  await acceptCounterOffer(shipper, booking.id);

  expect((await getDelivery(shipper, booking.deliveryId)).status).toBe('booked');
});

test('refuses to let a shipper accept a request that has no counter-offer', async () => {
  const { shipper, booking } = await createPendingBooking(server);

  await expect(acceptCounterOffer(shipper, booking.id)).rejects.toMatchObject({ code: 'invalid-transition' });
});

test('returns the delivery to draft when the shipper declines', async () => {
  const { shipper, booking } = await createCounteredBooking(server);

  await declineCounterOffer(shipper, booking.id);

  expect((await getDelivery(shipper, booking.deliveryId)).status).toBe('draft');
});

test('expires a counter-offer that the shipper does not answer', async () => {
  const { shipper, booking } = await createCounteredBooking(server);
  server.clock.advance({ hours: 28 });

  await sweepUnansweredRequests(server.context);

  expect((await getDelivery(shipper, booking.deliveryId)).timeline.at(-1).type).toBe('counterExpired');
});
