-- Load fit

ALTER TABLE trucks ADD COLUMN pallet_capacity integer CHECK (pallet_capacity > 0);

ALTER TABLE deliveries
  ADD COLUMN min_temperature_c integer,
  ADD COLUMN max_temperature_c integer,
  ADD CHECK ((min_temperature_c IS NULL) = (max_temperature_c IS NULL)),
  ADD CHECK (min_temperature_c <= max_temperature_c),
  ADD CHECK (min_temperature_c IS NULL OR truck_type = 'reefer');

-- Return loads

ALTER TABLE slots ADD COLUMN accepts_return_loads boolean NOT NULL DEFAULT false;
CREATE INDEX ON slots (truck_id, to_date) WHERE published AND accepts_return_loads;

ALTER TABLE deliveries
  ADD COLUMN dropoff_town_lat double precision,
  ADD COLUMN dropoff_town_lng double precision;

ALTER TABLE bookings
  -- The centre of the drop-off's town. Other shippers' searches measure from it, never from the site.
  ADD COLUMN end_lat double precision,
  ADD COLUMN end_lng double precision,
  -- hold_end until the job is delivered, then the time of delivery.
  ADD COLUMN ends_at timestamptz,
  -- Null unless the request matched as a return load.
  ADD COLUMN empty_km_saved integer;
CREATE INDEX bookings_job_ends ON bookings USING gist (ends_at, point(end_lng, end_lat)) WHERE state = 'accepted';
CREATE INDEX ON bookings (truck_id, ends_at) WHERE state = 'accepted';

-- Capacity alerts

-- The member who asked to be told when a truck is available. Null while the alert is off.
ALTER TABLE deliveries ADD COLUMN capacity_alert_by uuid REFERENCES members;
CREATE INDEX ON deliveries (truck_type, pickup_start) WHERE capacity_alert_by IS NOT NULL;
