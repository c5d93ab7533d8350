-- The newest plausible ping. It is a narrow table of its own because every ping batch updates it.
CREATE TABLE last_positions (
  delivery_id uuid PRIMARY KEY REFERENCES deliveries ON DELETE CASCADE,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  speed_kph double precision,
  heading double precision,
  at timestamptz NOT NULL
) WITH (fillfactor = 50);
