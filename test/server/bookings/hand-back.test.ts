import {
  acceptBooking,
  cancelBooking,
  getBooking,
  handBackBooking,
} from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { expect, test } from 'vitest';

import {
  createAssignedJob,
  createJobInStatus,
  createPendingBooking,
  recordStatus,
} from '../../support/server/factories';
import { watchInbox } from '../../support/server/inbox';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();
const REASON = 'The truck is in repair.';

function handBack({ carrier, booking }, reason = REASON) {
  return handBackBooking(carrier, booking.id, { reason });
}

async function readEventTypes({ shipper, delivery }) {
  return (await getDelivery(shipper, delivery.id)).timeline.map((event) => event.type);
}

test('cancels the booking with the reason', async () => {
  const job = await createAssignedJob(server);

  expect(await handBack(job)).toMatchObject({ state: 'cancelled', reason: REASON });
});

test('returns the delivery to draft, with the carrier and the reason on its timeline', async () => {
  const job = await createAssignedJob(server);

  await handBack(job);

  const delivery = await getDelivery(job.shipper, job.delivery.id);
  expect(delivery).toMatchObject({ status: 'draft', booking: null });
  expect(delivery.timeline.at(-1)).toMatchObject({
    type: 'handedBack',
    carrierName: 'Nordtrans',
    note: REASON,
  });
});

test('sends the shipper the reason, with a link to the draft', async () => {
  const job = await createAssignedJob(server);
  const inbox = await watchInbox(job.shipper);

  await handBack(job);

  expect(await inbox.readPushes()).toMatchObject([
    { body: expect.stringContaining(REASON), data: { path: `/deliveries/${job.delivery.id}` } },
  ]);
});

test('tells the driver not to go to the pickup', async () => {
  const job = await createAssignedJob(server);
  const inbox = await watchInbox(job.driver);

  await handBack(job);

  expect(await inbox.readPushes()).toMatchObject([{ body: 'Do not go to the pickup in Warsaw.' }]);
});

test('frees the truck for another job at the same time', async () => {
  const job = await createPendingBooking(server);
  const other = await createPendingBooking(server, job);
  const { driver } = await createAssignedJob(server, { carrier: job.carrier });
  const acceptance = { driverId: driver.member.driverId };
  await acceptBooking(job.carrier, job.booking.id, acceptance);

  await handBack(job);

  expect((await acceptBooking(job.carrier, other.booking.id, acceptance)).state).toBe('accepted');
});

test("refuses the driver's arrival that was recorded offline", async () => {
  const job = await createAssignedJob(server);

  await handBack(job);

  await expect(recordStatus(job.driver, job.delivery.id, 'atPickup')).rejects.toMatchObject({
    code: 'job-cancelled',
  });
});

test('requires a reason', async () => {
  const job = await createAssignedJob(server);

  await expect(handBack(job, '  ')).rejects.toMatchObject({
    fieldErrors: { reason: 'Tell the shipper why' },
  });
});

test('refuses once the driver has arrived at the pickup', async () => {
  const job = await createJobInStatus(server, 'atPickup');

  await expect(handBack(job)).rejects.toMatchObject({ code: 'hand-back-too-late' });
});

test('refuses a request that was never accepted', async () => {
  const request = await createPendingBooking(server);

  await expect(handBack(request)).rejects.toMatchObject({ code: 'invalid-transition' });
});

test('records a repeated request once', async () => {
  const job = await createAssignedJob(server);

  await Promise.all([handBack(job), handBack(job)]);

  expect(await readEventTypes(job)).toEqual(['requested', 'accepted', 'handedBack']);
});

test('leaves a booking that the shipper cancelled first unchanged', async () => {
  const job = await createAssignedJob(server);
  await cancelBooking(job.shipper, job.booking.id);

  await handBack(job);

  expect((await getBooking(job.shipper, job.booking.id)).reason).toBeNull();
  expect(await readEventTypes(job)).toEqual(['requested', 'accepted', 'bookingCancelled']);
});
