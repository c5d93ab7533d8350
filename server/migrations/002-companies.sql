CREATE TYPE company_type AS ENUM ('shipper', 'carrier');
CREATE TYPE member_role AS ENUM ('admin', 'dispatcher', 'carrierManager', 'driver');

CREATE TABLE companies (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  type company_type NOT NULL,
  tax_id text NOT NULL,
  currency text NOT NULL,
  time_zone text NOT NULL,
  address jsonb NOT NULL,
  iban text,
  last_delivery_number integer NOT NULL DEFAULT 1000,
  created_at timestamptz NOT NULL
);

-- A removed member keeps an inactive row, because timelines and pings refer to it.
CREATE TABLE members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid REFERENCES users ON DELETE SET NULL,
  company_id uuid NOT NULL REFERENCES companies,
  role member_role NOT NULL,
  display_name text NOT NULL,
  active boolean NOT NULL DEFAULT true
);
CREATE UNIQUE INDEX members_one_active_per_user ON members (user_id) WHERE active;
CREATE INDEX ON members (company_id, display_name, id) WHERE active;
CREATE INDEX ON members (user_id);
