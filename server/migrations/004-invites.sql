CREATE TABLE invites (
  id uuid PRIMARY KEY,
  code text NOT NULL UNIQUE,
  company_id uuid NOT NULL REFERENCES companies,
  role member_role NOT NULL,
  driver_id uuid REFERENCES drivers,
  created_by uuid NOT NULL REFERENCES members,
  expires_at timestamptz NOT NULL,
  used_by uuid REFERENCES members,
  CHECK ((role = 'driver') = (driver_id IS NOT NULL))
);
CREATE INDEX ON invites (company_id, expires_at, id) WHERE used_by IS NULL;
CREATE INDEX ON invites (driver_id) WHERE used_by IS NULL;
CREATE INDEX ON invites (expires_at);
