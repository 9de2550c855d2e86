CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  employee_id uuid NOT NULL REFERENCES employees,
  entity text NOT NULL,
  record_id uuid NOT NULL,
  event text NOT NULL,
  created_at timestamptz NOT NULL,
  read boolean NOT NULL DEFAULT false
);

CREATE INDEX ON notifications (employee_id, position);
CREATE INDEX ON notifications (employee_id) WHERE NOT read;

-- Tied to a session, so that pushes stop at sign-out and at deactivation.
CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  employee_id uuid NOT NULL REFERENCES employees,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  platform text NOT NULL,
  updated_at timestamptz NOT NULL
);

CREATE INDEX ON device_tokens (employee_id);
CREATE INDEX ON device_tokens (session_id);
