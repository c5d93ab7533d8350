CREATE TYPE delivery_status AS ENUM (
  'draft', 'requested', 'booked', 'assigned', 'atPickup', 'inTransit', 'atDropoff', 'delivered', 'cancelled'
);
CREATE TYPE booking_state AS ENUM ('pending', 'accepted', 'declined', 'cancelled', 'expired');
CREATE TYPE location_sharing AS ENUM ('unknown', 'on', 'off');

CREATE TABLE deliveries (
  id uuid PRIMARY KEY,
  shipper_id uuid NOT NULL REFERENCES companies,
  created_by uuid NOT NULL REFERENCES members,
  reference text NOT NULL,
  order_number text,
  pickup jsonb NOT NULL,
  dropoff jsonb NOT NULL,
  -- A copy of pickup.windowStart, the sort key of every list.
  pickup_start timestamptz NOT NULL,
  cargo text NOT NULL,
  weight_kg double precision NOT NULL CHECK (weight_kg > 0),
  pallets integer NOT NULL CHECK (pallets >= 0),
  truck_type truck_type NOT NULL,
  distance_km double precision NOT NULL,
  status delivery_status NOT NULL DEFAULT 'draft',
  -- The current booking, with copies of its carrier and driver that decide who can see the delivery.
  booking_id uuid,
  carrier_id uuid REFERENCES companies,
  driver_id uuid REFERENCES drivers,
  location_sharing location_sharing NOT NULL DEFAULT 'unknown',
  proof jsonb,
  updated_at timestamptz NOT NULL,
  search_text text NOT NULL GENERATED ALWAYS AS (
    normalize_text(
      reference || ' ' || replace(reference, '-', '') || ' ' || coalesce(order_number, '')
        || ' ' || (pickup ->> 'city') || ' ' || (dropoff ->> 'city')
    )
  ) STORED,
  UNIQUE (shipper_id, reference)
);
CREATE INDEX ON deliveries (shipper_id, status, pickup_start, id);
CREATE INDEX ON deliveries (carrier_id, status, pickup_start, id);
CREATE INDEX ON deliveries (driver_id, status, pickup_start, id);
-- A search reads these for a common word, and the text index for a rare one.
CREATE INDEX ON deliveries (shipper_id, pickup_start, id);
CREATE INDEX ON deliveries (carrier_id, pickup_start, id);
CREATE INDEX ON deliveries USING gin (shipper_id, carrier_id, search_text gin_trgm_ops);
-- A delivery is also found by the other company's name.
CREATE INDEX ON companies USING gin (normalize_text(name) gin_trgm_ops);
CREATE INDEX ON deliveries (booking_id);
CREATE UNIQUE INDEX deliveries_one_trip_per_driver ON deliveries (driver_id)
  WHERE status IN ('atPickup', 'inTransit', 'atDropoff');

CREATE TABLE bookings (
  id uuid PRIMARY KEY,
  delivery_id uuid NOT NULL REFERENCES deliveries ON DELETE CASCADE,
  shipper_id uuid NOT NULL REFERENCES companies,
  carrier_id uuid NOT NULL REFERENCES companies,
  slot_id uuid REFERENCES slots ON DELETE SET NULL,
  truck_id uuid NOT NULL REFERENCES trucks,
  driver_id uuid REFERENCES drivers,
  price numeric NOT NULL,
  currency text NOT NULL,
  rate_per_km numeric NOT NULL,
  is_minimum_charge boolean NOT NULL,
  distance_to_pickup_km double precision NOT NULL,
  state booking_state NOT NULL DEFAULT 'pending',
  reason text,
  hold_start timestamptz NOT NULL,
  hold_end timestamptz NOT NULL,
  is_delivered boolean NOT NULL DEFAULT false,
  is_overdue_notified boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  respond_by timestamptz NOT NULL,
  CONSTRAINT bookings_no_truck_overlap
    EXCLUDE USING gist (truck_id WITH =, tstzrange(hold_start, hold_end) WITH &&)
    WHERE (state = 'accepted' AND NOT is_delivered)
);
CREATE UNIQUE INDEX bookings_one_active_per_delivery ON bookings (delivery_id)
  WHERE state IN ('pending', 'accepted');
CREATE INDEX ON bookings (delivery_id);
CREATE INDEX ON bookings (slot_id);
CREATE INDEX ON bookings (shipper_id, created_at, id);
CREATE INDEX ON bookings (carrier_id, created_at, id);
CREATE INDEX ON bookings (shipper_id, state, created_at, id);
CREATE INDEX ON bookings (carrier_id, state, created_at, id);
CREATE INDEX ON bookings (truck_id) WHERE state = 'pending';
CREATE INDEX ON bookings (respond_by) WHERE state = 'pending';
CREATE INDEX ON bookings (driver_id) WHERE state = 'accepted' AND NOT is_delivered;
ALTER TABLE deliveries ADD FOREIGN KEY (booking_id) REFERENCES bookings;

CREATE TABLE timeline_events (
  id uuid PRIMARY KEY,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  delivery_id uuid NOT NULL REFERENCES deliveries ON DELETE CASCADE,
  booking_id uuid REFERENCES bookings ON DELETE CASCADE,
  -- The driver who was assigned once the event had happened.
  driver_id uuid REFERENCES drivers,
  type text NOT NULL,
  at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  actor_id uuid REFERENCES members,
  -- An office member recorded a driver's status.
  is_recorded_by_office boolean NOT NULL,
  note text
);
CREATE INDEX ON timeline_events (delivery_id, sequence_number);
CREATE INDEX ON timeline_events (booking_id);
