import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { type DeliveryStatus, DRIVER_STATUSES } from '@fleetbook/domain/deliveries/delivery-status';

import type { OutboxState } from '../../sync/outbox/outbox';
import type { JobIdentity, StatusEntry } from '../../sync/outbox/outbox-entry';
import { formatRoute, type StopKind } from '../deliveries/delivery-labels';

/** A delivery as its driver knows it, which can be ahead of the server's copy. */
export interface Job extends Delivery {
  /** The latest status that the server has not acknowledged yet. */
  unsentStatus: StatusEntry | null;
}

export function applyOutbox(delivery: Delivery, { groups, acknowledgements }: OutboxState): Job {
  const acknowledgement = acknowledgements.find(
    ({ id, updatedAt }) => id === delivery.id && Date.parse(updatedAt) > Date.parse(delivery.updatedAt),
  );
  const acknowledgedDelivery = { ...delivery, ...acknowledgement };
  const unsentStatus = groups
    .flatMap(({ entry, refusal }) =>
      entry.kind === 'status' && entry.deliveryId === delivery.id && refusal === null ? [entry] : [],
    )
    .at(-1);

  const isAhead =
    unsentStatus !== undefined &&
    acknowledgedDelivery.status !== 'cancelled' &&
    countCompletedSteps(unsentStatus.status) > countCompletedSteps(acknowledgedDelivery.status);
  return isAhead
    ? { ...acknowledgedDelivery, status: unsentStatus.status, unsentStatus }
    : { ...acknowledgedDelivery, unsentStatus: null };
}

export function countCompletedSteps(status: DeliveryStatus): number {
  return DRIVER_STATUSES.findIndex((driverStatus) => driverStatus === status) + 1;
}

/** The stop that the driver is at, or heading to. */
export function getCurrentStopKind({ status }: Job): StopKind {
  return countCompletedSteps(status) < countCompletedSteps('inTransit') ? 'pickup' : 'dropoff';
}

export function getDeliveredAt(job: Job): string {
  return job.unsentStatus?.at ?? job.proof?.at ?? job.updatedAt;
}

export function getJobIdentity(delivery: Delivery): JobIdentity {
  return { deliveryId: delivery.id, jobName: `${delivery.reference} · ${formatRoute(delivery)}` };
}

export const STORAGE_FAILURE = {
  title: 'Could not save on this phone',
  message: 'Free some storage and try again.',
};
