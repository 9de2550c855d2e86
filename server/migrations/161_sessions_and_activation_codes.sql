-- created_at is null for a session from before it was recorded.
ALTER TABLE sessions
  ADD position bigint GENERATED ALWAYS AS IDENTITY,
  ADD created_at timestamptz,
  ADD device_name text,
  ADD attempt_hash text UNIQUE;

CREATE TABLE activation_codes (
  employee_id uuid PRIMARY KEY REFERENCES employees,
  code_hash text NOT NULL UNIQUE,
  remaining_uses integer NOT NULL CHECK (remaining_uses >= 0),
  expires_at timestamptz NOT NULL
);
