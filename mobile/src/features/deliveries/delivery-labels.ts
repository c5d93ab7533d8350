import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { Stop } from '@fleetbook/domain/deliveries/stops.schemas';

import type { Formatter } from '../../ui/format/use-formatter';

export const STOP_LABELS = { pickup: 'Pickup', dropoff: 'Drop-off' } as const;
export type StopKind = keyof typeof STOP_LABELS;

/** Warsaw, PL */
export function formatTown({ city, country }: Pick<Stop, 'city' | 'country'>): string {
  return `${city}, ${country}`;
}

/** Returns undefined while the address is only the town's name. */
export function getStreetLine({ address, city }: Pick<Stop, 'address' | 'city'>): string | undefined {
  return address === city ? undefined : address;
}

/** Annopol 17, Warsaw */
export function formatAddress(stop: Pick<Stop, 'address' | 'city'>): string {
  return getStreetLine(stop) === undefined ? stop.city : `${stop.address}, ${stop.city}`;
}

/** Warsaw → Berlin */
export function formatRoute({ pickup, dropoff }: Record<StopKind, Pick<Stop, 'city'>>): string {
  return `${pickup.city} → ${dropoff.city}`;
}

/** 18 pallets · 8,000 kg */
export function formatLoad(
  { pallets, weightKg }: Pick<Delivery, 'pallets' | 'weightKg'>,
  formatter: Formatter,
): string {
  const weight = formatter.formatWeight(weightKg);
  return pallets === 0 ? weight : `${formatter.formatCount(pallets, 'pallet')} · ${weight}`;
}

/** Tue 08:00–10:00, in the stop's time zone */
export function formatStopWindow(stop: Stop, formatter: Formatter): string {
  return formatter.formatWindow(stop.windowStart, stop.windowEnd, stop.timeZone);
}
