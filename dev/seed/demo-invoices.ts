import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import {
  createInvoice,
  issueInvoice,
  updateInvoice,
  voidInvoice,
} from '@fleetbook/mobile/src/features/invoices/invoices.api';
import { payByCard, recordTransfer } from '@fleetbook/mobile/src/features/payments/payments.api';
import { addDays } from 'date-fns/addDays';

import type { FakeClock } from '../fakes/server/fake-clock';
import { TEST_CARDS } from '../fakes/server/test-cards';
import type { DemoCompanies } from './demo-companies';
import { type Site, SITES } from './demo-sites';
import { type DeliveryPlan, type DemoJob, seedDeliveredJob } from './seed-delivery';

const PAYMENT_TERM_DAYS = 14;

async function seedDraftInvoice(clock: FakeClock, { carrier, booking }: DemoJob): Promise<Invoice> {
  clock.advance({ hours: 2 });
  const { id, isReverseCharge } = await createInvoice(carrier, { bookingId: booking.id });
  const dueDate = addDays(clock.now(), PAYMENT_TERM_DAYS).toISOString().slice(0, 10);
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
  const planDelivery = (ageDays: number, pickup: Site, dropoff: Site, cargo: string): DeliveryPlan => ({
    shipper: mazovia,
    pickup: [pickup, -24 * ageDays, -24 * ageDays + 2],
    dropoff: [dropoff, -24 * ageDays + 4, -24 * ageDays + 14],
    load: [cargo, 8000, 18],
  });
  const deliverFromWarsaw = (ageDays: number, dropoff: Site, cargo: string): Promise<DemoJob> =>
    seedDeliveredJob(
      clock,
      planDelivery(ageDays, SITES.warsaw, dropoff, cargo),
      trucks.warsawRigid,
      drivers.marek,
    );

  await seedIssuedInvoice(clock, await deliverFromWarsaw(30, SITES.krakow, 'Pasta'));

  const cardInvoice = await seedIssuedInvoice(
    clock,
    await deliverFromWarsaw(20, SITES.gdansk, 'Bottled water'),
  );
  clock.advance({ days: 1 });
  await payByCard(mazovia, cardInvoice.id, { card: TEST_CARDS.accepted });

  const transferInvoice = await seedIssuedInvoice(
    clock,
    await deliverFromWarsaw(16, SITES.lodz, 'Breakfast cereal'),
  );
  clock.advance({ days: 3 });
  const receivedDate = addDays(clock.now(), -1).toISOString().slice(0, 10);
  await recordTransfer(nordtrans, transferInvoice.id, { receivedDate });

  const correctedJob = await deliverFromWarsaw(9, SITES.poznan, 'Tinned fruit');
  await voidInvoice(nordtrans, (await seedIssuedInvoice(clock, correctedJob)).id);
  await seedIssuedInvoice(clock, correctedJob);

  const foreignPlan = planDelivery(6, SITES.dresden, SITES.wroclaw, 'Glass jars');
  await seedIssuedInvoice(
    clock,
    await seedDeliveredJob(clock, foreignPlan, trucks.dresdenTractor, drivers.jonas),
  );

  await seedIssuedInvoice(clock, await deliverFromWarsaw(4, SITES.berlin, 'Packaged food'));
  await seedDraftInvoice(clock, await deliverFromWarsaw(2, SITES.wroclaw, 'Sauces'));
  await deliverFromWarsaw(1, SITES.lodz, 'Baking mixes');
}
