import { ApiError } from '@fleetbook/domain/common/errors';
import type { Member } from '@fleetbook/domain/companies/companies.schemas';

import type { Database } from '../../database/database';
import { type DeliveryRow, findDeliveryRow } from '../deliveries/deliveries.queries';
import { findFormerJob } from './former-driver';
import { findTrackedDelivery } from './ping-ingest.queries';

/** Like `readDeliveryRow`, but tells a former driver why the job is gone, so that the phone stops retrying. */
export async function readDriverJob(
  database: Database,
  member: Member,
  deliveryId: string,
): Promise<DeliveryRow> {
  const delivery = await findDeliveryRow(database, member, deliveryId);
  if (delivery) return delivery;

  const tracked = await findTrackedDelivery(database, deliveryId);
  const formerJob = tracked && findFormerJob(tracked, tracked.timeline, member.driverId);
  throw formerJob?.error ?? new ApiError('not-found', `Cannot find delivery ${deliveryId}`);
}

export function assertAssignedDriver(member: Member, delivery: DeliveryRow): void {
  if (member.driverId === null || delivery.driverId !== member.driverId) {
    throw new ApiError('forbidden', `Member ${member.uid} is not the driver of delivery ${delivery.id}`);
  }
}
