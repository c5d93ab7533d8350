CREATE TABLE pings (
  delivery_id uuid NOT NULL REFERENCES deliveries ON DELETE CASCADE,
  -- As the phone sent it.
  at timestamptz NOT NULL,
  driver_uid uuid NOT NULL,
  -- `at`, corrected for the phone's clock.
  corrected_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  speed_kph double precision,
  heading double precision,
  accuracy_meters double precision,
  is_plausible boolean NOT NULL,
  PRIMARY KEY (delivery_id, at, driver_uid)
);

-- The newest plausible ping. It is a narrow table of its own because every ping batch updates it.
CREATE TABLE last_positions (
  delivery_id uuid PRIMARY KEY REFERENCES deliveries ON DELETE CASCADE,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  speed_kph double precision,
  heading double precision,
  at timestamptz NOT NULL,
  -- The state of the plausibility filter; see domain/src/tracking/plausibility.ts.
  is_confirmed boolean NOT NULL DEFAULT true,
  outlier jsonb
) WITH (fillfactor = 50);

-- Ended trips whose pings the retention sweep has yet to delete.
CREATE TABLE ended_trips (
  delivery_id uuid PRIMARY KEY REFERENCES deliveries ON DELETE CASCADE,
  ended_at timestamptz NOT NULL
);
CREATE INDEX ON ended_trips (ended_at);

-- A former driver reported progress, and both offices were notified.
CREATE TABLE late_driver_reports (
  booking_id uuid REFERENCES bookings ON DELETE CASCADE,
  driver_id uuid REFERENCES drivers ON DELETE CASCADE,
  PRIMARY KEY (booking_id, driver_id)
);

CREATE TABLE photos (
  delivery_id uuid NOT NULL REFERENCES deliveries ON DELETE CASCADE,
  id uuid NOT NULL,
  booking_id uuid NOT NULL REFERENCES bookings ON DELETE CASCADE,
  jpeg bytea NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (delivery_id, id)
);
CREATE INDEX ON photos (booking_id);
-- JPEG data does not compress further.
ALTER TABLE photos ALTER COLUMN jpeg SET STORAGE EXTERNAL;
