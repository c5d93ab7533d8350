import { createInvoice, updateInvoice } from '@fleetbook/mobile/src/features/invoices/invoices.api';

import { addSlot, addTruck, createAssignedJob, createCarrier, getTimeAfter, recordStatus } from './factories';
import { postPings } from './tracking-factories';

const PICKUP_GATE = { lat: 52.2991, lng: 21.0203 };

/** Returns a new `carrier`, `truck` and `slot` that charges 30.00 an hour for waiting. */
export async function createWaitingSlot(server, overrides = {}) {
  const carrier = await createCarrier(server);
  const truck = await addTruck(carrier);
  return {
    carrier,
    truck,
    slot: await addSlot(carrier, truck, { waitingRatePerHour: '30.00', ...overrides }),
  };
}

/** A job whose truck arrived at the pickup's gate 3 h 39 min ago, within the window: 1.5 hours are billable. */
export async function createWaitingJob(server, slotOverrides = {}) {
  const pickup = { ...PICKUP_GATE, windowStart: getTimeAfter(server, -4) };
  const job = await createAssignedJob(server, {
    ...(await createWaitingSlot(server, slotOverrides)),
    deliveryInput: { pickup },
  });
  await recordStatus(job.driver, job.delivery.id, 'atPickup', { at: getTimeAfter(server, -3.65) });
  return job;
}

/** Sends a ping from the gate for every 6 minutes of the wait. */
export function postWaitingPings(job) {
  const pings = Array.from({ length: 36 }, (_, index) => ({
    ...PICKUP_GATE,
    speedKph: 0,
    at: getTimeAfter(job.driver.server, -3.6 + index / 10),
  }));
  return postPings(job, pings);
}

/** Delivers a waiting job now and returns its draft invoice. `editLines` can change the prefilled lines. */
export async function invoiceWaitingJob({ driver, delivery, carrier, booking }, editLines?) {
  for (const status of ['inTransit', 'atDropoff', 'delivered'])
    await recordStatus(driver, delivery.id, status);
  const draft = await createInvoice(carrier, { bookingId: booking.id });
  return editLines ? updateInvoice(carrier, draft.id, { lines: editLines(draft.lines) }) : draft;
}
