-- The carrier cancelled the booking after accepting it.
ALTER TABLE bookings ADD COLUMN is_handed_back boolean NOT NULL DEFAULT false;

ALTER TABLE timeline_events ADD COLUMN problem jsonb;

-- The alerts that apply now; see domain/src/alerts/alert-rules.ts.
ALTER TABLE deliveries ADD COLUMN alerts text[] NOT NULL DEFAULT '{}';
ALTER TABLE deliveries ADD COLUMN needs_attention boolean NOT NULL
  GENERATED ALWAYS AS (cardinality(alerts) > 0 OR status = 'booked') STORED;
CREATE INDEX ON deliveries (shipper_id, status, pickup_start, id) WHERE needs_attention;
CREATE INDEX ON deliveries (carrier_id, status, pickup_start, id) WHERE needs_attention;
-- The jobs that the alert sweep reads.
CREATE INDEX deliveries_monitored ON deliveries (id)
  WHERE status IN ('booked', 'assigned', 'atPickup', 'inTransit');

-- Both offices were notified of this alert.
CREATE TABLE notified_alerts (
  booking_id uuid REFERENCES bookings ON DELETE CASCADE,
  type text,
  PRIMARY KEY (booking_id, type)
);
