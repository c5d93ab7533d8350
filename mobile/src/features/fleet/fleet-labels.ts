import type { Truck } from '@fleetbook/domain/fleet/trucks.schemas';

import type { Formatter } from '../../ui/format/use-formatter';
import { TRUCK_TYPE_LABELS } from './truck-type-labels';

/** Rigid · 12,000 kg · 18 pallets */
export function formatTruckCapacity(
  { type, payloadKg, palletCapacity }: Pick<Truck, 'type' | 'payloadKg' | 'palletCapacity'>,
  formatter: Formatter,
): string {
  const pallets = palletCapacity === null ? [] : [formatter.formatCount(palletCapacity, 'pallet')];
  return [TRUCK_TYPE_LABELS[type], formatter.formatWeight(payloadKg), ...pallets].join(' · ');
}

/** Mon 11 Jan – Sun 24 Jan, or one date for a single day */
export function formatDateRange({ from, to }: { from: string; to: string }, formatter: Formatter): string {
  const dates = from === to ? [from] : [from, to];
  return dates.map((date) => formatter.formatCalendarDate(date, 'weekday')).join(' – ');
}
