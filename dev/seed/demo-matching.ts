import { getLocalDate } from '@fleetbook/domain/common/time-zones';
import { setCarrierPreference } from '@fleetbook/mobile/src/features/carriers/carriers.api';
import { updateSlot } from '@fleetbook/mobile/src/features/fleet/slots.api';
import { updateTruck } from '@fleetbook/mobile/src/features/fleet/trucks.api';
import { createInvoice, issueInvoice } from '@fleetbook/mobile/src/features/invoices/invoices.api';
import { recordTransfer } from '@fleetbook/mobile/src/features/payments/payments.api';
import { addCalendarDays } from '@fleetbook/mobile/src/ui/format/wall-clock';

import type { FakeClock } from '../fakes/server/fake-clock';
import { PLACES } from '../fakes/server/fixed-places';
import type { DemoCompanies } from './demo-companies';
import { SITES } from './demo-sites';
import { seedCompany, seedDriverRecord, seedTruck } from './seed-companies';
import { getDateAfter } from './seed-dates';
import { type DeliveryPlan, seedDeliveredJob, seedDraft, seedJob, seedRequest } from './seed-delivery';

/** Five paid jobs, one of them late, give Vistula Cargo an on-time score and both shippers a payment record. */
export async function seedRecords(
  clock: FakeClock,
  { mazovia, odra, drivers, trucks }: DemoCompanies,
): Promise<void> {
  for (const [index, shipper] of [odra, odra, mazovia, odra, odra].entries()) {
    const startHours = 24 * (index - 43);
    const isLate = index === 1;
    const plan: DeliveryPlan = {
      shipper,
      pickup: [SITES.lodz, startHours, startHours + 1],
      dropoff: [SITES.warsaw, startHours + 1, startHours + (isLate ? 2 : 6)],
      load: ['Cartons', 12_000, 33],
    };
    const { carrier, booking } = await seedDeliveredJob(clock, plan, trucks.lodzTractor, drivers.piotr);
    const invoice = await issueInvoice(carrier, (await createInvoice(carrier, { bookingId: booking.id })).id);
    clock.advance({ days: 9 + index });
    await recordTransfer(carrier, invoice.id, {
      receivedDate: getDateAfter(clock.now(), -1),
    });
  }
}

/** Two tractors end a job in Munich. Mazovia Foods has a draft from there, and Odra Paper has requested one. */
export async function seedReturnLoads(
  clock: FakeClock,
  { mazovia, odra, nordtrans, trucks }: DemoCompanies,
): Promise<void> {
  const { munich, warsaw, wroclaw, lodz } = SITES;
  const tractor = await seedTruck(
    nordtrans,
    ['WX 7315B', 'tractor', 24_000],
    [PLACES.warsaw, '1.45', '280.00'],
  );
  for (const { carrier, slot } of [tractor, trucks.dresdenTractor]) {
    await updateSlot(carrier, slot.id, { acceptsReturnLoads: true });
    await updateTruck(carrier, slot.truckId, { palletCapacity: 33 });
  }
  await setCarrierPreference(mazovia, trucks.dresdenTractor.slot.carrierId, 'preferred');

  await seedJob(
    clock,
    {
      shipper: odra,
      pickup: [warsaw, 48, 51],
      dropoff: [munich, 74, 80],
      load: ['Office paper', 22_000, 30],
    },
    tractor,
    { id: await seedDriverRecord(nordtrans, 'Rafał Bielak'), client: nordtrans },
  );
  await seedRequest(
    clock,
    {
      shipper: odra,
      pickup: [munich, 82, 86],
      dropoff: [wroclaw, 104, 110],
      load: ['Waste paper', 19_000, 28],
    },
    tractor,
    0.5,
  );
  clock.setTime(new Date());
  await seedDraft(
    {
      shipper: mazovia,
      pickup: [munich, 120, 124],
      dropoff: [lodz, 144, 150],
      load: ['Malt', 20_000, 26],
      orderNumber: 'RETURN-LOAD',
    },
    'tractor',
  );
}

/** A draft without offers: one reefer near Vienna is free a day later, one is too light and one is blocked. */
export async function seedEmptySearch(clock: FakeClock, { mazovia, trucks }: DemoCompanies): Promise<void> {
  clock.setTime(new Date());
  const { pickup } = await seedDraft(
    {
      shipper: mazovia,
      pickup: [SITES.vienna, 75, 78],
      dropoff: [SITES.warsaw, 96, 102],
      load: ['Ice cream', 8000, 18],
      temperatureRangeC: [-25, -18],
      orderNumber: 'NO-TRUCK',
    },
    'reefer',
  );

  const { carrier: vistula } = trucks.lodzTractor;
  const laterTruck = await seedTruck(
    vistula,
    ['KR 8120F', 'reefer', 21_000],
    [PLACES.brno, '1.70', '320.00'],
  );
  const dayAfterPickup = addCalendarDays(getLocalDate(pickup.windowStart, pickup.timeZone), 1);
  await updateSlot(vistula, laterTruck.slot.id, { from: dayAfterPickup });
  await seedTruck(vistula, ['KR 2264F', 'reefer', 7500], [PLACES.brno, '1.40', '240.00']);

  const donau = await seedCompany({ url: mazovia.baseUrl }, 'office@donau.example', {
    name: 'Donau Express',
    type: 'carrier',
    taxId: 'ATU00000024',
    currency: 'EUR',
    timeZone: 'Europe/Vienna',
    address: { street: 'Seitenhafenstraße 15', postalCode: '1020', city: 'Vienna', country: 'AT' },
    displayName: 'Karl Moser',
  });
  const { slot } = await seedTruck(donau, ['W 48213 T', 'reefer', 20_000], [PLACES.vienna, '1.55', '300.00']);
  await setCarrierPreference(mazovia, slot.carrierId, 'blocked');
}
