import { type Page, type PageQuery } from '@fleetbook/domain/common/common.schemas';
import type { TripPing } from '@fleetbook/domain/tracking/ping-filter';
import type { Marker } from '@fleetbook/domain/tracking/plausibility';
import type { Ping, Position } from '@fleetbook/domain/tracking/tracking.schemas';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../database/database';
import { createPage, isAfterCursor } from '../../database/pagination';
import type { DeliveryRow } from '../deliveries/deliveries.queries';
import type { EventRow } from './trips.queries';

/** What the server must know about a delivery to judge its pings. */
export interface TrackedDelivery extends Pick<
  DeliveryRow,
  'id' | 'status' | 'shipperId' | 'carrierId' | 'bookingId' | 'driverId'
> {
  timeline: Pick<EventRow, 'type' | 'at' | 'bookingId' | 'driverId'>[];
  marker: Marker | null;
}

export interface PingRow extends TripPing {
  deliveryId: string;
  driverUid: string;
  isPlausible: boolean;
}

export async function readTrackedDeliveries(
  database: Database,
  deliveryIds: string[],
): Promise<TrackedDelivery[]> {
  const { rows } = await sql<TrackedDelivery>`
    select id, status, shipper_id, carrier_id, booking_id, driver_id,
      (select to_json(marker) from last_positions as marker where delivery_id = deliveries.id) as marker,
      (
        select coalesce(json_agg(event), '[]') from (
          select type, at, booking_id, driver_id from timeline_events
          where delivery_id = deliveries.id and driver_id is not null
          order by sequence_number
        ) as event
      ) as timeline
    from deliveries where id = any(${deliveryIds}::uuid[])
  `.execute(database);
  return rows;
}

/** One atomic statement. Rows are written in key order, so that concurrent statements cannot deadlock. */
export async function savePings(
  database: Database,
  pings: PingRow[],
  markers: (Marker & { deliveryId: string })[],
  receivedAt: Date,
): Promise<void> {
  await sql`
    with inserted_pings as (
      insert into pings (
        delivery_id, at, driver_uid, corrected_at, lat, lng, speed_kph, heading, accuracy_meters, is_plausible,
        received_at
      )
      select *, ${receivedAt}::timestamptz from json_to_recordset(${JSON.stringify(pings)}) as ping (
        "deliveryId" uuid, at timestamptz, "driverUid" uuid, "correctedAt" timestamptz, lat float8, lng float8,
        "speedKph" float8, heading float8, "accuracyMeters" float8, "isPlausible" boolean
      )
      order by "deliveryId", at
      on conflict do nothing
    )
    insert into last_positions (delivery_id, lat, lng, speed_kph, heading, at, is_confirmed, outlier)
    select * from json_to_recordset(${JSON.stringify(markers)}) as marker (
      "deliveryId" uuid, lat float8, lng float8, "speedKph" float8, heading float8, at timestamptz,
      "isConfirmed" boolean, outlier jsonb
    )
    order by "deliveryId"
    on conflict (delivery_id) do update
    set lat = excluded.lat, lng = excluded.lng, speed_kph = excluded.speed_kph, heading = excluded.heading,
      at = excluded.at, is_confirmed = excluded.is_confirmed, outlier = excluded.outlier
    where excluded.at >= last_positions.at
  `.execute(database);
}

export async function readPingPage(
  database: Database,
  deliveryId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Ping>> {
  // A phone's clock can be set to any year from 1900, which `timestampSchema` would refuse.
  const valueSchema = z.iso.datetime().regex(/^(19|20)/);
  const pings = await database
    .selectFrom('pings')
    .selectAll()
    .where('deliveryId', '=', deliveryId)
    .where(isAfterCursor(cursor, { column: 'at', idColumn: 'driverUid', direction: 'asc', valueSchema }))
    .orderBy('at')
    .orderBy('driverUid')
    .limit(limit + 1)
    .execute();
  return createPage(pings, limit, (ping) => ({ value: ping.at, id: ping.driverUid }));
}

/**
 * Returns up to `intervalCount + 1` plausible pings, evenly spaced in time, with the first and the last.
 * Each is one index lookup, so the cost does not grow with the number of pings.
 */
export async function samplePings(
  database: Database,
  deliveryId: string,
  intervalCount: number,
): Promise<Pick<Position, 'lat' | 'lng' | 'at'>[]> {
  const plausiblePings = sql`pings where delivery_id = ${deliveryId} and is_plausible`;
  const { rows } = await sql<Pick<Position, 'lat' | 'lng' | 'at'>>`
    with span as materialized (select min(at) as first_at, max(at) as last_at from ${plausiblePings})
    select distinct sample.corrected_at as at, sample.lat, sample.lng
    from span, generate_series(0, ${intervalCount}::int) as step, lateral (
      select corrected_at, lat, lng from ${plausiblePings}
        and at >= first_at + (last_at - first_at) * (step::float8 / ${intervalCount}::int)
      order by pings.at limit 1
    ) as sample
    order by at
  `.execute(database);
  return rows;
}
