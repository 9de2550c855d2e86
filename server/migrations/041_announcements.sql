CREATE TABLE announcements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  company_id uuid NOT NULL REFERENCES companies,
  title text NOT NULL CHECK (title <> ''),
  body text NOT NULL CHECK (body <> ''),
  published_at timestamptz NOT NULL,
  -- The date in the company's time zone, for comparison with employees.joined_on.
  published_on date NOT NULL,
  -- Hidden from employees until a server process publishes it at published_at.
  is_scheduled boolean NOT NULL DEFAULT false
);

CREATE INDEX ON announcements (company_id, published_at, position);
CREATE INDEX ON announcements (published_at) WHERE is_scheduled;

CREATE TABLE announcement_reads (
  employee_id uuid NOT NULL REFERENCES employees,
  announcement_id uuid NOT NULL REFERENCES announcements,
  read_at timestamptz NOT NULL,
  PRIMARY KEY (employee_id, announcement_id)
);
