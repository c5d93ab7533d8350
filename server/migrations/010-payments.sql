CREATE TYPE payment_status AS ENUM ('pending', 'succeeded', 'failed');
CREATE TYPE payment_method AS ENUM ('card', 'transfer', 'reversal');

CREATE TABLE payments (
  id uuid PRIMARY KEY,
  -- Orders the entries of an invoice, whatever the clocks of the instances that wrote them.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  invoice_id uuid NOT NULL REFERENCES invoices,
  method payment_method NOT NULL,
  amount numeric NOT NULL,
  currency text NOT NULL,
  status payment_status NOT NULL,
  at timestamptz NOT NULL,
  gateway_account_id text,
  processor_id text UNIQUE,
  card_brand text,
  card_last_four text CHECK (card_last_four ~ '^\d{4}$'),
  confirmation_url text,
  failure_reason text,
  received_date date,
  is_reversed boolean NOT NULL DEFAULT false,
  reversed_payment_id uuid UNIQUE REFERENCES payments,
  CHECK (method = 'card' OR status = 'succeeded'),
  CHECK (method = 'transfer' OR NOT is_reversed),
  CHECK ((method = 'reversal') = (reversed_payment_id IS NOT NULL))
);
CREATE UNIQUE INDEX payments_one_active_per_invoice ON payments (invoice_id)
  WHERE status IN ('pending', 'succeeded') AND method <> 'reversal' AND NOT is_reversed;
CREATE INDEX ON payments (invoice_id, sequence_number);
CREATE INDEX ON payments (at) WHERE status = 'pending';

-- The carrier's connected account at the payment gateway.
CREATE TABLE gateway_accounts (
  company_id uuid PRIMARY KEY REFERENCES companies,
  account_id text NOT NULL UNIQUE
);
