-- Counters, updated in the transaction that ends a job, so that a search reads one row per carrier.
CREATE TABLE carrier_records (
  carrier_id uuid PRIMARY KEY REFERENCES companies,
  delivered_count integer NOT NULL DEFAULT 0,
  on_time_count integer NOT NULL DEFAULT 0 CHECK (on_time_count <= delivered_count),
  handed_back_count integer NOT NULL DEFAULT 0
);

CREATE TYPE carrier_preference AS ENUM ('preferred', 'blocked');

CREATE TABLE carrier_preferences (
  shipper_id uuid REFERENCES companies,
  carrier_id uuid REFERENCES companies,
  preference carrier_preference NOT NULL,
  PRIMARY KEY (shipper_id, carrier_id)
);
