import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { calculatePrice } from '@fleetbook/domain/capacity/price';
import { DRIVER_STATUSES } from '@fleetbook/domain/deliveries/delivery-status';
import {
  acceptBooking,
  createBooking,
  declineBooking,
} from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { createInvoice, issueInvoice } from '@fleetbook/mobile/src/features/invoices/invoices.api';
import { cancelPayment, payByCard } from '@fleetbook/mobile/src/features/payments/payments.api';
import { expect } from 'vitest';

import { TEST_CARDS } from '../../dev/fakes/server/test-cards';
import { collectOutcomes } from '../support/server/collect-outcomes';
import { addDraft, recordStatus } from '../support/server/factories';
import { postPings } from '../support/server/tracking-factories';
import { retryUntilAnswered } from './retry';

const STEP_INTERVAL_MS = 100;
const PINGS_PER_STATUS = 3;

/** Sends one write until it is answered. Every attempt gets the same client-generated id. */
async function sendWrite(sendRequest) {
  const id = randomUUID();
  await sleep(STEP_INTERVAL_MS);
  return retryUntilAnswered(() => sendRequest(id));
}

async function requestTruck(shipper, slot) {
  const draft = await sendWrite((id) => addDraft(shipper, { id }));
  const { price } = calculatePrice(slot, draft.distanceKm);
  return sendWrite((id) =>
    createBooking(shipper, { id, deliveryId: draft.id, slotId: slot.id, expectedPrice: price }),
  );
}

/** Accepts two overlapping requests for one truck at once, and declines the one that is refused. */
async function acceptConcurrently(shipper, { carrier, driverId, slot }) {
  const requests = [await requestTruck(shipper, slot), await requestTruck(shipper, slot)];
  const accepts = requests.map(({ id }) => sendWrite(() => acceptBooking(carrier, id, { driverId })));
  expect(await collectOutcomes(accepts)).toEqual(['ok', 'truck-conflict']);

  const booking = await Promise.any(accepts);
  const refusedRequest = requests.find(({ id }) => id !== booking.id);
  await sendWrite(() => declineBooking(carrier, refusedRequest.id, {}));
  return { booking, declinedDeliveryId: refusedRequest.deliveryId };
}

/** Returns the times of the acknowledged pings. */
async function driveTrip(driver, deliveryId) {
  const pingTimes = [];
  for (const status of DRIVER_STATUSES) {
    const at = new Date().toISOString();
    await sendWrite((id) => recordStatus(driver, deliveryId, status, { id, at }));

    for (let index = 0; index < PINGS_PER_STATUS && status !== 'delivered'; index += 1) {
      const ping = { at: new Date().toISOString() };
      await sendWrite(() => postPings({ driver, delivery: { id: deliveryId } }, [ping]));
      pingTimes.push(ping.at);
    }
  }
  return pingTimes;
}

/** Cancels a pending payment and pays again, without waiting for reconciliation. */
async function payUntilSucceeded(shipper, invoiceId) {
  let payment = await sendWrite((id) => payByCard(shipper, invoiceId, { id, card: TEST_CARDS.accepted }));
  if (payment.status === 'pending') payment = await sendWrite(() => cancelPayment(shipper, payment));
  return payment.status === 'succeeded' ? payment : payUntilSucceeded(shipper, invoiceId);
}

/** Takes one job from draft to paid invoice, and returns what the server acknowledged. */
async function runJob(shipper, fleet) {
  const { booking, declinedDeliveryId } = await acceptConcurrently(shipper, fleet);
  const pingTimes = await driveTrip(fleet.driver, booking.deliveryId);
  const draft = await sendWrite((id) => createInvoice(fleet.carrier, { id, bookingId: booking.id }));
  const invoice = await sendWrite(() => issueInvoice(fleet.carrier, draft.id));
  const payment = await payUntilSucceeded(shipper, invoice.id);
  return { deliveryId: booking.deliveryId, declinedDeliveryId, pingTimes, invoice, payment };
}

/** Runs jobs on every fleet while `injectFault` runs, lets them finish, and appends them to `jobs`. */
export async function runTraffic({ shipper, fleets, jobs }, injectFault) {
  let isFaultOver = false;
  // The fleets start one after another, so that the fault finds each at a different step.
  const startDelayMs = 700;
  const fleetRuns = fleets.map(async (fleet, index) => {
    await sleep(index * startDelayMs);
    while (!isFaultOver) jobs.push(await runJob(shipper, fleet));
  });
  const fault = sleep(fleets.length * startDelayMs)
    .then(injectFault)
    .finally(() => (isFaultOver = true));
  await Promise.all([fault, ...fleetRuns]);
}
