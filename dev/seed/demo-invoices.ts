import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import {
  createInvoice,
  issueInvoice,
  updateInvoice,
  voidInvoice,
} from '@fleetbook/mobile/src/features/invoices/invoices.api';
import { payByCard, recordTransfer } from '@fleetbook/mobile/src/features/payments/payments.api';

import type { FakeClock } from '../fakes/server/fake-clock';
import { TEST_CARDS } from '../fakes/server/test-cards';
import type { DemoCompanies } from './demo-companies';
import { type Site, SITES } from './demo-sites';
import { getDateAfter } from './seed-dates';
import { type DeliveryPlan, type DemoJob, seedDeliveredJob } from './seed-delivery';

const PAYMENT_TERM_DAYS = 14;

type Load = DeliveryPlan['load'];

async function seedDraftInvoice(clock: FakeClock, { carrier, booking }: DemoJob): Promise<Invoice> {
  clock.advance({ hours: 2 });
  const { id, isReverseCharge } = await createInvoice(carrier, { bookingId: booking.id });
  const dueDate = getDateAfter(clock.now(), PAYMENT_TERM_DAYS);
  return updateInvoice(carrier, id, { dueDate, taxRate: isReverseCharge ? '0' : '0.23' });
}

async function seedIssuedInvoice(clock: FakeClock, job: DemoJob): Promise<Invoice> {
  return issueInvoice(job.carrier, (await seedDraftInvoice(clock, job)).id);
}

/** Delivered jobs, oldest first, with an invoice in every state and one job that is not invoiced yet. */
export async function seedHistory(
  clock: FakeClock,
  { mazovia, nordtrans, drivers, trucks }: DemoCompanies,
): Promise<void> {
  const planDelivery = (ageDays: number, pickup: Site, dropoff: Site, load: Load): DeliveryPlan => ({
    shipper: mazovia,
    pickup: [pickup, -24 * ageDays, -24 * ageDays + 2],
    dropoff: [dropoff, -24 * ageDays + 4, -24 * ageDays + 14],
    load,
  });
  const deliverFromWarsaw = (
    ageDays: number,
    dropoff: Site,
    load: Load,
    orderNumber?: string,
  ): Promise<DemoJob> =>
    seedDeliveredJob(
      clock,
      { ...planDelivery(ageDays, SITES.warsaw, dropoff, load), orderNumber },
      trucks.warsawRigid,
      drivers.marek,
    );

  await seedIssuedInvoice(clock, await deliverFromWarsaw(30, SITES.krakow, ['Pasta', 7200, 15]));

  const cardInvoice = await seedIssuedInvoice(
    clock,
    await deliverFromWarsaw(20, SITES.gdansk, ['Bottled water', 11_800, 16]),
  );
  clock.advance({ days: 1 });
  await payByCard(mazovia, cardInvoice.id, { card: TEST_CARDS.accepted });

  const transferInvoice = await seedIssuedInvoice(
    clock,
    await deliverFromWarsaw(16, SITES.lodz, ['Breakfast cereal', 3900, 18]),
  );
  clock.advance({ days: 3 });
  const receivedDate = getDateAfter(clock.now(), -1);
  await recordTransfer(nordtrans, transferInvoice.id, { receivedDate });

  const correctedJob = await deliverFromWarsaw(9, SITES.poznan, ['Tinned fruit', 10_400, 13]);
  await voidInvoice(nordtrans, (await seedIssuedInvoice(clock, correctedJob)).id);
  await seedIssuedInvoice(clock, correctedJob);

  const foreignPlan = planDelivery(6, SITES.dresden, SITES.wroclaw, ['Glass jars', 16_500, 33]);
  await seedIssuedInvoice(
    clock,
    await seedDeliveredJob(clock, foreignPlan, trucks.dresdenTractor, drivers.jonas),
  );

  await seedIssuedInvoice(
    clock,
    await deliverFromWarsaw(4, SITES.berlin, ['Packaged food', 8000, 18], 'CHECK-10'),
  );
  await seedDraftInvoice(clock, await deliverFromWarsaw(2, SITES.wroclaw, ['Sauces', 9100, 12]));
  await deliverFromWarsaw(1, SITES.lodz, ['Baking mixes', 5600, 10]);
}
