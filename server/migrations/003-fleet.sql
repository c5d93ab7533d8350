CREATE TYPE truck_type AS ENUM ('van', 'rigid', 'tractor', 'reefer', 'flatbed');

CREATE TABLE trucks (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  plate text NOT NULL,
  type truck_type NOT NULL,
  payload_kg double precision NOT NULL CHECK (payload_kg > 0),
  archived boolean NOT NULL DEFAULT false
);
CREATE UNIQUE INDEX trucks_unique_plate
  ON trucks (company_id, upper(regexp_replace(plate, '[\s\u00a0\u2010-\u2015-]', '', 'g')));
CREATE INDEX ON trucks (company_id, plate, id);

CREATE TABLE drivers (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  member_id uuid UNIQUE REFERENCES members,
  name text NOT NULL,
  licence_no text NOT NULL,
  phone text NOT NULL,
  archived boolean NOT NULL DEFAULT false
);
CREATE INDEX ON drivers (company_id, name, id);

CREATE TABLE slots (
  id uuid PRIMARY KEY,
  carrier_id uuid NOT NULL REFERENCES companies,
  truck_id uuid NOT NULL REFERENCES trucks,
  -- A copy of trucks.type, so that capacity search is one index scan. The foreign key below keeps it current.
  truck_type truck_type NOT NULL,
  from_date date NOT NULL,
  to_date date NOT NULL CHECK (to_date >= from_date),
  base_lat double precision NOT NULL,
  base_lng double precision NOT NULL,
  base_name text NOT NULL,
  rate_per_km numeric NOT NULL CHECK (rate_per_km > 0),
  min_charge numeric NOT NULL CHECK (min_charge >= 0),
  currency text NOT NULL,
  published boolean NOT NULL
);
ALTER TABLE trucks ADD UNIQUE (id, type);
ALTER TABLE slots ADD FOREIGN KEY (truck_id, truck_type) REFERENCES trucks (id, type) ON UPDATE CASCADE;
CREATE INDEX ON slots (carrier_id, to_date, id);
CREATE INDEX ON slots (truck_id, to_date, id);
CREATE INDEX slots_search ON slots
  USING gist (point(base_lng, base_lat), daterange(from_date, to_date, '[]'), truck_type)
  WHERE published;
