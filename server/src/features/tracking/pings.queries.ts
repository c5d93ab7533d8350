import { type Page, type PageQuery } from '@fleetbook/domain/common/common.schemas';
import type { Ping, Position } from '@fleetbook/domain/tracking/tracking.schemas';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../database/database';
import { createPage, isAfterCursor } from '../../database/pagination';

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
