import type { DeliveryInput } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { Stop, StopInput } from '@fleetbook/domain/deliveries/stops.schemas';
import { calculateGreatCircleKm, calculateRoadDistanceKm } from '@fleetbook/domain/places/distance';
import type { Place } from '@fleetbook/domain/places/places.schemas';

import type { Geocoder } from '../../ports/geocoder';
import type { DeliveryRow } from './deliveries.queries';

const TOWN_CENTRE_RADIUS_KM = 0.01;

export type DeliveryFields = Pick<
  DeliveryRow,
  Exclude<keyof DeliveryInput, 'id'> | 'pickupStart' | 'distanceKm' | 'dropoffTownLat' | 'dropoffTownLng'
>;

/** Derives the stored columns from the input. It queries the geocoder, so call it outside a transaction. */
export async function resolveDeliveryFields(
  geocoder: Geocoder,
  input: DeliveryInput,
): Promise<DeliveryFields> {
  const { cargo, weightKg, pallets, truckType } = input;
  const [pickupTown, dropoffTown] = await Promise.all([
    geocoder.findNearestTown(input.pickup),
    geocoder.findNearestTown(input.dropoff),
  ]);
  const [pickup, dropoff] = [createStop(input.pickup, pickupTown), createStop(input.dropoff, dropoffTown)];
  const isReefer = truckType === 'reefer';
  return {
    orderNumber: input.orderNumber || null,
    pickup,
    dropoff,
    cargo,
    weightKg,
    pallets,
    truckType,
    minTemperatureC: isReefer ? (input.minTemperatureC ?? null) : null,
    maxTemperatureC: isReefer ? (input.maxTemperatureC ?? null) : null,
    dropoffTownLat: dropoffTown.lat,
    dropoffTownLng: dropoffTown.lng,
    pickupStart: pickup.windowStart,
    distanceKm: calculateRoadDistanceKm(pickup, dropoff),
  };
}

function createStop(stop: StopInput, town: Place): Stop {
  return {
    address: stop.address,
    lat: stop.lat,
    lng: stop.lng,
    windowStart: new Date(stop.windowStart).toISOString(),
    windowEnd: new Date(stop.windowEnd).toISOString(),
    city: stop.city ?? town.name,
    country: stop.country ?? town.country,
    timeZone: town.timeZone,
    isTownCentre: calculateGreatCircleKm(stop, town) < TOWN_CENTRE_RADIUS_KM,
    contactName: stop.contactName || null,
    contactPhone: stop.contactPhone ?? null,
    notes: stop.notes || null,
  };
}
