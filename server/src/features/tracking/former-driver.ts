import { ApiError } from '@fleetbook/domain/common/errors';

import type { DeliveryRow } from '../deliveries/deliveries.queries';
import type { EventRow } from './trips.queries';

export interface FormerJob {
  bookingId: string;
  driverId: string;
  error: ApiError;
}

/** Describes the job that `driverId` had and no longer has. Undefined for its current driver, and for one who never had it. */
export function findFormerJob(
  delivery: Pick<DeliveryRow, 'id' | 'status' | 'bookingId' | 'driverId'>,
  timeline: Pick<EventRow, 'bookingId' | 'driverId'>[],
  driverId: string | null,
): FormerJob | undefined {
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
