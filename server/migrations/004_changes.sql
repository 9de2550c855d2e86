-- A write inserts into pending_changes. The server moves committed rows to
-- changes under a lock, so that positions become visible in ascending order
-- and a cursor never skips one.
CREATE TABLE pending_changes (
  id bigint GENERATED ALWAYS AS IDENTITY,
  company_id uuid NOT NULL,
  employee_id uuid,
  entity text NOT NULL,
  record_id uuid NOT NULL,
  changed_at timestamptz NOT NULL
);

CREATE TABLE changes (
  position bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  company_id uuid NOT NULL,
  employee_id uuid,
  entity text NOT NULL,
  record_id uuid NOT NULL,
  changed_at timestamptz NOT NULL
);

CREATE INDEX ON changes (company_id, position);
CREATE INDEX ON changes (company_id, position) WHERE employee_id IS NULL;
CREATE INDEX ON changes (employee_id, position);

CREATE TABLE audit_entries (
  position bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  actor text NOT NULL,
  admin_key_id uuid REFERENCES admin_keys,
  action text NOT NULL,
  entity text NOT NULL,
  record_id uuid NOT NULL,
  employee_id uuid,
  details jsonb,
  created_at timestamptz NOT NULL
);

CREATE INDEX ON audit_entries (company_id, position);
CREATE INDEX ON audit_entries (employee_id, position);
