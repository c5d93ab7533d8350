import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { undoArrival } from '@fleetbook/mobile/src/features/tracking/tracking.api';
import { sweepExpiredPings } from '@fleetbook/server/features/tracking/tracking.jobs';
import { describe, expect, test } from 'vitest';

import {
  addDriver,
  createAssignedJob,
  createJobInStatus,
  recordStatus,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';
import { handOver, listPings, postPings } from '../../support/server/tracking-factories';
import {
  buildPings,
  buildTimestamp,
  createTripAt,
  UNREACHABLE_POSITION,
} from '../../support/server/trip-times';

const server = await startTestServer();

async function getMarker({ shipper, delivery }) {
  return (await getDelivery(shipper, delivery.id)).lastPos;
}

async function listPingTimes({ shipper, delivery }) {
  return (await listPings(shipper, delivery.id)).map((ping) => ping.at.slice(11, 16));
}

describe('storage', () => {
  test('lists pings by their time, whatever the order of arrival', async () => {
    const job = await createTripAt(server, '10:06');

    for (const time of ['10:05', '10:01', '10:03']) await postPings(job, buildPings(time));

    expect(await listPingTimes(job)).toEqual(['10:01', '10:03', '10:05']);
  });

  test('stores a resent ping once', async () => {
    const job = await createTripAt(server, '10:06');
    await postPings(job, buildPings('10:01', '10:02', '10:03'));

    await postPings(job, buildPings('10:01', '10:02', '10:03', '10:04'));

    expect(await listPingTimes(job)).toEqual(['10:01', '10:02', '10:03', '10:04']);
  });

  test('keeps the time as sent and the time of receipt', async () => {
    const job = await createTripAt(server, '10:00');

    await postPings(job, buildPings('09:00'), buildTimestamp('09:00'));

    expect(await listPings(job.shipper, job.delivery.id)).toMatchObject([
      { at: buildTimestamp('09:00'), receivedAt: buildTimestamp('10:00'), driverUid: job.driver.member.uid },
    ]);
  });

  test.each([
    { lat: 91 },
    { lng: -181 },
    { lat: 0, lng: 0 },
    { at: '0000-01-01T00:00:00Z' },
    { at: '9999-12-31T23:59:59-23:59' },
  ])('discards %o and stores the rest of the batch', async (invalidPing) => {
    const job = await createTripAt(server, '10:00');

    const receipt = await postPings(job, [invalidPing, ...buildPings('09:59')]);

    expect(receipt).toEqual({ acceptedCount: 1, discardedCount: 1 });
    expect(await listPingTimes(job)).toEqual(['09:59']);
  });

  test.each([-1, 1e308])('stores a measurement of %d as unknown', async (value) => {
    const job = await createTripAt(server, '10:00');

    await postPings(job, [{ speedKph: value, heading: value, accuracyMeters: value }]);

    expect(await listPings(job.shipper, job.delivery.id)).toMatchObject([
      { speedKph: null, heading: null, accuracyMeters: null },
    ]);
  });

  test('names the limit of a batch', async () => {
    const job = await createTripAt(server, '10:00');

    await expect(postPings(job, Array(501).fill({}))).rejects.toMatchObject({
      fieldErrors: { pings: 'Send at most 500 pings a batch' },
    });
  });

  test('answers each of many concurrent requests on its own', async () => {
    const job = await createTripAt(server, '10:00');
    const stranger = { ...job, driver: await addDriver(job.carrier) };
    const senders = [job, stranger, job, stranger, job];

    const results = await Promise.allSettled(
      senders.map((sender, index) => postPings(sender, buildPings(`09:0${index}`))),
    );

    expect(results.map((result) => result.reason?.status ?? 200)).toEqual([200, 404, 200, 404, 200]);
    expect(await listPingTimes(job)).toEqual(['09:00', '09:02', '09:04']);
  });
});

describe('the marker', () => {
  test('stays at the newest ping when an older one arrives', async () => {
    const job = await createTripAt(server, '10:06');

    for (const time of ['10:05', '10:01', '10:03']) await postPings(job, buildPings(time));

    expect((await getMarker(job)).at).toBe(buildTimestamp('10:05'));
  });

  test('follows a correct ping after one dated 2035', async () => {
    const job = await createTripAt(server, '10:00');
    await postPings(job, [{ at: '2035-01-01T00:00:00Z', lng: 19 }]);

    await postPings(job, [{ lng: 20.5 }]);

    expect(await getMarker(job)).toMatchObject({ lng: 20.5, at: buildTimestamp('10:00') });
  });

  test.each([
    ['an hour behind', '09:00'],
    ['an hour ahead', '11:00'],
    ['a minute ahead', '10:01'],
  ])("has the server's time when the phone's clock is %s", async (_offset, phoneTime) => {
    const job = await createTripAt(server, '10:00');

    await postPings(job, buildPings(phoneTime), buildTimestamp(phoneTime));

    expect((await getMarker(job)).at).toBe(buildTimestamp('10:00'));
  });

  test('ignores a fix 4,000 km away 6 seconds later', async () => {
    const job = await createTripAt(server, '10:01');
    await postPings(job, buildPings('10:00:00'));

    await postPings(job, [{ ...UNREACHABLE_POSITION, at: buildTimestamp('10:00:06') }]);

    expect(await getMarker(job)).toMatchObject({ lat: 52.2, at: buildTimestamp('10:00:00') });
  });

  test('follows a fix 400 km away 6 hours later', async () => {
    const job = await createTripAt(server, '16:00');
    await postPings(job, buildPings('10:00'));

    await postPings(job, [{ lng: 14.7 }]);

    expect((await getMarker(job)).lng).toBe(14.7);
  });

  test("recovers when the trip's first fix was wrong", async () => {
    const job = await createTripAt(server, '10:02');
    await postPings(job, [{ ...UNREACHABLE_POSITION, at: buildTimestamp('10:00') }]);

    for (const time of ['10:00:30', '10:01']) await postPings(job, buildPings(time));

    expect(await getMarker(job)).toMatchObject({ lat: 52.2, at: buildTimestamp('10:01') });
  });
});

describe('trip bounds', () => {
  test('discards pings before the arrival at pickup', async () => {
    const job = await createAssignedJob(server);

    expect(await postPings(job)).toEqual({ acceptedCount: 0, discardedCount: 1 });
  });

  test("stores the trip's pings after Delivered, and no others", async () => {
    const job = await createTripAt(server, '10:00', 'atDropoff');
    await recordStatus(job.driver, job.delivery.id, 'delivered');
    server.clock.advance({ hours: 1 });

    await postPings(job, buildPings('07:59', '08:00', '10:00', '10:01'));

    expect(await listPingTimes(job)).toEqual(['08:00', '10:00']);
  });

  test('divides the trip between the drivers at a handover', async () => {
    const job = await createTripAt(server, '10:00');
    const continuedJob = await handOver(job);
    server.clock.advance({ hours: 1 });

    await postPings(job, buildPings('09:00', '10:10'));
    await postPings(continuedJob, buildPings('09:50', '10:20'));

    expect(await listPingTimes(job)).toEqual(['09:00', '10:20']);
  });

  test('tells a former driver who is still sending that the job is reassigned', async () => {
    const job = await createTripAt(server, '10:00');
    await handOver(job);
    server.clock.advance({ minutes: 1 });

    await expect(postPings(job)).rejects.toMatchObject({ code: 'job-reassigned' });
  });

  test('starts the trip at the arrival that follows an undone one', async () => {
    const job = await createTripAt(server, '09:00', 'atPickup');
    await undoArrival(job.carrier, job.delivery.id);
    server.clock.setTime(buildTimestamp('10:00'));
    await recordStatus(job.driver, job.delivery.id, 'atPickup');

    await postPings(job, buildPings('08:30', '09:30', '10:00'));

    expect(await listPingTimes(job)).toEqual(['10:00']);
  });

  test("starts the trip at the driver's own arrival when the office recorded a later one", async () => {
    const job = await createAssignedJob(server);
    server.clock.setTime(buildTimestamp('10:00'));
    await recordStatus(job.carrier, job.delivery.id, 'atPickup');
    await recordStatus(job.driver, job.delivery.id, 'atPickup', { at: buildTimestamp('09:00') });

    await postPings(job, buildPings('08:59', '09:30'));

    expect(await listPingTimes(job)).toEqual(['09:30']);
  });
});

describe('retention', () => {
  test.each([
    { days: 89, expectedCount: 1 },
    { days: 90, expectedCount: 0 },
  ])('leaves $expectedCount pings $days days after the trip', async ({ days, expectedCount }) => {
    const job = await createJobInStatus(server, 'delivered');
    await postPings(job);
    server.clock.advance({ hours: days * 24 });

    await sweepExpiredPings(server.context);

    expect(await listPings(job.shipper, job.delivery.id)).toHaveLength(expectedCount);
  });

  test('discards a ping that arrives after the retention period', async () => {
    const job = await createJobInStatus(server, 'delivered');
    server.clock.advance({ hours: 90 * 24 });

    expect(await postPings(job, buildPings('08:00'))).toEqual({ acceptedCount: 0, discardedCount: 1 });
  });
});
