import { ApiError, parseInput } from '../common/errors';
import {
  type Delivery,
  type DeliveryInput,
  deliveryInputSchema,
  type DeliveryUpdate,
} from './deliveries.schemas';
import type { DeliveryStatus } from './delivery-status';
import type { Stop, StopInput } from './stops.schemas';

type EditableDelivery = Pick<Delivery, 'id' | 'status' | keyof DeliveryUpdate>;

export function canEditContacts(status: DeliveryStatus): boolean {
  return status !== 'delivered' && status !== 'cancelled';
}

/** Merges `update` into `delivery` and validates the result. After draft, the booked terms cannot change. */
export function applyDeliveryUpdate(delivery: EditableDelivery, update: DeliveryUpdate): DeliveryInput {
  const updated = parseInput(deliveryInputSchema, {
    ...delivery,
    ...update,
    pickup: mergeStop(delivery.pickup, update.pickup),
    dropoff: mergeStop(delivery.dropoff, update.dropoff),
  });

  const hasSameTerms = serializeTerms(updated) === serializeTerms(delivery);
  if (delivery.status === 'draft' || (hasSameTerms && canEditContacts(delivery.status))) return updated;
  throw new ApiError(
    'delivery-not-editable',
    `Cannot apply this edit to delivery ${delivery.id} in status "${delivery.status}"`,
  );
}

function mergeStop(stop: Stop, update: DeliveryUpdate['pickup']): StopInput {
  const merged = { ...stop, ...update };
  const hasMoved = merged.lat !== stop.lat || merged.lng !== stop.lng;
  return hasMoved ? { ...merged, city: update?.city, country: update?.country } : merged;
}

function serializeTerms(input: DeliveryInput): string {
  const { pickup, dropoff, cargo, weightKg, pallets, truckType, minTemperatureC, maxTemperatureC } = input;
  const stops = [pickup, dropoff].map((stop) => [
    [stop.address, stop.city, stop.country, stop.lat, stop.lng],
    [Date.parse(stop.windowStart), Date.parse(stop.windowEnd)],
  ]);
  return JSON.stringify([stops, cargo, weightKg, pallets, truckType, minTemperatureC, maxTemperatureC]);
}
