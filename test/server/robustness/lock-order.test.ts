// Each test holds a lock until the racing requests queue behind it, which fixes the order in which they run.
import { acceptBooking, reassignBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { removeMember } from '@fleetbook/mobile/src/features/companies/companies.api';
import { deleteSlot } from '@fleetbook/mobile/src/features/fleet/slots.api';
import { registerPushToken } from '@fleetbook/mobile/src/features/notifications/notifications.api';
import { expect, test, vi } from 'vitest';

import { TEST_CARDS } from '../../../dev/fakes/server/test-cards';
import { buildWindows } from '../../support/server/capacity-factories';
import { collectOutcomes } from '../../support/server/collect-outcomes';
import {
  addDriverRecord,
  createAssignedJob,
  createPendingBooking,
  createUser,
  recordStatus,
} from '../../support/server/factories';
import { createIssuedInvoice } from '../../support/server/invoice-factories';
import { payInvoice } from '../../support/server/payment-factories';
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
async function raceBehindLock([statement, ...values], startRequests) {
  const client = await pool.connect();
  await client.query('begin');
  await client.query(statement, values);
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

test('refuses the second of two accepts for one truck that name different drivers', async () => {
  const first = await createPendingBooking(server);
  const second = await createPendingBooking(server, first);
  const { carrier } = first;
  const [firstDriver, secondDriver] = [await addDriverRecord(carrier), await addDriverRecord(carrier)];

  // The first accept blocks after it has updated its booking, so the second cannot see that hold yet.
  const outcomes = await raceBehindLock(
    ['lock table timeline_events in share mode'],
    [
      () => acceptBooking(carrier, first.booking.id, { driverId: firstDriver.id }),
      () => acceptBooking(carrier, second.booking.id, { driverId: secondDriver.id }),
    ],
  );

  expect(outcomes).toEqual(['ok', 'truck-conflict']);
});

test('submits the card once for two concurrent Pay requests with the same id', async () => {
  const job = await createIssuedInvoice(server);
  const submitCard = vi.spyOn(server.context.paymentGateway, 'submitCard');
  const paymentId = crypto.randomUUID();
  const pay = () => payInvoice(job, TEST_CARDS.confirmation, paymentId);

  await raceBehindLock(['select from invoices where id = $1 for no key update', job.invoice.id], [pay, pay]);

  expect(submitCard).toHaveBeenCalledOnce();
});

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
