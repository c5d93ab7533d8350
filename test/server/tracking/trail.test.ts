import { getTrail } from '@fleetbook/mobile/src/features/tracking/tracking.api';
import { describe, expect, test } from 'vitest';

import { createShipper } from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';
import { listPings, postPings } from '../../support/server/tracking-factories';
import {
  buildPings,
  buildTimestamp,
  createTripAt,
  UNREACHABLE_POSITION,
} from '../../support/server/trip-times';

const server = await startTestServer();

describe('the trail', () => {
  test('is empty before the first ping', async () => {
    const { shipper, delivery } = await createTripAt(server, '10:00');

    expect(await getTrail(shipper, delivery.id)).toEqual({ points: [] });
  });

  test('is one point for a parked truck', async () => {
    const job = await createTripAt(server, '10:00');
    await postPings(job, buildPings('09:00', '09:01', '09:02', '09:03'));

    expect((await getTrail(job.shipper, job.delivery.id)).points).toEqual([{ lat: 52.2, lng: 20.6 }]);
  });

  test('leaves out a wrong first fix and a later outlier', async () => {
    const job = await createTripAt(server, '10:00');
    const positions = [
      UNREACHABLE_POSITION,
      { lng: 20.6 },
      { lng: 20.59 },
      UNREACHABLE_POSITION,
      { lng: 20.57 },
    ];
    await postPings(
      job,
      positions.map((position, index) => ({ ...position, at: buildTimestamp(`09:0${index}`) })),
    );

    const { points } = await getTrail(job.shipper, job.delivery.id);

    expect(points.map((point) => point.lat)).toEqual([52.2, 52.2]);
  });

  test.each(['listPings', 'getTrail'])('is hidden from another shipper by %s', async (name) => {
    const { delivery } = await createTripAt(server, '10:00');

    const request = { listPings, getTrail }[name](await createShipper(server), delivery.id);

    await expect(request).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('8 hours offline at 90 km/h', () => {
  async function createLongTrip() {
    const job = await createTripAt(server, '16:00');
    const pings = Array.from({ length: 7200 }, (_, index) => ({
      lat: 52 + Math.sin(index / 40) / 100,
      lng: 21 - index / 1000,
      at: new Date(Date.parse(buildTimestamp('08:00')) + index * 4000).toISOString(),
    }));
    for (let index = 0; index < pings.length; index += 500)
      await postPings(job, pings.slice(index, index + 500));
    return { ...job, pings };
  }

  test('lists all 7,200 pings in order', async () => {
    const { shipper, delivery, pings } = await createLongTrip();

    const storedPings = await listPings(shipper, delivery.id);

    expect(storedPings.map((ping) => ping.at)).toEqual(pings.map((ping) => ping.at));
  });

  test('has a bounded trail from the first ping to the last', async () => {
    const { shipper, delivery, pings } = await createLongTrip();

    const { points } = await getTrail(shipper, delivery.id);

    expect(points.length).toBeLessThanOrEqual(501);
    expect([points[0].lng, points.at(-1).lng]).toEqual([pings[0].lng, pings.at(-1).lng]);
  });
});
