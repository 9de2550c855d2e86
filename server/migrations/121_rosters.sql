ALTER TABLE employees
  ADD rostered_only boolean NOT NULL DEFAULT false,
  -- The former values of site_id, other_site_ids and rostered_only, oldest first.
  ADD earlier_assignments jsonb NOT NULL DEFAULT '[]';

-- The former values of lat, lng and radius_m, oldest first.
ALTER TABLE sites ADD earlier_areas jsonb NOT NULL DEFAULT '[]';

-- The domain's schema lists the values, which now include sat2 and the like.
ALTER TABLE company_policies DROP CONSTRAINT company_policies_week_offs_check;

-- Null for a shift at the employee's home site.
ALTER TABLE shifts
  ADD site_id uuid,
  ADD FOREIGN KEY (company_id, site_id) REFERENCES sites (company_id, id);

ALTER TABLE holidays
  -- Empty for a holiday of the whole company.
  ADD site_ids uuid[] NOT NULL DEFAULT '{}',
  DROP CONSTRAINT holidays_company_id_date_key;

CREATE INDEX ON holidays (company_id, date, id);

-- A pattern is never edited, since that would rewrite past days.
CREATE TABLE shift_patterns (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL CHECK (name <> ''),
  days jsonb NOT NULL CHECK (jsonb_array_length(days) BETWEEN 1 AND 84),
  -- The sites that days names.
  site_ids uuid[] NOT NULL,
  works_on_holidays boolean NOT NULL,
  UNIQUE (company_id, id)
);

CREATE UNIQUE INDEX shift_patterns_name_key ON shift_patterns (company_id, lower(name));

CREATE TABLE employee_patterns (
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  starts_on date NOT NULL,
  -- The day before the employee's next row starts.
  ends_on date NOT NULL DEFAULT 'infinity',
  -- Null ends the previous pattern.
  pattern_id uuid,
  PRIMARY KEY (employee_id, starts_on),
  FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
  CONSTRAINT employee_patterns_pattern_fkey
    FOREIGN KEY (company_id, pattern_id) REFERENCES shift_patterns (company_id, id)
);

CREATE INDEX ON employee_patterns (company_id, pattern_id);

-- One row for each employee whose plans a save or import changed.
CREATE TABLE plan_changes (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  employee_id uuid NOT NULL REFERENCES employees,
  -- What each changed date was before, in date order.
  previous_plans jsonb NOT NULL,
  changed_at timestamptz NOT NULL,
  seen boolean NOT NULL DEFAULT false
);

CREATE INDEX ON plan_changes (employee_id, changed_at);
CREATE INDEX ON plan_changes (employee_id, position) WHERE NOT seen;
