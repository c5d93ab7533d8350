import type { Page, PageQuery } from '@fleetbook/domain/common/common.schemas';
import { ApiError } from '@fleetbook/domain/common/errors';
import type { Member } from '@fleetbook/domain/companies/companies.schemas';
import { selectTripPings } from '@fleetbook/domain/tracking/ping-filter';
import { applyPing, type Marker, removeUnreachableFixes } from '@fleetbook/domain/tracking/plausibility';
import type { Ping, PingBatch, PingReceipt, Trail } from '@fleetbook/domain/tracking/tracking.schemas';
import { getDriverPeriods } from '@fleetbook/domain/tracking/trip-history';
import { simplify } from '@turf/simplify';

import type { RequestContext, ServerContext } from '../../context';
import { readDeliveryRow } from '../deliveries/deliveries.queries';
import type { PositionPublisher } from '../events/position-publisher';
import { findFormerJob } from './former-driver';
import { type PingRow, readTrackedDeliveries, savePings, type TrackedDelivery } from './ping-ingest.queries';
import { readPingPage, samplePings } from './pings.queries';

const TRAIL_INTERVAL_COUNT = 500;
/** About 20 m. */
const TRAIL_TOLERANCE_DEGREES = 0.0002;

export interface PingRequest {
  member: Member;
  deliveryId: string;
  batch: PingBatch;
}

/** Handles concurrent requests together, with one read and one write. Returns one result for each request. */
export async function recordPings(
  { pool, clock }: ServerContext,
  publisher: PositionPublisher,
  requests: readonly PingRequest[],
): Promise<(PingReceipt | ApiError)[]> {
  const receivedAt = clock.now();
  const deliveries = await readTrackedDeliveries(
    pool,
    requests.map((request) => request.deliveryId),
  );
  const deliveriesById = new Map(deliveries.map((delivery) => [delivery.id, delivery]));
  const rows: PingRow[] = [];
  const changedMarkers = new Map<TrackedDelivery, Marker>();

  const results = requests.map(({ member, deliveryId, batch }) => {
    const delivery = deliveriesById.get(deliveryId);
    if (member.driverId === null || !delivery?.timeline.some((event) => event.driverId === member.driverId)) {
      return new ApiError(
        'not-found',
        `Cannot find delivery ${deliveryId} among the jobs of member ${member.uid}`,
      );
    }
    const pings = selectTripPings(batch, getDriverPeriods(delivery.timeline, member.driverId), receivedAt);
    const formerJob = findFormerJob(delivery, delivery.timeline, member.driverId);
    if (formerJob && pings.length === 0) return formerJob.error;

    for (const ping of pings) {
      const marker = changedMarkers.get(delivery) ?? delivery.marker;
      const { lat, lng, speedKph, heading, correctedAt: at } = ping;
      const evaluation = ping.isInFuture ? undefined : applyPing(marker, { lat, lng, speedKph, heading, at });
      if (evaluation && evaluation.marker !== marker) changedMarkers.set(delivery, evaluation.marker);
      rows.push({ ping, deliveryId, driverUid: member.uid, isPlausible: evaluation?.isPlausible ?? false });
    }
    return { acceptedCount: pings.length, discardedCount: batch.pings.length - pings.length };
  });

  const markers = [...changedMarkers].map(([delivery, marker]) => ({ deliveryId: delivery.id, ...marker }));
  if (rows.length > 0) await savePings(pool, rows, markers, receivedAt);

  for (const [delivery, marker] of changedMarkers) publisher.publishPosition(delivery, marker);
  return results;
}

export async function listPings(
  { database, member }: RequestContext,
  deliveryId: string,
  query: PageQuery,
): Promise<Page<Ping>> {
  await readDeliveryRow(database, member, deliveryId);
  return readPingPage(database, deliveryId, query);
}

export async function getTrail({ database, member }: RequestContext, deliveryId: string): Promise<Trail> {
  await readDeliveryRow(database, member, deliveryId);

  const fixes = removeUnreachableFixes(await samplePings(database, deliveryId, TRAIL_INTERVAL_COUNT));
  // Turf needs a line, and a parked truck can report one point throughout.
  const hasMoved = fixes.some(({ lat, lng }) => lat !== fixes[0]?.lat || lng !== fixes[0]?.lng);
  if (!hasMoved) return { points: fixes.slice(0, 1) };

  const line = {
    type: 'LineString' as const,
    coordinates: fixes.map(({ lat, lng }): [number, number] => [lng, lat]),
  };
  const { coordinates } = simplify(line, { tolerance: TRAIL_TOLERANCE_DEGREES });
  return { points: coordinates.map(([lng, lat]) => ({ lat, lng })) };
}
