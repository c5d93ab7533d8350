import { acceptBooking, declineBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { leaveCompany } from '@fleetbook/mobile/src/features/companies/account.api';
import { cancelDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { addMinutes } from 'date-fns/addMinutes';

import type { FakeClock } from '../fakes/server/fake-clock';
import { moveTowards } from '../route-geometry';
import type { DemoCompanies } from './demo-companies';
import { SITES } from './demo-sites';
import { type DeliveryPlan, seedDraft, seedDrive, seedJob, seedRequest, seedStatus } from './seed-delivery';

const {
  warsaw,
  lodz,
  plock,
  poznan,
  gdansk,
  krakow,
  wroclaw,
  berlin,
  dresden,
  munich,
  prague,
  brno,
  vienna,
} = SITES;

// An order number that starts with CHECK marks the starting state of that acceptance check.

export async function seedTrips(
  clock: FakeClock,
  { mazovia: shipper, drivers, trucks }: DemoCompanies,
): Promise<void> {
  const onTime: DeliveryPlan = {
    shipper,
    pickup: [plock, -5, -3],
    dropoff: [berlin, 4, 9],
    load: ['Chilled dairy', 8000, 18],
    temperatureRangeC: [2, 8],
    orderNumber: 'CHECK-9',
  };
  await seedDrive(clock, await seedJob(clock, onTime, trucks.warsawReefer, drivers.olena));

  const late: DeliveryPlan = {
    shipper,
    pickup: [gdansk, -3, -1],
    dropoff: [krakow, 4, 6],
    load: ['Green coffee', 21_500, 33],
  };
  await seedDrive(clock, await seedJob(clock, late, trucks.gdanskTractor, drivers.adam));

  const silent: DeliveryPlan = {
    shipper,
    pickup: [wroclaw, -3, -1],
    dropoff: [brno, 2, 6],
    load: ['Bottling line parts', 14_200, 10],
    orderNumber: 'CHECK-8',
  };
  await seedDrive(
    clock,
    await seedJob(clock, silent, trucks.wroclawFlatbed, drivers.piotr),
    addMinutes(new Date(), -6),
  );

  const loading: DeliveryPlan = {
    shipper,
    pickup: [lodz, -1, 2],
    dropoff: [prague, 9, 13],
    load: ['Fruit juice', 22_000, 33],
    orderNumber: 'CHECK-11',
  };
  await seedStatus(
    clock,
    await seedJob(clock, loading, trucks.lodzTractor, drivers.iwona),
    'atPickup',
    addMinutes(new Date(), -25),
  );

  const unloading: DeliveryPlan = {
    shipper,
    pickup: [warsaw, -6, -4],
    dropoff: [krakow, -2, 2],
    load: ['Flour', 23_000, 24],
  };
  const unloadingJob = await seedJob(clock, unloading, trucks.warsawTractor, drivers.kamil);
  await seedStatus(clock, unloadingJob, 'atDropoff', await seedDrive(clock, unloadingJob));
}

export async function seedUpcomingJobs(
  clock: FakeClock,
  { mazovia: shipper, odra, nordtrans, drivers, trucks }: DemoCompanies,
): Promise<void> {
  const assigned: DeliveryPlan = {
    shipper,
    pickup: [warsaw, 1, 10],
    dropoff: [berlin, 12, 22],
    load: ['Packaged food', 8000, 18],
    orderNumber: 'CHECK-6',
  };
  const conflicting: DeliveryPlan = {
    shipper: odra,
    pickup: [plock, 6, 12],
    dropoff: [poznan, 12, 18],
    load: ['Cardboard', 6400, 16],
    orderNumber: 'CHECK-5',
  };
  const { booking } = await seedRequest(clock, assigned, trucks.warsawRigid, 3);
  await seedRequest(clock, conflicting, trucks.warsawRigid, 1.8);
  clock.advance({ minutes: 10 });
  await acceptBooking(nordtrans, booking.id, { driverId: drivers.marek.id });

  await seedJob(
    clock,
    { shipper, pickup: [lodz, 49, 52], dropoff: [warsaw, 53, 57], load: ['Labels', 900, 3] },
    trucks.lodzVan,
    drivers.marek,
  );
  await seedJob(
    clock,
    { shipper: odra, pickup: [dresden, 3, 8], dropoff: [munich, 12, 18], load: ['Paper reels', 23_500, 22] },
    trucks.dresdenTractor,
    drivers.jonas,
  );
  await seedJob(
    clock,
    {
      shipper,
      pickup: [warsaw, 72, 75],
      dropoff: [gdansk, 79, 83],
      load: ['Frozen berries', 17_000, 30],
      temperatureRangeC: [-25, -18],
    },
    trucks.warsawReefer,
    drivers.leszek,
  );
  // Without its driver, the job above goes back to `booked`.
  await leaveCompany(drivers.leszek.client);
}

export async function seedRequestsAndDrafts(
  clock: FakeClock,
  { mazovia: shipper, odra, nordtrans, trucks }: DemoCompanies,
): Promise<void> {
  await seedRequest(
    clock,
    {
      shipper,
      pickup: [warsaw, 26, 29],
      dropoff: [vienna, 48, 54],
      load: ['Confectionery', 11_500, 20],
      orderNumber: 'CHECK-4',
    },
    trucks.warsawSpareRigid,
    0.3,
  );

  await seedRequest(
    clock,
    { shipper: odra, pickup: [dresden, 50, 54], dropoff: [wroclaw, 56, 60], load: ['Wood pulp', 22_800, 24] },
    trucks.dresdenTractor,
    1.1,
  );

  const declined = await seedRequest(
    clock,
    { shipper, pickup: [warsaw, 50, 53], dropoff: [krakow, 57, 61], load: ['Tinned vegetables', 9000, 14] },
    trucks.warsawSpareRigid,
    2,
  );
  clock.advance({ minutes: 20 });
  await declineBooking(nordtrans, declined.booking.id, { reason: 'The truck is in the workshop that day.' });

  const cancelled = await seedRequest(
    clock,
    { shipper, pickup: [gdansk, 30, 33], dropoff: [poznan, 37, 41], load: ['Cocoa beans', 19_000, 26] },
    trucks.gdanskTractor,
    20,
  );
  clock.advance({ hours: 1 });
  await cancelDelivery(shipper, cancelled.delivery.id);

  clock.setTime(new Date());
  await seedDraft(
    {
      shipper,
      pickup: [poznan, 27, 31],
      dropoff: [berlin, 34, 38],
      load: ['Breakfast cereal', 8000, 18],
      orderNumber: 'CHECK-2',
    },
    'rigid',
  );

  // 100 km on the road is 83.33 km in a straight line.
  const { lat, lng } = moveTowards(lodz, plock, 100 / 1.2);
  await seedDraft(
    {
      shipper,
      pickup: [lodz, 28, 30],
      dropoff: [{ ...plock, lat, lng }, 32, 35],
      load: ['Spice samples', 950, 2],
      orderNumber: 'CHECK-3',
    },
    'van',
  );
}
