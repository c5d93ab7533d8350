import { ApiError } from '@fleetbook/domain/common/errors';
import type { Member } from '@fleetbook/domain/companies/companies.schemas';

import type { Database } from '../../database/database';
import { type DeliveryRow, findDeliveryRow } from '../deliveries/deliveries.queries';
import { findTrackedDelivery } from './ping-ingest.queries';
import type { EventRow } from './trips.queries';

export interface LostJob {
  bookingId: string;
  driverId: string;
  error: ApiError;
}

/** Describes the job that `driverId` had and no longer has. Undefined for its current driver and for a stranger. */
export function findLostJob(
  delivery: Pick<DeliveryRow, 'id' | 'status' | 'bookingId' | 'driverId'>,
  timeline: Pick<EventRow, 'bookingId' | 'driverId'>[],
  driverId: string | null,
): LostJob | undefined {
  if (driverId === null) return undefined;
  if (delivery.driverId === driverId && delivery.status !== 'cancelled') return undefined;

  const bookingId = timeline.findLast((event) => event.driverId === driverId)?.bookingId;
  if (!bookingId) return undefined;

  const error =
    delivery.status === 'cancelled' || delivery.bookingId !== bookingId
      ? new ApiError('job-cancelled', `Booking ${bookingId} of delivery ${delivery.id} is cancelled`)
      : new ApiError('job-reassigned', `Delivery ${delivery.id} is no longer assigned to driver ${driverId}`);
  return { bookingId, driverId, error };
}

/** Like `readDeliveryRow`, but tells a former driver why the job is gone, so that the phone stops retrying. */
export async function readJob(database: Database, member: Member, deliveryId: string): Promise<DeliveryRow> {
  const delivery = await findDeliveryRow(database, member, deliveryId);
  if (delivery) return delivery;

  const tracked = await findTrackedDelivery(database, deliveryId);
  const lostJob = tracked && findLostJob(tracked, tracked.timeline, member.driverId);
  throw lostJob?.error ?? new ApiError('not-found', `Cannot find delivery ${deliveryId}`);
}
