import { listDeliveries } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { updateSlot } from '@fleetbook/mobile/src/features/fleet/slots.api';
import {
  createInvoice,
  issueInvoice,
  updateInvoice,
} from '@fleetbook/mobile/src/features/invoices/invoices.api';
import { sendPings } from '@fleetbook/mobile/src/features/tracking/tracking.api';
import { createTrackingLink } from '@fleetbook/mobile/src/features/tracking-links/tracking-links.api';
import { addMinutes, eachMinuteOfInterval } from 'date-fns';

import type { FakeClock } from '../fakes/server/fake-clock';
import type { DemoCompanies } from './demo-companies';
import { SITES } from './demo-sites';
import { type DeliveryPlan, seedDrive, seedJob, seedStatus } from './seed-delivery';

const LODZ_GATE = { ...SITES.lodz, lat: 51.7131, lng: 19.5352 };

/** A slot with a waiting rate, and an invoice with confirmed waiting time and an extra line. */
export async function seedWaitingInvoice(
  clock: FakeClock,
  { mazovia, nordtrans, drivers, trucks }: DemoCompanies,
): Promise<void> {
  await updateSlot(nordtrans, trucks.warsawSpareRigid.slot.id, { waitingRatePerHour: '35.00' });
  const plan: DeliveryPlan = {
    shipper: mazovia,
    pickup: [SITES.warsaw, -72, -70],
    dropoff: [LODZ_GATE, -69, -65],
    load: ['Sunflower oil', 11_000, 16],
    orderNumber: 'WAITING',
  };
  const job = await seedJob(clock, plan, trucks.warsawSpareRigid, drivers.kamil);
  const arrivalTime = await seedDrive(clock, job);
  const departureTime = addMinutes(arrivalTime, 220);
  await seedStatus(clock, job, 'atDropoff', arrivalTime);
  await seedStatus(clock, job, 'delivered', departureTime);

  const { lat, lng } = LODZ_GATE;
  const pingTimes = eachMinuteOfInterval(
    { start: addMinutes(arrivalTime, 2), end: departureTime },
    { step: 2 },
  );
  await sendPings(job.driver.client, job.delivery.id, {
    sentAt: departureTime.toISOString(),
    pings: pingTimes.map((time) => ({ lat, lng, speedKph: 0, at: time.toISOString() })),
  });

  clock.advance({ hours: 2 });
  const { id, lines } = await createInvoice(nordtrans, { bookingId: job.booking.id });
  await updateInvoice(nordtrans, id, {
    lines: [...lines, { label: 'A2 tolls', qty: 1, unitPrice: '18.40' }],
  });
  await issueInvoice(nordtrans, id);
}

/** Shares every delivery that is on the road. */
export async function seedTrackingLinks({ mazovia }: DemoCompanies): Promise<void> {
  const { items } = await listDeliveries(mazovia, { group: 'onTheRoad' });
  for (const { id } of items) await createTrackingLink(mazovia, id);
}
