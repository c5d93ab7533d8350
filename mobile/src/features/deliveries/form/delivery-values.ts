import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { Stop } from '@fleetbook/domain/deliveries/stops.schemas';
import type { TruckType } from '@fleetbook/domain/fleet/trucks.schemas';
import type { Place } from '@fleetbook/domain/places/places.schemas';

import { toNumber } from '../../../ui/format/parse-number';
import { toTimestamp, toWallClock } from '../../../ui/format/wall-clock';
import { getStreetLine } from '../delivery-labels';
import { suggestDropoffStart, suggestPickupStart, suggestWindowEnd } from './suggested-windows';

interface StopValues {
  place: Place | null;
  /** Wall-clock times in the zone of `place`. */
  windowStart: string;
  windowEnd: string;
  contactName: string;
  contactPhone: string;
  notes: string;
}

export interface DeliveryValues {
  pickup: StopValues;
  dropoff: StopValues;
  cargo: string;
  weightKg: string;
  pallets: string;
  truckType: TruckType;
  minTemperatureC: string;
  maxTemperatureC: string;
  orderNumber: string;
}

/** One field edits all the input paths that locate a stop. */
export const FIELD_NAME_BY_PATH = Object.fromEntries(
  ['pickup', 'dropoff'].flatMap((kind) =>
    ['address', 'lat', 'lng', 'city', 'country'].map((key) => [`${kind}.${key}`, `${kind}.place`]),
  ),
);

export function createNewValues(today: string): DeliveryValues {
  const pickup = createStopValues(suggestPickupStart(today));
  const truckType = 'rigid';
  const dropoff = createStopValues(
    suggestDropoffStart(pickup.windowStart, { pickup: null, dropoff: null, truckType }),
  );
  return {
    pickup,
    dropoff,
    cargo: '',
    weightKg: '',
    pallets: '',
    truckType,
    minTemperatureC: '',
    maxTemperatureC: '',
    orderNumber: '',
  };
}

function createStopValues(windowStart: string): StopValues {
  const windowEnd = suggestWindowEnd(windowStart);
  return { place: null, windowStart, windowEnd, contactName: '', contactPhone: '', notes: '' };
}

export function toDeliveryValues(delivery: Delivery): DeliveryValues {
  return {
    pickup: toStopValues(delivery.pickup),
    dropoff: toStopValues(delivery.dropoff),
    cargo: delivery.cargo,
    weightKg: String(delivery.weightKg),
    pallets: String(delivery.pallets),
    truckType: delivery.truckType,
    minTemperatureC: String(delivery.minTemperatureC ?? ''),
    maxTemperatureC: String(delivery.maxTemperatureC ?? ''),
    orderNumber: delivery.orderNumber ?? '',
  };
}

export function toStopValues(stop: Stop): StopValues {
  const { city, country, lat, lng, timeZone } = stop;
  return {
    place: { name: city, region: null, country, lat, lng, timeZone, street: getStreetLine(stop) ?? null },
    windowStart: toWallClock(stop.windowStart, timeZone),
    windowEnd: toWallClock(stop.windowEnd, timeZone),
    contactName: stop.contactName ?? '',
    contactPhone: stop.contactPhone ?? '',
    notes: stop.notes ?? '',
  };
}

/** The result is unvalidated: the form parses it with `deliveryInputSchema`. */
export function toDeliveryInput(values: DeliveryValues): object {
  const isReefer = values.truckType === 'reefer';
  return {
    ...values,
    pickup: toStopInput(values.pickup),
    dropoff: toStopInput(values.dropoff),
    weightKg: toNumber(values.weightKg),
    pallets: toNumber(values.pallets || '0'),
    minTemperatureC: isReefer ? parseTemperature(values.minTemperatureC) : null,
    maxTemperatureC: isReefer ? parseTemperature(values.maxTemperatureC) : null,
  };
}

/** Accepts "+2", "- 18", and the dashes that a keyboard substitutes for a minus sign. */
function parseTemperature(text: string): number | null {
  return toNumber(text.replace(/[\s+]/g, '').replace(/^[−–—]/, '-')) ?? null;
}

function toStopInput(stop: StopValues): object {
  const { place } = stop;
  // Without a place the input is invalid anyway, and any zone serves to check the order of the times.
  const timeZone = place?.timeZone ?? 'UTC';
  return {
    ...toContactInput(stop),
    address: place?.street?.trim() || place?.name,
    lat: place?.lat,
    lng: place?.lng,
    city: place?.name,
    country: place?.country,
    windowStart: toTimestamp(stop.windowStart, timeZone),
    windowEnd: toTimestamp(stop.windowEnd, timeZone),
  };
}

export function toContactInput({ contactName, contactPhone, notes }: StopValues): object {
  return { contactName, contactPhone: contactPhone.trim() || null, notes };
}
