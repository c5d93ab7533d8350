import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { DeliveryStatus } from '@fleetbook/domain/deliveries/delivery-status';
import type { StopKind } from '@fleetbook/domain/deliveries/stops.schemas';
import { getHeader } from '@fleetbook/domain/imports/columns';
import { getStatusTime } from '@fleetbook/domain/tracking/trip-history';

import { formatInZone } from '../../formats/times';
import type { CsvColumn } from './csv';

const STATUS_NAMES: Record<DeliveryStatus, string> = {
  draft: 'Draft',
  requested: 'Requested',
  booked: 'Booked',
  assigned: 'Assigned',
  atPickup: 'At pickup',
  inTransit: 'In transit',
  atDropoff: 'At drop-off',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

function formatLocalTime(timestamp: string | undefined, timeZone: string): string | undefined {
  return timestamp && formatInZone(timestamp, timeZone, 'yyyy-MM-dd HH:mm');
}

/** The headers are the import's, so an export can be edited and imported. */
function listStopColumns(kind: StopKind): CsvColumn<Delivery>[] {
  return [
    [getHeader(`${kind}.street`), ({ [kind]: stop }) => (stop.address === stop.city ? null : stop.address)],
    [getHeader(`${kind}.town`), ({ [kind]: stop }) => stop.city],
    [getHeader(`${kind}.country`), ({ [kind]: stop }) => stop.country],
    [getHeader(`${kind}.from`), ({ [kind]: stop }) => formatLocalTime(stop.windowStart, stop.timeZone)],
    [getHeader(`${kind}.until`), ({ [kind]: stop }) => formatLocalTime(stop.windowEnd, stop.timeZone)],
    [getHeader(`${kind}.contactName`), ({ [kind]: stop }) => stop.contactName],
    [getHeader(`${kind}.contactPhone`), ({ [kind]: stop }) => stop.contactPhone],
    [getHeader(`${kind}.notes`), ({ [kind]: stop }) => stop.notes],
  ];
}

export const DELIVERY_COLUMNS: CsvColumn<Delivery>[] = [
  ['Reference', ({ reference }) => reference],
  [getHeader('orderNumber'), ({ orderNumber }) => orderNumber],
  ['Status', ({ status }) => STATUS_NAMES[status]],
  ['Shipper', ({ shipperName }) => shipperName],
  ['Carrier', ({ booking }) => booking?.carrierName],
  ...listStopColumns('pickup'),
  ...listStopColumns('dropoff'),
  [getHeader('cargo'), ({ cargo }) => cargo],
  [getHeader('weightKg'), ({ weightKg }) => ({ decimal: weightKg })],
  [getHeader('pallets'), ({ pallets }) => ({ decimal: pallets })],
  [getHeader('truckType'), ({ truckType }) => truckType],
  [getHeader('minTemperatureC'), ({ minTemperatureC }) => ({ decimal: minTemperatureC ?? '' })],
  [getHeader('maxTemperatureC'), ({ maxTemperatureC }) => ({ decimal: maxTemperatureC ?? '' })],
  ['Distance (km)', ({ distanceKm }) => ({ decimal: distanceKm })],
  ['Plate', ({ booking }) => booking?.truck.plate],
  ['Driver', ({ booking }) => booking?.driver?.name],
  ['Price', ({ booking }) => booking?.quote && { decimal: booking.quote.price }],
  ['Currency', ({ booking }) => booking?.quote?.currency],
  [
    'Delivered at',
    ({ timeline, dropoff }) => formatLocalTime(getStatusTime(timeline, 'delivered'), dropoff.timeZone),
  ],
  ['Received by', ({ proof }) => proof?.recipient],
];
