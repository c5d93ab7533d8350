import { randomUUID } from 'node:crypto';

import { handBackBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { listDeliveries } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { sendProblemReport } from '@fleetbook/mobile/src/features/problems/problems.api';
import { addMinutes } from 'date-fns/addMinutes';

import type { FakeClock } from '../fakes/server/fake-clock';
import type { DemoCompanies } from './demo-companies';
import { SITES } from './demo-sites';
import { seedDriver } from './seed-companies';
import { type DeliveryPlan, seedDrive, seedJob, seedRequest } from './seed-delivery';

const { warsaw, lodz, gdansk, wroclaw, munich, vienna } = SITES;

/** Runs after `seedTrips`, whose late truck completes the set. The sweep that ends the seed raises the alerts. */
export async function seedAlerts(
  clock: FakeClock,
  { mazovia: shipper, nordtrans, drivers, trucks }: DemoCompanies,
): Promise<void> {
  const missed: DeliveryPlan = {
    shipper,
    pickup: [warsaw, -3, -1],
    dropoff: [gdansk, 5, 9],
    load: ['Rice', 9000, 15],
  };
  const rafal = await seedDriver(nordtrans, 'Rafał Kos', 'rafal@nordtrans.example');
  await seedJob(clock, missed, trucks.warsawSpareRigid, rafal);

  const silent: DeliveryPlan = {
    shipper,
    pickup: [lodz, -3, -1],
    dropoff: [wroclaw, 1, 5],
    load: ['Yeast', 700, 2],
  };
  const daria = await seedDriver(nordtrans, 'Daria Wolska', 'daria@nordtrans.example');
  await seedDrive(clock, await seedJob(clock, silent, trucks.lodzVan, daria), addMinutes(new Date(), -45));

  const handedBack: DeliveryPlan = {
    shipper,
    pickup: [gdansk, 74, 77],
    dropoff: [vienna, 100, 104],
    load: ['Tea', 16_000, 28],
  };
  const { carrier, booking } = await seedJob(clock, handedBack, trucks.gdanskTractor, drivers.adam);
  clock.advance({ hours: 3 });
  await handBackBooking(carrier, booking.id, { reason: 'The truck failed its inspection.' });

  const infeasible: DeliveryPlan = {
    shipper,
    pickup: [warsaw, 98, 100],
    dropoff: [munich, 110, 114],
    load: ['Sugar', 22_000, 26],
  };
  await seedRequest(clock, infeasible, trucks.warsawTractor, 0.5);

  clock.setTime(addMinutes(new Date(), -2));
  const at = clock.now().toISOString();
  const { client } = drivers.kamil;
  for (const trip of (await listDeliveries(client, { group: 'onTheRoad' })).items) {
    const note = 'Two pallets are wet. The warehouse will not take them.';
    await sendProblemReport(client, trip.id, {
      id: randomUUID(),
      type: 'goodsRefused',
      note,
      at,
      sentAt: at,
    });
  }
}
