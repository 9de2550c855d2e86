CREATE TABLE leave_types (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  position integer GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL CHECK (name <> ''),
  allow_hourly boolean NOT NULL,
  UNIQUE (company_id, id)
);

CREATE UNIQUE INDEX leave_types_name_key ON leave_types (company_id, lower(name));

-- Approved and pending hours are summed from leave_charges on each read, so a
-- balance cannot disagree with its requests.
CREATE TABLE leave_balances (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  leave_type_id uuid NOT NULL,
  year integer NOT NULL,
  entitled_hours numeric(7, 2) NOT NULL CHECK (entitled_hours >= 0),
  prior_used_hours numeric(7, 2) NOT NULL CHECK (prior_used_hours >= 0),
  UNIQUE (company_id, employee_id, year, leave_type_id),
  CONSTRAINT leave_balances_employee_fkey
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
  CONSTRAINT leave_balances_leave_type_fkey
    FOREIGN KEY (company_id, leave_type_id) REFERENCES leave_types (company_id, id)
);

CREATE TABLE leave_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  leave_type_id uuid NOT NULL,
  unit text NOT NULL CHECK (unit IN ('full', 'half', 'hourly')),
  start_date date NOT NULL,
  end_date date NOT NULL,
  half text CHECK (half IN ('first', 'second')),
  start_time time,
  requested_hours integer CHECK (requested_hours BETWEEN 1 AND 4),
  hours integer NOT NULL CHECK (hours >= 0),
  reason text NOT NULL CHECK (reason <> ''),
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'withdrawn')),
  reviewer_note text,
  created_at timestamptz NOT NULL,
  approved_at timestamptz,
  decided_at timestamptz,
  FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
  FOREIGN KEY (company_id, leave_type_id) REFERENCES leave_types (company_id, id),
  CHECK (end_date - start_date BETWEEN 0 AND 365),
  CHECK (unit = 'full' OR end_date = start_date),
  CHECK ((unit = 'half') = (half IS NOT NULL)),
  CHECK ((unit = 'hourly') = (start_time IS NOT NULL)),
  CHECK ((unit = 'hourly') = (requested_hours IS NOT NULL)),
  CHECK ((status = 'pending') = (decided_at IS NULL))
);

CREATE INDEX ON leave_requests (employee_id, end_date);
CREATE INDEX ON leave_requests (company_id, start_date, created_at, id);
CREATE INDEX ON leave_requests (company_id, status, end_date);

CREATE TABLE leave_charges (
  request_id uuid NOT NULL REFERENCES leave_requests,
  year integer NOT NULL,
  hours integer NOT NULL CHECK (hours >= 0),
  PRIMARY KEY (request_id, year)
);
