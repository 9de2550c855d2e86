-- Only closed periods are stored, each with the rules that it was closed under.
CREATE TABLE pay_periods (
  company_id uuid NOT NULL REFERENCES companies,
  month text NOT NULL CHECK (month ~ '^\d{4}-\d{2}$'),
  from_date date NOT NULL,
  to_date date NOT NULL CHECK (to_date >= from_date),
  rules jsonb NOT NULL,
  -- The leave columns of its muster roll.
  leave_type_names text[] NOT NULL,
  closed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, month)
);

CREATE TABLE timesheets (
  company_id uuid NOT NULL,
  month text NOT NULL,
  employee_id uuid NOT NULL,
  -- The order of the exports' rows.
  position bigint GENERATED ALWAYS AS IDENTITY,
  -- Their code, name, site and employment at the closing.
  employee json NOT NULL,
  totals json NOT NULL,
  days json NOT NULL,
  adjustments json NOT NULL,
  exceptions json NOT NULL,
  roll json NOT NULL,
  PRIMARY KEY (employee_id, month),
  FOREIGN KEY (company_id, month) REFERENCES pay_periods ON DELETE CASCADE,
  FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id)
);

CREATE INDEX ON timesheets (company_id, month, position);

CREATE TABLE timesheet_confirmations (
  employee_id uuid NOT NULL REFERENCES employees,
  month text NOT NULL,
  figures_digest text NOT NULL,
  confirmed_at timestamptz NOT NULL,
  PRIMARY KEY (employee_id, month)
);

CREATE INDEX ON leave_cancellations (employee_id) WHERE status = 'pending';
