-- Whether a point is on duty is never stored, because a late punch can change it.
CREATE TABLE location_points (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  recorded_at timestamptz NOT NULL,
  synced_at timestamptz NOT NULL,
  lat double precision NOT NULL CHECK (abs(lat) <= 90),
  lng double precision NOT NULL CHECK (abs(lng) <= 180),
  accuracy_m double precision NOT NULL CHECK (accuracy_m >= 0),
  battery_pct smallint CHECK (battery_pct BETWEEN 0 AND 100),
  FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id)
);

CREATE INDEX ON location_points (employee_id, recorded_at);
CREATE INDEX ON location_points (company_id, recorded_at);
