-- A phone can upload a location point long after it was recorded.
CREATE TABLE field_flag_changes (
  position bigint GENERATED ALWAYS AS IDENTITY,
  employee_id uuid NOT NULL REFERENCES employees,
  changed_at timestamptz NOT NULL,
  -- The value of employees.is_field until changed_at.
  was_field boolean NOT NULL,
  PRIMARY KEY (employee_id, position)
);
