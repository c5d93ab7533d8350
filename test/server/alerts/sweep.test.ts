import { handBackBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { sweepAlerts } from '@fleetbook/server/features/alerts/alerts.jobs';
import { describe, expect, test } from 'vitest';

import { createLateTrip } from '../../support/server/alert-factories';
import { createAssignedJob, createJobInStatus, recordStatus } from '../../support/server/factories';
import { watchInbox } from '../../support/server/inbox';
import { startTestServer } from '../../support/server/test-server';
import { postPings } from '../../support/server/tracking-factories';

const server = await startTestServer();

function sweepAfter(duration) {
  server.clock.advance(duration);
  return sweepAlerts(server.context);
}

async function readAlerts({ shipper, delivery }) {
  return (await getDelivery(shipper, delivery.id)).alerts;
}

async function readTitles(inbox) {
  return (await inbox.readPushes()).map(({ title }) => title.split(' · ')[0]);
}

async function createTrip() {
  const job = await createJobInStatus(server, 'inTransit');
  await postPings(job);
  return job;
}

describe.each([
  { type: 'late', title: 'Running late', createJob: () => createLateTrip(server), duration: { minutes: 1 } },
  { type: 'silent', title: 'No signal', createJob: createTrip, duration: { minutes: 30 } },
  {
    type: 'pickupMissed',
    title: 'Pickup missed',
    createJob: () => createAssignedJob(server),
    duration: { hours: 6 },
  },
])('the $type alert', ({ type, title, createJob, duration }) => {
  test('appears on the delivery', async () => {
    const job = await createJob();

    await sweepAfter(duration);

    expect(await readAlerts(job)).toEqual([type]);
  });

  test.each(['shipper', 'carrier'])('notifies the %s once over repeated sweeps', async (office) => {
    const inbox = await watchInbox((await createJob())[office]);

    await sweepAfter(duration);
    await sweepAfter({ minutes: 1 });

    expect(await readTitles(inbox)).toEqual([title]);
  });
});

test('raises nothing for a truck that is on time and sending positions', async () => {
  const job = await createTrip();

  await sweepAfter({ minutes: 1 });

  expect(await readAlerts(job)).toEqual([]);
});

test("gives the estimated arrival and the window in the drop-off's time zone", async () => {
  const inbox = await watchInbox((await createLateTrip(server)).shipper);

  await sweepAfter({ minutes: 1 });

  const [{ body }] = await inbox.readPushes();
  expect(body).toMatch(
    /^Estimated arrival Mon 11 Jan, 18:\d\d\. The drop-off window is Mon 11 Jan, 12:00–15:00\.$/,
  );
});

test('does not notify the driver', async () => {
  const inbox = await watchInbox((await createLateTrip(server)).driver);

  await sweepAfter({ minutes: 1 });

  expect(await inbox.readPushes()).toEqual([]);
});

test('notifies once when two instances sweep at once', async () => {
  const inbox = await watchInbox((await createLateTrip(server)).shipper);

  await Promise.all([sweepAlerts(server.context), sweepAlerts(server.context)]);

  expect(await readTitles(inbox)).toEqual(['Running late']);
});

test('ends the silent alert when positions resume', async () => {
  const job = await createTrip();
  await sweepAfter({ minutes: 30 });
  await postPings(job);

  await sweepAfter({ minutes: 1 });

  expect(await readAlerts(job)).toEqual([]);
});

test('shows a second silence without notifying again', async () => {
  const job = await createTrip();
  await sweepAfter({ minutes: 30 });
  await postPings(job);
  await sweepAfter({ minutes: 1 });
  const inbox = await watchInbox(job.shipper);

  await sweepAfter({ minutes: 30 });

  expect(await readAlerts(job)).toEqual(['silent']);
  expect(await inbox.readPushes()).toEqual([]);
});

test('ends the missed pickup on arrival, without waiting for a sweep', async () => {
  const job = await createAssignedJob(server);
  await sweepAfter({ hours: 6 });

  await recordStatus(job.driver, job.delivery.id, 'atPickup');

  expect(await readAlerts(job)).toEqual([]);
});

test('leaves no alert on the draft of a job that was handed back', async () => {
  const job = await createAssignedJob(server);
  await sweepAfter({ hours: 6 });

  await handBackBooking(job.carrier, job.booking.id, { reason: 'The truck is in repair.' });

  expect(await readAlerts(job)).toEqual([]);
});
