-- Null: waiting is not charged.
ALTER TABLE slots ADD COLUMN waiting_rate_per_hour numeric CHECK (waiting_rate_per_hour > 0);
ALTER TABLE bookings ADD COLUMN waiting_rate_per_hour numeric;

CREATE TYPE stop_kind AS ENUM ('pickup', 'dropoff');
CREATE TYPE presence AS ENUM ('confirmed', 'townOnly', 'elsewhere', 'incomplete', 'noLocation');

-- What the pings showed about a stop. The retention sweep writes it before it deletes them.
CREATE TABLE archived_presences (
  delivery_id uuid REFERENCES deliveries ON DELETE CASCADE,
  stop_kind stop_kind,
  presence presence NOT NULL,
  PRIMARY KEY (delivery_id, stop_kind)
);

CREATE TABLE tracking_links (
  delivery_id uuid PRIMARY KEY REFERENCES deliveries ON DELETE CASCADE,
  -- Not hashed: the shipper shares the same link again, and it reveals less than the delivery's row does.
  token text NOT NULL UNIQUE
);
