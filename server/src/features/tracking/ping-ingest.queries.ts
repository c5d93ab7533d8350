// These statements run for every ping. They are named, so that PostgreSQL plans them once per connection, and
// bypass Kysely, whose query building and key mapping cost an eighth of a request's CPU time.
import type { TripPing } from '@fleetbook/domain/tracking/ping-filter';
import type { Marker } from '@fleetbook/domain/tracking/plausibility';
import { CompiledQuery } from 'kysely';
import type pg from 'pg';

import type { Database } from '../../database/database';
import type { DeliveryRow } from '../deliveries/deliveries.queries';
import type { EventRow } from './trips.queries';

/** What the server must know about a delivery to evaluate its pings. */
export interface TrackedDelivery extends Pick<
  DeliveryRow,
  'id' | 'status' | 'shipperId' | 'carrierId' | 'bookingId' | 'driverId'
> {
  timeline: Pick<EventRow, 'type' | 'at' | 'bookingId' | 'driverId'>[];
  marker: Marker | null;
}

export interface PingRow {
  ping: TripPing;
  deliveryId: string;
  driverUid: string;
  isPlausible: boolean;
}

const TRACKED_DELIVERIES_QUERY = `
  select id, status, shipper_id as "shipperId", carrier_id as "carrierId", booking_id as "bookingId",
    driver_id as "driverId",
    (
      select row_to_json(marker) from (
        select lat, lng, speed_kph as "speedKph", heading, at, is_confirmed as "isConfirmed", outlier
        from last_positions where delivery_id = deliveries.id
      ) as marker
    ) as marker,
    (
      select coalesce(json_agg(event), '[]') from (
        select type, at, booking_id as "bookingId", driver_id as "driverId" from timeline_events
        where delivery_id = deliveries.id and driver_id is not null
        order by sequence_number
      ) as event
    ) as timeline
  from deliveries where id = any($1::uuid[])`;

/** One atomic statement. Rows are written in key order, so that concurrent statements cannot deadlock. */
const SAVE_PINGS_STATEMENT = `
  with inserted_pings as (
    insert into pings (
      delivery_id, at, driver_uid, corrected_at, lat, lng, speed_kph, heading, accuracy_meters, is_plausible,
      received_at
    )
    select unnest($1::uuid[]), unnest($2::timestamptz[]), unnest($3::uuid[]), unnest($4::timestamptz[]),
      unnest($5::float8[]), unnest($6::float8[]), unnest($7::float8[]), unnest($8::float8[]), unnest($9::float8[]),
      unnest($10::boolean[]), $11::timestamptz
    order by 1, 2
    on conflict do nothing
  )
  insert into last_positions (delivery_id, lat, lng, speed_kph, heading, at, is_confirmed, outlier)
  select * from json_to_recordset($12) as marker (
    "deliveryId" uuid, lat float8, lng float8, "speedKph" float8, heading float8, at timestamptz,
    "isConfirmed" boolean, outlier jsonb
  )
  order by "deliveryId"
  on conflict (delivery_id) do update
  set lat = excluded.lat, lng = excluded.lng, speed_kph = excluded.speed_kph, heading = excluded.heading,
    at = excluded.at, is_confirmed = excluded.is_confirmed, outlier = excluded.outlier
  where excluded.at >= last_positions.at`;

export async function readTrackedDeliveries(
  pool: pg.Pool,
  deliveryIds: string[],
): Promise<TrackedDelivery[]> {
  const { rows } = await pool.query<TrackedDelivery>({
    name: 'read_tracked_deliveries',
    text: TRACKED_DELIVERIES_QUERY,
    values: [formatArray(deliveryIds)],
  });
  return rows;
}

/** Unlike `readTrackedDeliveries`, it can run in a transaction. */
export async function findTrackedDelivery(
  database: Database,
  deliveryId: string,
): Promise<TrackedDelivery | undefined> {
  const query = CompiledQuery.raw(TRACKED_DELIVERIES_QUERY, [[deliveryId]]);
  const { rows } = await database.executeQuery<TrackedDelivery>(query);
  return rows[0];
}

export async function savePings(
  pool: pg.Pool,
  rows: PingRow[],
  markers: (Marker & { deliveryId: string })[],
  receivedAt: Date,
): Promise<void> {
  const columns = [
    rows.map((row) => row.deliveryId),
    rows.map((row) => row.ping.at),
    rows.map((row) => row.driverUid),
    rows.map((row) => row.ping.correctedAt),
    rows.map((row) => row.ping.lat),
    rows.map((row) => row.ping.lng),
    rows.map((row) => row.ping.speedKph),
    rows.map((row) => row.ping.heading),
    rows.map((row) => row.ping.accuracyMeters),
    rows.map((row) => row.isPlausible),
  ];
  await pool.query({
    name: 'save_pings',
    text: SAVE_PINGS_STATEMENT,
    values: [...columns.map(formatArray), receivedAt.toISOString(), JSON.stringify(markers)],
  });
}

/** A JSON array of ids, timestamps, numbers or booleans is an array literal once it is in braces. pg's own is slower. */
function formatArray(values: (string | number | boolean | null)[]): string {
  return `{${JSON.stringify(values).slice(1, -1)}}`;
}
