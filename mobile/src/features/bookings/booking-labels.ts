import type { CurrentBooking, Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { DriverStatus } from '@fleetbook/domain/deliveries/delivery-status';

import type { Formatter } from '../../ui/format/use-formatter';
import { formatRoute, type StopKind } from '../deliveries/delivery-labels';
import { TRUCK_TYPE_LABELS } from '../fleet/truck-type-labels';

export const TRIP_STEPS: Record<DriverStatus, { label: string; stopKind: StopKind }> = {
  atPickup: { label: 'Arrived at pickup', stopKind: 'pickup' },
  inTransit: { label: 'Loaded', stopKind: 'pickup' },
  atDropoff: { label: 'Arrived at drop-off', stopKind: 'dropoff' },
  delivered: { label: 'Delivered', stopKind: 'dropoff' },
};

export type Quote = NonNullable<CurrentBooking['quote']>;

/** Rigid · 12,000 kg */
export function formatTruck({ type, payloadKg }: CurrentBooking['truck'], formatter: Formatter): string {
  return `${TRUCK_TYPE_LABELS[type]} · ${formatter.formatWeight(payloadKg)}`;
}

/** Warsaw → Berlin · Mon 11 Jan */
export function formatJob(delivery: Delivery, formatter: Formatter): string {
  const { windowStart, timeZone } = delivery.pickup;
  return `${formatRoute(delivery)} · ${formatter.formatDay(windowStart, timeZone)}`;
}

/** 620.6 km · €1.35/km */
export function formatPriceBasis(distanceKm: number, quote: Quote, formatter: Formatter): string {
  if (quote.isNegotiated) return `${formatter.formatDistance(distanceKm)} · agreed price`;
  const rate = quote.isMinimumCharge
    ? 'minimum charge'
    : formatter.formatRate(quote.ratePerKm, quote.currency);
  return `${formatter.formatDistance(distanceKm)} · ${rate}`;
}
