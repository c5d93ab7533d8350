import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { calculateGreatCircleKm, type Coordinates } from '@fleetbook/domain/places/distance';
import { listDeliveries } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import type { ApiClient } from '@fleetbook/mobile/src/sync/api-client';
import { geoInterpolate } from 'd3-geo';
import { millisecondsInHour } from 'date-fns/constants';

import type { FakeLocation } from '../fakes/mobile/fake-location';
import { repeatTask } from './repeat-task';

const FIX_INTERVAL_MS = 2000;
const SPEED_KPH = 90;

/** While tracking is on, waits at the pickup until the job is in transit, then drives to the drop-off. */
export function startRouteSimulation(client: ApiClient, location: FakeLocation): void {
  let trip: { job: Delivery; position: Coordinates; updatedAtMs: number } | undefined;

  // Separate from the fixes, which continue while the server is unreachable.
  repeatTask(FIX_INTERVAL_MS, async () => {
    if (!(await location.isTracking())) {
      trip = undefined;
      return;
    }
    const [job] = (await listDeliveries(client, { group: 'onTheRoad', assignedToMe: true })).items;
    if (job === undefined) return;
    if (trip?.job.id === job.id) trip.job = job;
    else trip = { job, position: job.lastPos ?? job.pickup, updatedAtMs: Date.now() };
  });

  repeatTask(FIX_INTERVAL_MS, async () => {
    if (trip === undefined) return;
    const { job, position, updatedAtMs } = trip;
    const speedKph = job.status === 'inTransit' ? SPEED_KPH : 0;
    trip.updatedAtMs = Date.now();
    trip.position = moveTowards(
      position,
      job.dropoff,
      (speedKph * (trip.updatedAtMs - updatedAtMs)) / millisecondsInHour,
    );

    const heading = speedKph > 0 ? calculateHeading(position, job.dropoff) : null;
    await location.emitFixes([
      { ...trip.position, at: new Date().toISOString(), speedKph, heading, accuracyMeters: 8 },
    ]);
  });
}

function moveTowards(start: Coordinates, end: Coordinates, distanceKm: number): Coordinates {
  const remainingKm = calculateGreatCircleKm(start, end);
  const fraction = distanceKm < remainingKm ? distanceKm / remainingKm : 1;
  const [lng, lat] = geoInterpolate([start.lng, start.lat], [end.lng, end.lat])(fraction);
  return { lat, lng };
}

function calculateHeading(start: Coordinates, end: Coordinates): number {
  const eastward = (end.lng - start.lng) * Math.cos((start.lat * Math.PI) / 180);
  return ((Math.atan2(eastward, end.lat - start.lat) * 180) / Math.PI + 360) % 360;
}
