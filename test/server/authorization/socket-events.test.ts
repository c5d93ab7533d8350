import { once } from 'node:events';

import { declineBooking, reassignBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { createInvite } from '@fleetbook/mobile/src/features/companies/companies.api';
import { createInvoice, issueInvoice } from '@fleetbook/mobile/src/features/invoices/invoices.api';
import { publishChange } from '@fleetbook/server/features/events/publish';
import { afterAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';

import {
  addDraft,
  addTruck,
  createAssignedJob,
  createJobInStatus,
  createPendingBooking,
} from '../../support/server/factories';
import { createDraftInvoice, createIssuedInvoice } from '../../support/server/invoice-factories';
import { payInvoice } from '../../support/server/payment-factories';
import { startTestServer } from '../../support/server/test-server';
import {
  ALL_MEMBERS,
  BOTH_OFFICES,
  CARRIER_OFFICE,
  createActors,
  JOB_PARTIES,
  SHIPPER_OFFICE,
} from './actors';

const server = await startTestServer();
const { parties, actors } = await createActors(server);
const { shipper, carrier } = parties;

const subscribers = await Promise.all(
  ALL_MEMBERS.map(async (actorName) => {
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/v1/events`);
    afterAll(() => socket.terminate());
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'authenticate', token: actors[actorName].token }));
    await once(socket, 'message');
    const changedIds = [];
    socket.on('message', (data) => changedIds.push(JSON.parse(data).id));
    return { actorName, changedIds };
  }),
);

/** Returns who was told of a change since the last call. Events keep their order, so a marker event ends the wait. */
async function takeRecipients() {
  const markerId = crypto.randomUUID();
  const members = ALL_MEMBERS.map((actorName) => actors[actorName].member);
  await publishChange(server.context.database, 'trucks', markerId, {
    companyIds: members.map(({ companyId }) => companyId),
    driverIds: members.flatMap(({ driverId }) => driverId ?? []),
  });
  await expect.poll(() => subscribers.every(({ changedIds }) => changedIds.includes(markerId))).toBe(true);
  return subscribers
    .filter(({ changedIds }) => changedIds.splice(0).some((id) => id !== undefined && id !== markerId))
    .map(({ actorName }) => actorName);
}

const createDeliveredJob = (_server, given) => createJobInStatus(server, 'delivered', given);

test.each([
  ['a draft delivery', SHIPPER_OFFICE, () => addDraft(shipper)],
  ['a truck', CARRIER_OFFICE, () => addTruck(carrier)],
  ['an invite', CARRIER_OFFICE, () => createInvite(carrier, { role: 'carrierManager' })],
  [
    'a declined request',
    BOTH_OFFICES,
    (job) => declineBooking(carrier, job.booking.id, {}),
    createPendingBooking,
  ],
  [
    'a reassignment',
    [...JOB_PARTIES, 'unassignedDriver'],
    (job) => reassignBooking(carrier, job.booking.id, { driverId: actors.unassignedDriver.member.driverId }),
    createAssignedJob,
  ],
  [
    'a draft invoice',
    CARRIER_OFFICE,
    (job) => createInvoice(carrier, { bookingId: job.booking.id }),
    createDeliveredJob,
  ],
  ['a sent invoice', BOTH_OFFICES, (job) => issueInvoice(carrier, job.invoice.id), createDraftInvoice],
  ['a payment', BOTH_OFFICES, (job) => payInvoice(job), createIssuedInvoice],
])('tells of %s exactly %j', async (_change, expectedRecipients, makeChange, createJob) => {
  const job = await createJob?.(server, parties);
  await takeRecipients();

  await makeChange(job);

  expect((await takeRecipients()).sort()).toEqual([...expectedRecipients].sort());
});
