CREATE TYPE import_row_state AS ENUM ('unchecked', 'ready', 'duplicate', 'problem');

-- An uploaded file while its preview is open. A sweep deletes it after a day.
CREATE TABLE imports (
  id uuid PRIMARY KEY,
  shipper_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  file_name text NOT NULL,
  layout jsonb NOT NULL,
  -- Raised by each answer and each saved batch, so that a batch that was checked meanwhile is discarded.
  revision integer NOT NULL DEFAULT 0,
  -- Null until the import is confirmed.
  created_count integer,
  uploaded_at timestamptz NOT NULL
);
CREATE INDEX ON imports (uploaded_at);

CREATE TABLE import_rows (
  import_id uuid REFERENCES imports ON DELETE CASCADE,
  row_number integer,
  cells jsonb NOT NULL,
  state import_row_state NOT NULL DEFAULT 'unchecked',
  problems jsonb NOT NULL DEFAULT '[]',
  question_ids text[] NOT NULL DEFAULT '{}',
  -- The columns of the draft, and a hash of those that identify it. Null for a row with a problem.
  fields jsonb,
  fingerprint text,
  delivery_id uuid,
  PRIMARY KEY (import_id, row_number)
);
CREATE INDEX ON import_rows (import_id, state, row_number);

CREATE TABLE import_questions (
  import_id uuid REFERENCES imports ON DELETE CASCADE,
  id text,
  position integer GENERATED ALWAYS AS IDENTITY,
  title text NOT NULL,
  options jsonb NOT NULL,
  answer text,
  PRIMARY KEY (import_id, id)
);

-- The content of a CSV file that is not Unicode, kept so that it can be read again in another encoding.
CREATE TABLE import_files (
  import_id uuid PRIMARY KEY REFERENCES imports ON DELETE CASCADE,
  content bytea NOT NULL
);
