import { createCounterOffer } from '@fleetbook/mobile/src/features/bookings/counter-offer.api';

import type { FakeClock } from '../fakes/server/fake-clock';
import type { DemoCompanies } from './demo-companies';
import { SITES } from './demo-sites';
import { type DeliveryPlan, seedRequest } from './seed-delivery';

export async function seedCounterOffer(
  clock: FakeClock,
  { mazovia, drivers, trucks }: DemoCompanies,
): Promise<void> {
  const plan: DeliveryPlan = {
    shipper: mazovia,
    pickup: [SITES.lodz, 96, 99],
    dropoff: [SITES.munich, 120, 126],
    load: ['Apple concentrate', 21_000, 30],
  };
  const { carrier, booking } = await seedRequest(clock, plan, trucks.lodzTractor, 1);
  clock.advance({ minutes: 25 });
  await createCounterOffer(carrier, booking.id, {
    price: '1390.00',
    note: 'German and Czech tolls come on top of our rate.',
    driverId: drivers.piotr.id,
  });
}
