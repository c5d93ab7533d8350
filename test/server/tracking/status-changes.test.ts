import { randomUUID } from 'node:crypto';

import { cancelBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { cancelDelivery, getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { describe, expect, test } from 'vitest';

import {
  addDriver,
  createAssignedJob,
  createCarrier,
  createJobInStatus,
  getTimeAfter,
  recordStatus,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';
import { handOver } from '../../support/server/tracking-factories';

const server = await startTestServer();

async function countEmailsDuring(user, action) {
  const countEmails = async () => {
    await server.runQueuedTasks();
    return server.context.mailer.emails.filter((email) => email.to === user.email).length;
  };
  const countBefore = await countEmails();
  await action();
  return (await countEmails()) - countBefore;
}

describe('the assigned driver', () => {
  test('stores the proof with Delivered', async () => {
    const { driver, delivery } = await createJobInStatus(server, 'atDropoff');
    const proof = { recipient: 'J. Weber', photoIds: [randomUUID()], signature: 'M10 20L30 40' };

    const result = await recordStatus(driver, delivery.id, 'delivered', { proof });

    expect(result).toMatchObject({ status: 'delivered', proof: { ...proof, at: getTimeAfter(server, 0) } });
  });

  test('cannot deliver without a photo or a note', async () => {
    const { driver, delivery } = await createJobInStatus(server, 'atDropoff');

    const request = recordStatus(driver, delivery.id, 'delivered', { proof: { recipient: 'J. Weber' } });

    await expect(request).rejects.toMatchObject({
      fieldErrors: { 'proof.note': 'Take a photo or write a note' },
    });
  });

  test('frees the truck by delivering', async () => {
    const { shipper, carrier, truck, slot } = await createJobInStatus(server, 'delivered');

    const { booking } = await createAssignedJob(server, { shipper, carrier, truck, slot });

    expect(booking.state).toBe('accepted');
  });

  test.each(['atPickup', 'inTransit', 'delivered'])('cannot go from inTransit to %s', async (status) => {
    const { driver, delivery } = await createJobInStatus(server, 'inTransit');

    await expect(recordStatus(driver, delivery.id, status)).rejects.toMatchObject({
      code: 'invalid-transition',
    });
  });

  test('starts only one of two trips that are reported together', async () => {
    const { shipper, carrier, driver, delivery } = await createAssignedJob(server);
    const otherJob = await createAssignedJob(server, { shipper, carrier, driver });

    const results = await Promise.allSettled(
      [delivery, otherJob.delivery].map(({ id }) => recordStatus(driver, id, 'atPickup')),
    );

    expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['trip-in-progress']);
  });
});

describe('a replayed status change', () => {
  test('succeeds after a later change', async () => {
    const { driver, delivery } = await createJobInStatus(server, 'inTransit');
    const { id } = delivery.timeline.find((event) => event.type === 'atPickup');

    const result = await recordStatus(driver, delivery.id, 'atPickup', { id });

    expect(result).toMatchObject({ status: 'inTransit', timeline: delivery.timeline });
  });

  test('notifies once', async () => {
    const { shipper, driver, delivery } = await createAssignedJob(server);
    const id = randomUUID();

    const emailCount = await countEmailsDuring(shipper, () =>
      Promise.all([1, 2, 3].map(() => recordStatus(driver, delivery.id, 'atPickup', { id }))),
    );

    expect(emailCount).toBe(1);
  });

  test("is not found when its id is another delivery's", async () => {
    const otherJob = await createJobInStatus(server, 'atPickup');
    const { driver, delivery } = await createAssignedJob(server);

    const request = recordStatus(driver, delivery.id, 'atPickup', {
      id: otherJob.delivery.timeline.at(-1).id,
    });

    await expect(request).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('the time on the timeline', () => {
  test.each([
    { title: 'is that of the tap when it is sent later', atHours: -1, sentAtHours: 0, expectedHours: -1 },
    { title: 'is corrected for a clock that is behind', atHours: -1.5, sentAtHours: -1, expectedHours: -0.5 },
    { title: 'ignores an offset of one minute', atHours: -1, sentAtHours: -1 / 60, expectedHours: -1 },
    { title: 'is never in the future', atHours: 5, sentAtHours: 0, expectedHours: 0 },
    { title: 'is never before the previous status', atHours: -5, sentAtHours: 0, expectedHours: -2 },
  ])('$title', async ({ atHours, sentAtHours, expectedHours }) => {
    const { driver, delivery } = await createJobInStatus(server, 'atPickup');
    server.clock.advance({ hours: 2 });

    const { timeline } = await recordStatus(driver, delivery.id, 'inTransit', {
      at: getTimeAfter(server, atHours),
      sentAt: getTimeAfter(server, sentAtHours),
    });

    expect(timeline.at(-1).at).toBe(getTimeAfter(server, expectedHours));
  });
});

describe('a former driver', () => {
  test.each([
    ['job-cancelled', 'the delivery is cancelled', (job) => cancelDelivery(job.shipper, job.delivery.id)],
    ['job-cancelled', 'the booking is cancelled', (job) => cancelBooking(job.shipper, job.booking.id)],
    ['job-reassigned', 'another driver has the job', handOver],
  ])('gets %s when %s', async (code, _situation, removeJob) => {
    const job = await createAssignedJob(server);
    await removeJob(job);

    await expect(recordStatus(job.driver, job.delivery.id, 'atPickup')).rejects.toMatchObject({
      code,
      status: 409,
    });
  });

  test.each(['shipper', 'carrier'])('is reported to the %s once', async (office) => {
    const job = await createAssignedJob(server);
    await cancelBooking(job.shipper, job.booking.id);

    const emailCount = await countEmailsDuring(job[office], () =>
      Promise.allSettled(
        ['atPickup', 'inTransit'].map((status) => recordStatus(job.driver, job.delivery.id, status)),
      ),
    );

    expect(emailCount).toBe(1);
  });

  test('is not reported for replaying an entry from before the handover', async () => {
    const job = await createJobInStatus(server, 'atPickup');
    await handOver(job);
    const { id } = job.delivery.timeline.at(-1);

    const emailCount = await countEmailsDuring(job.shipper, () =>
      Promise.allSettled([recordStatus(job.driver, job.delivery.id, 'atPickup', { id })]),
    );

    expect(emailCount).toBe(0);
  });
});

describe('other users', () => {
  test.each([
    ['a driver who never had the job', 'not-found', (job) => addDriver(job.carrier)],
    ['another carrier', 'not-found', () => createCarrier(server)],
    ['the shipper', 'forbidden', (job) => job.shipper],
  ])('%s gets %s', async (_user, code, getUser) => {
    const job = await createAssignedJob(server);

    await expect(recordStatus(await getUser(job), job.delivery.id, 'atPickup')).rejects.toMatchObject({
      code,
    });
  });
});

describe("a carrier's manager", () => {
  test('is named on the timeline', async () => {
    const { carrier, delivery } = await createAssignedJob(server);

    const { timeline } = await recordStatus(carrier, delivery.id, 'atPickup');

    expect(timeline.at(-1)).toMatchObject({ type: 'atPickup', recordedBy: 'Anna Nowak' });
  });

  test("has the driver's later entry kept beside their own", async () => {
    const { shipper, carrier, driver, delivery } = await createAssignedJob(server);
    server.clock.advance({ hours: 2 });
    await recordStatus(carrier, delivery.id, 'atPickup');
    await recordStatus(carrier, delivery.id, 'inTransit');

    await recordStatus(driver, delivery.id, 'atPickup', { at: getTimeAfter(server, -1) });

    const { status, timeline } = await getDelivery(shipper, delivery.id);
    expect(status).toBe('inTransit');
    expect(timeline.filter((event) => event.type === 'atPickup')).toMatchObject([
      { recordedBy: 'Anna Nowak', at: getTimeAfter(server, 0) },
      { recordedBy: null, at: getTimeAfter(server, -1) },
    ]);
  });

  test("has the driver's later proof kept beside their own", async () => {
    const { carrier, driver, delivery } = await createJobInStatus(server, 'atDropoff');
    await recordStatus(carrier, delivery.id, 'delivered', {
      proof: { recipient: 'Gate 4', note: 'By phone' },
    });

    const { proof } = await recordStatus(driver, delivery.id, 'delivered');

    expect(proof).toMatchObject({ recipient: 'Gate 4', driverEntry: { recipient: 'J. Weber' } });
  });
});
