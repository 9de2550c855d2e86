-- joined_on and left_on are the latest period. The ones before it are
-- [{joined_on, left_on}], oldest first, and are always read with the employee.
ALTER TABLE employees
  ADD earlier_periods jsonb NOT NULL DEFAULT '[]'
    CHECK (jsonb_typeof(earlier_periods) = 'array');

-- Likewise, timezone is the latest zone, after [{timezone, last_date}].
ALTER TABLE companies
  ADD earlier_timezones jsonb NOT NULL DEFAULT '[]'
    CHECK (jsonb_typeof(earlier_timezones) = 'array'),
  ADD attendance_starts_on date;

-- A company's first policy is dated the day on which it was created.
UPDATE companies
SET attendance_starts_on = (
  SELECT min(effective_on) FROM company_policies WHERE company_id = companies.id
);

ALTER TABLE companies ALTER attendance_starts_on SET NOT NULL;
