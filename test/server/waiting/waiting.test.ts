import { createBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { updateSlot } from '@fleetbook/mobile/src/features/fleet/slots.api';
import { issueInvoice } from '@fleetbook/mobile/src/features/invoices/invoices.api';
import { getWaitingEvidence } from '@fleetbook/mobile/src/features/waiting/waiting.api';
import { sweepExpiredPings } from '@fleetbook/server/features/tracking/tracking.jobs';
import { describe, expect, test } from 'vitest';

import { addDraft, createPendingBooking, createShipper, listOffers } from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';
import { listPings } from '../../support/server/tracking-factories';
import {
  createWaitingJob,
  createWaitingSlot,
  invoiceWaitingJob,
  postWaitingPings,
} from '../../support/server/waiting-factories';

const server = await startTestServer();

async function searchWaitingSlot() {
  const { carrier, slot } = await createWaitingSlot(server);
  const shipper = await createShipper(server);
  const draft = await addDraft(shipper);
  const offer = (await listOffers(shipper, draft.id)).find(({ slotId }) => slotId === slot.id);
  return { carrier, shipper, draft, offer };
}

describe('waiting rate', () => {
  test('is shown in search', async () => {
    const { offer } = await searchWaitingSlot();

    expect(offer.waitingRatePerHour).toBe('30.00');
  });

  test('can be removed from a slot', async () => {
    const { carrier, slot } = await createWaitingSlot(server);

    const updatedSlot = await updateSlot(carrier, slot.id, { waitingRatePerHour: null });

    expect(updatedSlot.waitingRatePerHour).toBeNull();
  });

  test('stays fixed in the booking when the slot changes', async () => {
    const { carrier, slot, delivery } = await createPendingBooking(server, await createWaitingSlot(server));

    await updateSlot(carrier, slot.id, { waitingRatePerHour: '90.00' });

    expect((await getDelivery(carrier, delivery.id)).booking.quote.waitingRatePerHour).toBe('30.00');
  });

  test('refuses a booking when it has changed since the search', async () => {
    const { carrier, shipper, draft, offer } = await searchWaitingSlot();
    await updateSlot(carrier, offer.slotId, { waitingRatePerHour: '90.00' });

    const request = createBooking(shipper, {
      deliveryId: draft.id,
      slotId: offer.slotId,
      expectedPrice: offer.price,
      expectedWaitingRate: offer.waitingRatePerHour,
    });

    await expect(request).rejects.toMatchObject({ code: 'waiting-rate-changed' });
  });

  test("is hidden from the job's driver", async () => {
    const { driver, delivery } = await createWaitingJob(server);

    expect(JSON.stringify(await getDelivery(driver, delivery.id))).not.toContain('waitingRate');
  });
});

describe('Create invoice', () => {
  test('prefills the billable waiting at the booked rate', async () => {
    const invoice = await invoiceWaitingJob(await createWaitingJob(server));

    expect(invoice.lines.slice(1)).toEqual([
      { label: 'Waiting time at pickup', qty: 1.5, unit: 'hour', unitPrice: '30.00', waitingStop: 'pickup' },
    ]);
  });

  test('prefills no waiting without a booked rate', async () => {
    const invoice = await invoiceWaitingJob(await createWaitingJob(server, { waitingRatePerHour: null }));

    expect(invoice.lines).toHaveLength(1);
  });
});

describe('waiting evidence', () => {
  test('is the same for both companies', async () => {
    const job = await createWaitingJob(server);
    const { id } = await issueInvoice(job.carrier, (await invoiceWaitingJob(job)).id);

    expect(await getWaitingEvidence(job.shipper, id)).toEqual(await getWaitingEvidence(job.carrier, id));
  });

  test('does not confirm a stop without pings', async () => {
    const job = await createWaitingJob(server);
    const invoice = await invoiceWaitingJob(job);

    const { stops } = await getWaitingEvidence(job.carrier, invoice.id);

    expect(stops[0]).toMatchObject({ stopKind: 'pickup', billableHours: 1.5, presence: 'noLocation' });
  });

  test('counts pings that arrive after the invoice was created', async () => {
    const job = await createWaitingJob(server);
    const invoice = await invoiceWaitingJob(job);

    await postWaitingPings(job);

    expect((await getWaitingEvidence(job.carrier, invoice.id)).stops[0].presence).toBe('confirmed');
  });

  test('keeps the confirmation after the pings are deleted', async () => {
    const job = await createWaitingJob(server);
    await postWaitingPings(job);
    const invoice = await invoiceWaitingJob(job);
    const deliveryTime = server.clock.now();

    server.clock.advance({ days: 91 });
    await sweepExpiredPings(server.context);

    // The sessions have expired by then.
    server.clock.setTime(deliveryTime);
    expect(await listPings(job.carrier, job.delivery.id)).toEqual([]);
    expect((await getWaitingEvidence(job.carrier, invoice.id)).stops[0].presence).toBe('confirmed');
  });
});
