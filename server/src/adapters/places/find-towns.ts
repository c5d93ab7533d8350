import type { Place } from '@fleetbook/domain/places/places.schemas';
import { sql } from 'kysely';

import type { Database } from '../../database/database';
import type { TownQuery } from '../../ports/geocoder';

const MAX_TOWN_COUNT = 20;

/** Without it, "Berlin, DE" would be ambiguous because of a hamlet. It never applies across countries. */
const MAX_WEIGHT_RATIO = 100;

export async function findTowns(database: Database, { name, areas, country }: TownQuery): Promise<Place[]> {
  // As a qualifier, a country code would also match a region's: DE is Delaware too. The United Kingdom's code is GB.
  const countryCode =
    country !== undefined && /^(?!uk)[a-z]{2}$/i.test(country) ? country.toUpperCase() : null;
  const qualifiers = country === undefined ? areas : [...areas, country];

  const { rows } = await sql<Place>`
    select name, region, country, lat, lng, time_zone, null as street
    from (
      select places.*, weight, max(weight) over (partition by country) as max_weight
      from place_names
      join places on places.id = place_id
      where place_names.name = normalize_place_name(${name}) collate "C"
        and country = coalesce(${countryCode}, country)
        and qualifiers @> array(select normalize_place_name(area) from unnest(${qualifiers}::text[]) as area)
    ) as matches
    where weight >= max_weight / ${MAX_WEIGHT_RATIO}
    order by weight desc, id
    limit ${MAX_TOWN_COUNT}
  `.execute(database);
  return rows;
}
