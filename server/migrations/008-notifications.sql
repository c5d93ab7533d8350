-- A token belongs to the last session that registered it, and is deleted with that session.
CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE
);

-- A member without a row has the default preferences.
CREATE TABLE notification_preferences (
  member_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
  preferences jsonb NOT NULL
);
