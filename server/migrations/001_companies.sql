CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> ''),
  timezone text NOT NULL,
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  fiscal_year_start_month integer NOT NULL DEFAULT 1
    CHECK (fiscal_year_start_month BETWEEN 1 AND 12),
  expense_categories text[] NOT NULL CHECK (cardinality(expense_categories) > 0),
  ticket_categories text[] NOT NULL CHECK (cardinality(ticket_categories) > 0)
);

-- Dated, so that a change of policy never rewrites past days.
CREATE TABLE company_policies (
  company_id uuid NOT NULL REFERENCES companies,
  effective_on date NOT NULL,
  attendance_mode text NOT NULL
    CHECK (attendance_mode IN ('selfie', 'location', 'selfie_location')),
  late_grace_min integer NOT NULL CHECK (late_grace_min >= 0),
  shift_start time NOT NULL,
  shift_end time NOT NULL,
  week_offs text[] NOT NULL CHECK (week_offs <@ '{mon,tue,wed,thu,fri,sat,sun}'),
  PRIMARY KEY (company_id, effective_on)
);

CREATE TABLE sites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL CHECK (name <> ''),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  radius_m integer NOT NULL CHECK (radius_m BETWEEN 50 AND 1000),
  UNIQUE (company_id, id)
);

CREATE UNIQUE INDEX sites_name_key ON sites (company_id, lower(name));
