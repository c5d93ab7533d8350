CREATE TYPE payment_status AS ENUM ('pending', 'succeeded', 'failed');

CREATE TABLE payments (
  id uuid PRIMARY KEY,
  invoice_id uuid NOT NULL REFERENCES invoices,
  amount numeric NOT NULL,
  currency text NOT NULL,
  processor_id text,
  status payment_status NOT NULL,
  at timestamptz NOT NULL
);
CREATE UNIQUE INDEX payments_one_active_per_invoice ON payments (invoice_id)
  WHERE status IN ('pending', 'succeeded');
CREATE INDEX ON payments (invoice_id, at);
