CREATE TABLE leave_types (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL CHECK (name <> ''),
  allow_hourly boolean NOT NULL
);

CREATE TABLE leave_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  employee_id uuid NOT NULL REFERENCES employees,
  leave_type_id uuid NOT NULL REFERENCES leave_types,
  unit text NOT NULL CHECK (unit IN ('full', 'half', 'hourly')),
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  half text CHECK (half IN ('first', 'second')),
  start_time time,
  hours integer NOT NULL CHECK (hours >= 0),
  reason text NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'withdrawn')),
  decided_at timestamptz
);

CREATE INDEX ON leave_requests (employee_id, end_date);
