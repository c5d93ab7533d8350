import { randomUUID } from 'node:crypto';

import { calculateGreatCircleKm } from '@fleetbook/domain/places/distance';
import { listDeliveries } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { sendPings, sendStatusChange } from '@fleetbook/mobile/src/features/tracking/tracking.api';
import type { ApiClient } from '@fleetbook/mobile/src/sync/api-client';

import { moveTowards } from './route-geometry';
import { SIMULATED_DRIVER_EMAILS } from './seed/demo-accounts';
import { DEMO_SPEED_KPH } from './seed/seed-delivery';
import { type ServerAddress, signIn } from './sign-in';

const PING_INTERVAL_MS = 4000;
const STEP_KM = (DEMO_SPEED_KPH * PING_INTERVAL_MS) / 3_600_000;

/** Acts as the simulated drivers' phones, through the API, for as long as the process runs. */
export async function simulateTrucks(server: ServerAddress): Promise<void> {
  const drivers = await Promise.all(
    Object.values(SIMULATED_DRIVER_EMAILS).map((email) => signIn(server, email)),
  );

  // A driver whom the user has removed is refused; the others drive on.
  setInterval(() => void Promise.allSettled(drivers.map(advanceTrip)), PING_INTERVAL_MS);
}

async function advanceTrip(driver: ApiClient): Promise<void> {
  const [trip] = (await listDeliveries(driver, { group: 'onTheRoad' })).items;
  if (!trip) return;

  const isDriving = trip.status === 'inTransit';
  const position = moveTowards(trip.lastPos ?? trip.pickup, trip.dropoff, isDriving ? STEP_KM : 0);
  const at = new Date().toISOString();
  await sendPings(driver, trip.id, {
    sentAt: at,
    pings: [{ ...position, speedKph: isDriving ? 70 : 0, at }],
  });

  if (isDriving && calculateGreatCircleKm(position, trip.dropoff) < STEP_KM) {
    await sendStatusChange(driver, trip.id, { id: randomUUID(), status: 'atDropoff', at, sentAt: at });
  }
}
