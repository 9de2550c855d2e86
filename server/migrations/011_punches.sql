CREATE TABLE punches (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('in', 'out')),
  taken_at timestamptz NOT NULL,
  lat double precision CHECK (abs(lat) <= 90),
  lng double precision CHECK (abs(lng) <= 180),
  accuracy_m double precision CHECK (accuracy_m >= 0),
  selfie_path text UNIQUE REFERENCES media,
  inside_site boolean,
  source text NOT NULL CHECK (source IN ('app', 'regularized')),
  flags text[] NOT NULL DEFAULT '{}'
    CHECK (flags <@ '{outside_site,mock_location,offline,clock_skew,old_mode}'),
  regularized_date date,
  reason text,
  -- The phone's own times, before the correction for clock skew.
  device_taken_at timestamptz,
  device_sent_at timestamptz,
  synced_at timestamptz NOT NULL,
  -- The answer that the phone last got. Whether a punch counts is never stored,
  -- because a late arrival can change it.
  rejection_code text CHECK (rejection_code = 'punch_order'),
  FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id)
);

CREATE INDEX ON punches (employee_id, taken_at);
CREATE INDEX ON punches (company_id, taken_at, id);
CREATE INDEX ON punches (company_id) WHERE rejection_code IS NOT NULL;

-- Records that failed a check. They are kept for the admin and never count.
CREATE TABLE refused_punches (
  LIKE punches,
  PRIMARY KEY (company_id, employee_id, id),
  FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
  FOREIGN KEY (selfie_path) REFERENCES media
);

ALTER TABLE refused_punches
  ALTER type DROP NOT NULL,
  ALTER taken_at DROP NOT NULL,
  ALTER rejection_code SET NOT NULL;

CREATE INDEX ON refused_punches (selfie_path);

CREATE TABLE regularizations (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  date date NOT NULL,
  punch_type text NOT NULL CHECK (punch_type IN ('in', 'out')),
  proposed_time timestamptz NOT NULL,
  reason text NOT NULL CHECK (reason <> ''),
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'approved', 'rejected')),
  reviewer_note text,
  punch_id uuid UNIQUE REFERENCES punches,
  created_at timestamptz NOT NULL,
  decided_at timestamptz,
  FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
  CHECK ((status = 'approved') = (punch_id IS NOT NULL)),
  CHECK ((status = 'pending') = (decided_at IS NULL))
);

CREATE INDEX ON regularizations (company_id, created_at, id);
CREATE INDEX ON regularizations (employee_id, created_at, id);
CREATE INDEX ON regularizations (employee_id, proposed_time) WHERE status = 'pending';
