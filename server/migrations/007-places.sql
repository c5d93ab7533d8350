CREATE FUNCTION normalize_place_name(value text) RETURNS text
  LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
  RETURN trim(regexp_replace(normalize_text(value), '[\s.''()/-]+', ' ', 'g'));

-- Filled from the bundled GeoNames dataset on the server's first start.
CREATE TABLE places (
  id integer PRIMARY KEY,
  name text NOT NULL,
  region text,
  country text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  time_zone text NOT NULL,
  is_district boolean NOT NULL,
  -- Normalized region and country codes and names, which can follow the town's name in a query.
  qualifiers text[] NOT NULL
);
CREATE INDEX ON places USING spgist (point(lng, lat));

CREATE TABLE place_names (
  name text COLLATE "C" NOT NULL,
  place_id integer NOT NULL,
  -- The population, reduced for an alternate name.
  weight integer NOT NULL
);
CREATE INDEX ON place_names (name) INCLUDE (place_id, weight);
