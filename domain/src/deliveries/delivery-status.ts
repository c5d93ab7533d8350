import { z } from 'zod';

import { ApiError } from '../common/errors';

export const deliveryStatusSchema = z.enum([
  'draft',
  'requested',
  'booked',
  'assigned',
  'atPickup',
  'inTransit',
  'atDropoff',
  'delivered',
  'cancelled',
]);
export type DeliveryStatus = z.infer<typeof deliveryStatusSchema>;

/** The statuses that a driver records, in order. */
export const DRIVER_STATUSES = ['atPickup', 'inTransit', 'atDropoff', 'delivered'] as const;
export type DriverStatus = (typeof DRIVER_STATUSES)[number];

export const deliveryGroupSchema = z.enum([
  'draft',
  'active',
  'requested',
  'unfinished',
  'upcoming',
  'withoutDriver',
  'onTheRoad',
  'delivered',
  'cancelled',
]);
export type DeliveryGroup = z.infer<typeof deliveryGroupSchema>;

export const STATUSES_BY_GROUP: Record<DeliveryGroup, readonly DeliveryStatus[]> = {
  draft: ['draft'],
  active: ['requested', 'booked', 'assigned', 'atPickup', 'inTransit', 'atDropoff'],
  requested: ['requested'],
  unfinished: ['booked', 'assigned', 'atPickup', 'inTransit', 'atDropoff'],
  upcoming: ['booked', 'assigned'],
  withoutDriver: ['booked'],
  onTheRoad: ['atPickup', 'inTransit', 'atDropoff'],
  delivered: ['delivered'],
  cancelled: ['cancelled'],
};

export function isInGroup(status: DeliveryStatus, group: DeliveryGroup): boolean {
  return STATUSES_BY_GROUP[group].includes(status);
}

const NEXT_DRIVER_STATUS: Partial<Record<DeliveryStatus, DriverStatus>> = {
  assigned: 'atPickup',
  atPickup: 'inTransit',
  inTransit: 'atDropoff',
  atDropoff: 'delivered',
};

export function getNextDriverStatus(status: DeliveryStatus): DriverStatus | undefined {
  return NEXT_DRIVER_STATUS[status];
}

interface DeliveryState {
  id: string;
  status: DeliveryStatus;
}

export function createTransitionError(delivery: DeliveryState, nextStatus: DeliveryStatus): ApiError {
  return new ApiError(
    'invalid-transition',
    `Cannot change delivery ${delivery.id} status from "${delivery.status}" to "${nextStatus}"`,
  );
}

export function hasReachedPickup(status: DeliveryStatus): boolean {
  return DRIVER_STATUSES.some((driverStatus) => driverStatus === status);
}

export function assertCancellable(delivery: DeliveryState): void {
  if (hasReachedPickup(delivery.status)) {
    throw new ApiError(
      'cancellation-too-late',
      `Cannot cancel delivery ${delivery.id} in status "${delivery.status}"`,
    );
  }
}

export function assertDraftStatus({ id, status }: DeliveryState): void {
  if (status !== 'draft') {
    throw new ApiError('invalid-transition', `Expected delivery ${id} in status "draft", found "${status}"`);
  }
}
