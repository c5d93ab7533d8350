import { randomUUID } from 'node:crypto';

import type { Booking } from '@fleetbook/domain/bookings/bookings.schemas';
import { calculatePrice } from '@fleetbook/domain/capacity/price';
import type { Delivery, DeliveryInput } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { DriverStatus } from '@fleetbook/domain/deliveries/delivery-status';
import { calculateGreatCircleKm } from '@fleetbook/domain/places/distance';
import { acceptBooking, createBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { createDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { sendPings, sendStatusChange } from '@fleetbook/mobile/src/features/tracking/tracking.api';
import type { ApiClient } from '@fleetbook/mobile/src/sync/api-client';
import { addHours, addMinutes, startOfHour } from 'date-fns';

import type { FakeClock } from '../fakes/server/fake-clock';
import { moveTowards } from '../route-geometry';
import { drawSignature } from './demo-signature';
import type { Site } from './demo-sites';
import type { DemoDriver, DemoTruck } from './seed-companies';

/** Straight-line speed: about 70 km/h on the road. */
export const DEMO_SPEED_KPH = 58;
const PING_INTERVAL_MINUTES = 2;

/** A site and its window, in hours from the start of the current hour. */
type PlannedStop = [site: Site, startHours: number, endHours: number];

export interface DeliveryPlan {
  shipper: ApiClient;
  pickup: PlannedStop;
  dropoff: PlannedStop;
  load: [cargo: string, weightKg: number, pallets: number];
  temperatureRangeC?: [min: number, max: number];
  orderNumber?: string;
}

export interface DemoJob {
  delivery: Delivery;
  booking: Booking;
  carrier: ApiClient;
  driver: DemoDriver;
}

export function seedDraft(
  { shipper, pickup, dropoff, load, temperatureRangeC, orderNumber }: DeliveryPlan,
  truckType: DeliveryInput['truckType'],
): Promise<Delivery> {
  const [cargo, weightKg, pallets] = load;
  const buildStop = ([site, startHours, endHours]: PlannedStop): DeliveryInput['pickup'] => ({
    ...site,
    windowStart: addHours(startOfHour(new Date()), startHours).toISOString(),
    windowEnd: addHours(startOfHour(new Date()), endHours).toISOString(),
  });
  return createDelivery(shipper, {
    pickup: buildStop(pickup),
    dropoff: buildStop(dropoff),
    cargo,
    weightKg,
    pallets,
    truckType,
    minTemperatureC: temperatureRangeC?.[0],
    maxTemperatureC: temperatureRangeC?.[1],
    orderNumber,
  });
}

/** Sets the server's clock to `ageHours` ago, and requests the truck then. */
export async function seedRequest(
  clock: FakeClock,
  plan: DeliveryPlan,
  truck: DemoTruck,
  ageHours: number,
): Promise<Omit<DemoJob, 'driver'>> {
  clock.setTime(addHours(new Date(), -ageHours));
  const delivery = await seedDraft(plan, truck.type);
  const { price } = calculatePrice(truck.slot, delivery.distanceKm);
  const booking = await createBooking(plan.shipper, {
    deliveryId: delivery.id,
    slotId: truck.slot.id,
    expectedPrice: price,
  });
  return { delivery, booking, carrier: truck.carrier };
}

export async function seedJob(
  clock: FakeClock,
  plan: DeliveryPlan,
  truck: DemoTruck,
  driver: DemoDriver,
): Promise<DemoJob> {
  const request = await seedRequest(clock, plan, truck, Math.max(5, 14 - plan.pickup[1]));
  clock.advance({ minutes: 37 });
  await acceptBooking(truck.carrier, request.booking.id, { driverId: driver.id });
  return { ...request, driver };
}

export async function seedStatus(
  clock: FakeClock,
  { delivery, driver }: DemoJob,
  status: DriverStatus,
  time: Date,
): Promise<void> {
  clock.setTime(time);
  const at = time.toISOString();
  const recipient = delivery.dropoff.contactName ?? 'Goods-in office';
  const proof =
    status === 'delivered'
      ? {
          recipient,
          note: `All ${delivery.pallets} pallets, no damage.`,
          signature: drawSignature(recipient),
        }
      : undefined;
  await sendStatusChange(driver.client, delivery.id, { id: randomUUID(), status, at, sentAt: at, proof });
}

/** Arrives, loads and drives until the drop-off or until `latestTime`. Returns the time of the last ping. */
export async function seedDrive(clock: FakeClock, job: DemoJob, latestTime = new Date()): Promise<Date> {
  const { pickup, dropoff, id } = job.delivery;
  let time = addMinutes(pickup.windowStart, 70);
  await seedStatus(clock, job, 'atPickup', addMinutes(pickup.windowStart, 24));
  await seedStatus(clock, job, 'inTransit', time);

  const stepKm = (DEMO_SPEED_KPH * PING_INTERVAL_MINUTES) / 60;
  let position = moveTowards(pickup, dropoff, 0);
  const pings = [{ ...position, speedKph: 0, at: time.toISOString() }];
  while (
    addMinutes(time, PING_INTERVAL_MINUTES) <= latestTime &&
    calculateGreatCircleKm(position, dropoff) > 0.01
  ) {
    // Aiming beside the drop-off, by less as it gets nearer, makes the trail wind like a road.
    const offsetDegrees = (Math.sin(pings.length / 11) * calculateGreatCircleKm(position, dropoff)) / 300;
    position = moveTowards(
      position,
      { lat: dropoff.lat + offsetDegrees, lng: dropoff.lng + offsetDegrees },
      stepKm,
    );
    time = addMinutes(time, PING_INTERVAL_MINUTES);
    pings.push({ ...position, speedKph: 70, at: time.toISOString() });
  }
  clock.setTime(time);
  await sendPings(job.driver.client, id, { sentAt: time.toISOString(), pings });
  return time;
}

export async function seedDeliveredJob(
  clock: FakeClock,
  plan: DeliveryPlan,
  truck: DemoTruck,
  driver: DemoDriver,
): Promise<DemoJob> {
  const job = await seedJob(clock, plan, truck, driver);
  const arrivalTime = await seedDrive(clock, job);
  await seedStatus(clock, job, 'atDropoff', arrivalTime);
  await seedStatus(clock, job, 'delivered', addMinutes(arrivalTime, 42));
  return job;
}
