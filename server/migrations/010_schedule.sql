CREATE TABLE shifts (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  date date NOT NULL,
  kind text NOT NULL CHECK (kind IN ('work', 'week_off', 'holiday')),
  -- A work shift without times takes those of the company's policy on its date.
  start_time time,
  end_time time,
  works_on_holiday boolean NOT NULL DEFAULT false,
  PRIMARY KEY (employee_id, date),
  FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
  CHECK ((start_time IS NULL) = (end_time IS NULL)),
  CHECK (kind = 'work' OR start_time IS NULL)
);

CREATE INDEX ON shifts (company_id, date, employee_id);

CREATE TABLE holidays (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  date date NOT NULL,
  name text NOT NULL CHECK (name <> ''),
  UNIQUE (company_id, date)
);
