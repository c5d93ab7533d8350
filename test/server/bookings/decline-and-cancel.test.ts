import {
  acceptBooking,
  cancelBooking,
  declineBooking,
  getBooking,
} from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { describe, expect, test } from 'vitest';

import {
  addDriverRecord,
  createAssignedJob,
  createJobInStatus,
  createPendingBooking,
  requestBooking,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

describe('declining', () => {
  test('returns the delivery to draft, with the reason for the shipper', async () => {
    const { shipper, carrier, booking } = await createPendingBooking(server);

    await declineBooking(carrier, booking.id, { reason: 'No driver free' });

    expect(await getDelivery(shipper, booking.deliveryId)).toMatchObject({
      status: 'draft',
      booking: null,
      timeline: [
        { type: 'requested' },
        { type: 'declined', carrierName: 'Nordtrans', note: 'No driver free' },
      ],
    });
  });

  test('needs no reason', async () => {
    const { carrier, booking } = await createPendingBooking(server);

    expect(await declineBooking(carrier, booking.id)).toMatchObject({ state: 'declined', reason: null });
  });

  test('leaves a later request alone when it is repeated', async () => {
    const { shipper, carrier, slot, booking, delivery } = await createPendingBooking(server);
    await declineBooking(carrier, booking.id);
    const laterBooking = await requestBooking(shipper, delivery, slot);

    await declineBooking(carrier, booking.id);

    expect(await getDelivery(shipper, delivery.id)).toMatchObject({
      status: 'requested',
      bookingId: laterBooking.id,
    });
  });

  test('is refused after acceptance', async () => {
    const { carrier, booking } = await createAssignedJob(server);

    await expect(declineBooking(carrier, booking.id)).rejects.toMatchObject({ code: 'invalid-transition' });
  });
});

describe('cancelling', () => {
  test.each([
    ['a pending request', createPendingBooking],
    ['an accepted booking', createAssignedJob],
  ])('%s returns the delivery to draft', async (_subject, createJob) => {
    const { shipper, booking } = await createJob(server);

    await cancelBooking(shipper, booking.id);

    expect(await getDelivery(shipper, booking.deliveryId)).toMatchObject({ status: 'draft', booking: null });
  });

  test('frees the truck', async () => {
    const job = await createAssignedJob(server);

    await cancelBooking(job.shipper, job.booking.id);

    expect((await createAssignedJob(server, job)).booking.state).toBe('accepted');
  });

  test('takes the job from the driver', async () => {
    const { shipper, driver, booking } = await createAssignedJob(server);

    await cancelBooking(shipper, booking.id);

    await expect(getDelivery(driver, booking.deliveryId)).rejects.toMatchObject({ code: 'not-found' });
  });

  test('keeps the carrier from accepting afterwards', async () => {
    const { shipper, carrier, booking } = await createPendingBooking(server);
    const driver = await addDriverRecord(carrier);

    await cancelBooking(shipper, booking.id);

    await expect(acceptBooking(carrier, booking.id, { driverId: driver.id })).rejects.toMatchObject({
      code: 'invalid-transition',
    });
  });

  test.each(['atPickup', 'inTransit', 'atDropoff', 'delivered'])('is refused at %s', async (status) => {
    const { shipper, booking } = await createJobInStatus(server, status);

    await expect(cancelBooking(shipper, booking.id)).rejects.toMatchObject({ code: 'cancellation-too-late' });

    expect((await getBooking(shipper, booking.id)).state).toBe('accepted');
  });
});
