import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import {
  closeTrip,
  listVehicles,
  sendLocationSharing,
  undoArrival,
} from '@fleetbook/mobile/src/features/tracking/tracking.api';
import { describe, expect, test } from 'vitest';

import { createAssignedJob, createJobInStatus, recordStatus } from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';
import { handOver, listPings, postPings } from '../../support/server/tracking-factories';

const server = await startTestServer();

describe('undoing an arrival', () => {
  test('returns the job to assigned', async () => {
    const { carrier, delivery } = await createJobInStatus(server, 'atPickup');

    const { status, timeline } = await undoArrival(carrier, delivery.id);

    expect([status, timeline.at(-1).type]).toEqual(['assigned', 'arrivalUndone']);
  });

  test('deletes the positions of the mistaken trip', async () => {
    const job = await createJobInStatus(server, 'atPickup');
    await postPings(job);

    const { lastPos } = await undoArrival(job.carrier, job.delivery.id);

    expect(lastPos).toBeNull();
    expect(await listPings(job.shipper, job.delivery.id)).toEqual([]);
  });

  test('is not reversed by a replay of the arrival', async () => {
    const { carrier, driver, delivery } = await createJobInStatus(server, 'atPickup');
    await undoArrival(carrier, delivery.id);

    const { status } = await recordStatus(driver, delivery.id, 'atPickup', {
      id: delivery.timeline.at(-1).id,
    });

    expect(status).toBe('assigned');
  });

  test('is refused after Loaded', async () => {
    const { carrier, delivery } = await createJobInStatus(server, 'inTransit');

    await expect(undoArrival(carrier, delivery.id)).rejects.toMatchObject({ code: 'invalid-transition' });
  });

  test('is refused to the driver', async () => {
    const { driver, delivery } = await createJobInStatus(server, 'atPickup');

    await expect(undoArrival(driver, delivery.id)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('closing a trip as not delivered', () => {
  const closure = { reason: 'Goods refused' };

  test('cancels delivery and booking, with the reason', async () => {
    const { carrier, delivery } = await createJobInStatus(server, 'atDropoff');

    const result = await closeTrip(carrier, delivery.id, closure);

    expect(result).toMatchObject({ status: 'cancelled', booking: { state: 'cancelled' } });
    expect(result.timeline.at(-1)).toMatchObject({ type: 'notDelivered', note: 'Goods refused' });
  });

  test('frees the truck and the driver', async () => {
    const job = await createJobInStatus(server, 'inTransit');

    await closeTrip(job.carrier, job.delivery.id, closure);

    const nextJob = await createJobInStatus(server, 'atPickup', job);
    expect(nextJob.delivery.status).toBe('atPickup');
  });

  test('stops tracking', async () => {
    const job = await createJobInStatus(server, 'inTransit');
    await closeTrip(job.carrier, job.delivery.id, closure);
    server.clock.advance({ minutes: 1 });

    await expect(postPings(job)).rejects.toMatchObject({ code: 'job-cancelled' });
  });

  test('is refused before pickup', async () => {
    const { carrier, delivery } = await createAssignedJob(server);

    await expect(closeTrip(carrier, delivery.id, closure)).rejects.toMatchObject({
      code: 'invalid-transition',
    });
  });

  test('is refused to the shipper', async () => {
    const { shipper, delivery } = await createJobInStatus(server, 'inTransit');

    await expect(closeTrip(shipper, delivery.id, closure)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('location sharing', () => {
  test('shows the shipper that it is off', async () => {
    const { shipper, driver, delivery } = await createJobInStatus(server, 'inTransit');

    await sendLocationSharing(driver, delivery.id, { state: 'off' });

    expect((await getDelivery(shipper, delivery.id)).locationSharing).toBe('off');
  });

  test('cannot be set by the shipper', async () => {
    const { shipper, delivery } = await createJobInStatus(server, 'inTransit');

    const request = sendLocationSharing(shipper, delivery.id, { state: 'off' });

    await expect(request).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('tells a former driver that the job is reassigned', async () => {
    const job = await createJobInStatus(server, 'inTransit');
    await handOver(job);

    const request = sendLocationSharing(job.driver, job.delivery.id, { state: 'off' });

    await expect(request).rejects.toMatchObject({ code: 'job-reassigned' });
  });
});

test("the vehicle list holds only the company's deliveries on the road", async () => {
  const { shipper, delivery } = await createJobInStatus(server, 'atDropoff');
  await createAssignedJob(server, { shipper });
  await createJobInStatus(server, 'delivered', { shipper });
  await createJobInStatus(server, 'inTransit');

  const { items } = await listVehicles(shipper);

  expect(items.map((vehicle) => vehicle.id)).toEqual([delivery.id]);
});
