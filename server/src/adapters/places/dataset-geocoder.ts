import { calculateGreatCircleKm, type Coordinates } from '@fleetbook/domain/places/distance';
import type { Place } from '@fleetbook/domain/places/places.schemas';
import { find as findTimeZones } from 'geo-tz/all';
import { sql } from 'kysely';

import type { Database } from '../../database/database';
import type { Geocoder } from '../../ports/geocoder';
import { findTowns } from './find-towns';
import { listInterpretations } from './query-interpretations';

const MAX_RESULT_COUNT = 8;
const MIN_NAME_LENGTH = 2;
const EXACT_MATCH_BOOST = 20;
const NEIGHBOUR_COUNT = 10;

export function createDatasetGeocoder(database: Database): Geocoder {
  return {
    searchPlaces: (query) => searchPlaces(database, query),
    findTowns: (query) => findTowns(database, query),
    findNearestTown: (coordinates) => findNearestTown(database, coordinates),
  };
}

async function searchPlaces(database: Database, query: string): Promise<Place[]> {
  const { rows } = await sql<Place>`
    with interpretations as materialized (
      select
        normalize_place_name(name) collate "C" as prefix, "isPrefix" as is_prefix, street, boost,
        array(select normalize_place_name(qualifier) from unnest(qualifiers) as qualifier) as qualifiers
      from json_to_recordset(${JSON.stringify(listInterpretations(query))})
        as (name text, "isPrefix" boolean, qualifiers text[], street text, boost double precision)
    ),
    matches as materialized (
      select distinct on (places.id) places.*, street, score
      from interpretations
      cross join lateral (
        select place_id, boost * weight * case when name = prefix then ${EXACT_MATCH_BOOST}::int else 1 end as score
        from place_names
        where name between prefix and prefix || case when is_prefix then chr(1114111) else '' end
        order by score desc
        limit case when cardinality(interpretations.qualifiers) = 0 then 100 end
      ) as names
      join places on places.id = place_id and places.qualifiers @> interpretations.qualifiers
      where length(prefix) >= ${MIN_NAME_LENGTH}
      order by places.id, score desc
    )
    select name, region, country, lat, lng, time_zone, street
    from matches
    -- When the whole query names a town, drop the interpretations that make a street of some of its words.
    where street is null or not exists (select from matches where street is null)
    order by score desc, id
    limit ${MAX_RESULT_COUNT}
  `.execute(database);
  return rows;
}

async function findNearestTown(database: Database, coordinates: Coordinates): Promise<Place> {
  const { lat, lng } = coordinates;
  // The index orders by degrees, so the nearest in kilometres is chosen from several neighbours.
  const neighbours = await database
    .selectFrom('places')
    .select(['name', 'region', 'country', 'lat', 'lng', 'timeZone'])
    .where((builder) => builder.or([builder('isDistrict', '=', false), builder.and({ lat, lng })]))
    .orderBy(sql`point(lng, lat) <-> point(${lng}, ${lat})`)
    .limit(NEIGHBOUR_COUNT)
    .execute();

  const getDistanceKm = (place: Coordinates): number => calculateGreatCircleKm(place, coordinates);
  const [town] = neighbours.sort((left, right) => getDistanceKm(left) - getDistanceKm(right));
  if (!town) throw new Error('The places table is empty: importPlaces has not run');

  const [timeZone = town.timeZone] = getDistanceKm(town) === 0 ? [] : findTimeZones(lat, lng);
  return { ...town, timeZone, street: null };
}
