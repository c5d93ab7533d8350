import type { Member } from '@fleetbook/domain/companies/companies.schemas';
import type { Stop } from '@fleetbook/domain/deliveries/stops.schemas';
import { sql } from 'kysely';

import type { Database } from '../../database/database';
import { isVisibleTo } from './deliveries.queries';

/** Bounds the search, so that its cost does not grow with the company's history. */
const DELIVERIES_PER_STATUS = 200;
const MAX_RESULT_COUNT = 6;

/** Returns the most used stops that contain every word of `query`, each with its latest contact, notes and pin. */
export async function readEarlierStops(database: Database, member: Member, query: string): Promise<Stop[]> {
  const { rows } = await sql<{ stop: Stop }>`
    with sites as materialized (
      select (array_agg(stop order by updated_at desc))[1] as stop, count(*) as use_count, max(updated_at) as used_at
      from unnest(enum_range(null::delivery_status)) as listed_status
      cross join lateral (
        select pickup, dropoff, updated_at from deliveries
        where ${isVisibleTo(member)} and status = listed_status
        order by pickup_start desc
        limit ${DELIVERIES_PER_STATUS}
      ) as latest
      cross join unnest(array[pickup, dropoff]) as stop
      group by stop ->> 'address', stop ->> 'city', stop ->> 'country'
    )
    select stop from sites
    where not exists (
      select from regexp_split_to_table(normalize_text(${query}), '[\\s,]+') as word
      where strpos(normalize_text(concat_ws(' ', stop ->> 'address', stop ->> 'city', stop ->> 'contactName')), word) = 0
    )
    order by use_count desc, used_at desc, stop ->> 'address'
    limit ${MAX_RESULT_COUNT}
  `.execute(database);
  return rows.map((row) => row.stop);
}
