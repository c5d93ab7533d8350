// Each test holds a lock until the racing requests queue behind it, which fixes the order in which they run.
import { reassignBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { removeMember } from '@fleetbook/mobile/src/features/companies/companies.api';
import { deleteSlot } from '@fleetbook/mobile/src/features/fleet/slots.api';
import { registerPushToken } from '@fleetbook/mobile/src/features/notifications/notifications.api';
import { expect, test } from 'vitest';

import { buildWindows } from '../../support/server/capacity-factories';
import { collectOutcomes } from '../../support/server/collect-outcomes';
import { createAssignedJob, createUser, recordStatus } from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const LOCK_DELIVERY = 'select from deliveries where id = $1 for no key update';

const server = await startTestServer();
const { pool } = server.context;

async function countBlockedQueries() {
  const { rowCount } = await pool.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount;
}

/** Runs `statement` in a transaction, starts each request once the previous one is blocked, and then commits. */
async function raceBehindLock([statement, value], startRequests) {
  const client = await pool.connect();
  await client.query('begin');
  await client.query(statement, [value]);
  const requests = [];
  for (const startRequest of startRequests) {
    requests.push(startRequest());
    await expect.poll(countBlockedQueries).toBe(requests.length);
  }
  const outcomes = collectOutcomes(requests);
  await client.query('commit');
  client.release();
  return outcomes;
}

test('starts only one trip of a driver who is receiving a second job', { repeats: 3 }, async () => {
  const ownJob = await createAssignedJob(server);
  const { carrier, driver } = ownJob;
  const { booking, delivery } = await createAssignedJob(server, { carrier });

  const outcomes = await raceBehindLock(
    [LOCK_DELIVERY, delivery.id],
    [
      () => reassignBooking(carrier, booking.id, { driverId: driver.member.driverId }),
      () => recordStatus(carrier, delivery.id, 'atPickup'),
      () => recordStatus(driver, ownJob.delivery.id, 'atPickup'),
    ],
  );

  expect(outcomes).toEqual(['ok', 'ok', 'trip-in-progress']);
});

test("deletes a slot while its jobs' driver is being removed", async () => {
  // The older booking has the delivery with the higher id, so the two orders of locking differ.
  const [lowerId, higherId] = [crypto.randomUUID(), crypto.randomUUID()].sort();
  const job = await createAssignedJob(server, { deliveryInput: { id: higherId } });
  await createAssignedJob(server, { ...job, deliveryInput: { id: lowerId, ...buildWindows(server, 3) } });

  const outcomes = await raceBehindLock(
    [LOCK_DELIVERY, higherId],
    [() => removeMember(job.carrier, job.driver.member.uid), () => deleteSlot(job.carrier, job.slot.id)],
  );

  expect(outcomes).toEqual(['ok', 'ok']);
});

test('refuses a push token whose session is signing out', async () => {
  const user = await createUser(server);

  const outcomes = await raceBehindLock(
    ['delete from sessions using users where users.id = user_id and email = $1', user.email],
    [() => registerPushToken(user, { token: 'ExponentPushToken[phone]' })],
  );

  expect(outcomes).toEqual(['unauthenticated']);
});
