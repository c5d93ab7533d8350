-- A carrier answers a request with at most one other price. If the shipper accepts, it replaces `price`.
ALTER TABLE bookings
  ADD COLUMN counter_price numeric CHECK (counter_price > 0),
  ADD COLUMN counter_note text,
  ADD COLUMN counter_driver_id uuid REFERENCES drivers,
  ADD CHECK ((counter_price IS NULL) = (counter_driver_id IS NULL));
