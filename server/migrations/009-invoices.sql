CREATE TYPE invoice_state AS ENUM ('draft', 'issued', 'paid', 'overdue', 'void');

CREATE TABLE invoices (
  id uuid PRIMARY KEY,
  number text,
  booking_id uuid NOT NULL REFERENCES bookings,
  carrier_id uuid NOT NULL REFERENCES companies,
  shipper_id uuid NOT NULL REFERENCES companies,
  -- Copies of both companies' details, made at Send.
  frozen_carrier jsonb,
  frozen_shipper jsonb,
  lines jsonb NOT NULL,
  tax_rate numeric NOT NULL,
  is_reverse_charge boolean NOT NULL,
  tax_note text,
  subtotal numeric NOT NULL,
  tax numeric NOT NULL,
  total numeric NOT NULL,
  currency text NOT NULL,
  state invoice_state NOT NULL DEFAULT 'draft',
  issue_date date,
  supply_date date NOT NULL,
  due_date date NOT NULL,
  -- The time of creation, and from Send on, the time of sending.
  listed_at timestamptz NOT NULL,
  paid_at timestamptz,
  payment_ref text,
  UNIQUE (carrier_id, number),
  CHECK (total = subtotal + tax),
  CHECK (tax_rate = 0 OR NOT is_reverse_charge),
  CHECK (num_nulls(number, issue_date, frozen_carrier, frozen_shipper) = CASE state WHEN 'draft' THEN 4 ELSE 0 END)
);
CREATE UNIQUE INDEX invoices_one_non_void_per_booking ON invoices (booking_id) WHERE state <> 'void';
CREATE INDEX ON invoices (booking_id);
CREATE INDEX ON invoices (carrier_id, listed_at, id);
CREATE INDEX ON invoices (shipper_id, listed_at, id);
CREATE INDEX ON invoices (carrier_id, state, listed_at, id);
CREATE INDEX ON invoices (shipper_id, state, listed_at, id);
CREATE INDEX ON invoices (carrier_id, listed_at, number) WHERE number IS NOT NULL AND NOT is_reverse_charge;
-- The summary reads only these.
CREATE INDEX ON invoices (carrier_id, state, currency) INCLUDE (total) WHERE state IN ('draft', 'issued', 'overdue');
CREATE INDEX ON invoices (shipper_id, state, currency) INCLUDE (total) WHERE state IN ('draft', 'issued', 'overdue');
CREATE INDEX ON invoices (due_date) WHERE state = 'issued';

-- A row, not a sequence: a rolled-back Send must leave no gap.
CREATE TABLE invoice_counters (
  carrier_id uuid REFERENCES companies,
  year integer,
  last_number integer NOT NULL,
  PRIMARY KEY (carrier_id, year)
);

-- True while the booking has a non-void invoice. Finding the jobs to invoice then skips the history.
ALTER TABLE bookings ADD COLUMN has_invoice boolean NOT NULL DEFAULT false;
CREATE INDEX ON bookings (carrier_id, hold_end, id) WHERE is_delivered AND NOT has_invoice;
