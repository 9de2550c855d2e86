CREATE TABLE sign_in_codes (
  employee_id uuid PRIMARY KEY REFERENCES employees,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- A refresh token is a signed (id, generation) pair, so no secret is stored.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  employee_id uuid NOT NULL REFERENCES employees,
  generation integer NOT NULL DEFAULT 1,
  refreshed_at timestamptz NOT NULL
);

CREATE INDEX ON sessions (employee_id);

CREATE TABLE admin_keys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL CHECK (name <> ''),
  key_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  revoked_at timestamptz
);

-- rate-limiter-flexible defines these columns.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
