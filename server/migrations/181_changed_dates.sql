-- The dates whose facts have changed since the latest closing. Only they can
-- hold an adjustment, so a timesheet never recomputes every closed period.
-- Triggers fill the table, so that no write can forget to.
CREATE TABLE changed_dates (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  company_id uuid NOT NULL,
  -- Null for a change that concerns the whole company.
  employee_id uuid,
  from_date date NOT NULL,
  to_date date NOT NULL
);

CREATE INDEX ON changed_dates (company_id, employee_id);

-- The arguments name the columns of the company, the employee, the first date
-- and the last date. An empty name stands for everyone, or for no bound.
CREATE FUNCTION record_changed_dates() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO changed_dates (company_id, employee_id, from_date, to_date)
  SELECT DISTINCT
    (version ->> TG_ARGV[0])::uuid,
    (version ->> TG_ARGV[1])::uuid,
    coalesce(version ->> TG_ARGV[2], '-infinity')::date,
    coalesce(version ->> TG_ARGV[3], 'infinity')::date
  FROM unnest(ARRAY[to_jsonb(OLD), to_jsonb(NEW)]) AS version
  WHERE version IS NOT NULL AND version -> TG_ARGV[2] IS DISTINCT FROM 'null';
  RETURN NULL;
END $$;

-- A punch that arrives within a day can reach only the last closed dates, which
-- are always recomputed. The usual punch therefore costs nothing here.
CREATE TRIGGER late_arrival AFTER INSERT ON punches
FOR EACH ROW WHEN (NEW.synced_at - NEW.taken_at > interval '1 day')
EXECUTE FUNCTION record_changed_dates('company_id', 'employee_id', 'taken_at', 'taken_at');

CREATE TRIGGER voiding AFTER UPDATE OF voided_at ON punches
FOR EACH ROW
EXECUTE FUNCTION record_changed_dates('company_id', 'employee_id', 'taken_at', 'taken_at');

CREATE TRIGGER any_change AFTER INSERT OR UPDATE ON regularizations
FOR EACH ROW
EXECUTE FUNCTION record_changed_dates('company_id', 'employee_id', 'date', 'date');

CREATE TRIGGER any_change AFTER INSERT OR UPDATE ON leave_requests
FOR EACH ROW
EXECUTE FUNCTION record_changed_dates('company_id', 'employee_id', 'start_date', 'end_date');

CREATE TRIGGER any_change AFTER INSERT OR UPDATE OR DELETE ON holidays
FOR EACH ROW
EXECUTE FUNCTION record_changed_dates('company_id', '', 'date', 'date');

CREATE TRIGGER any_change AFTER INSERT OR UPDATE OR DELETE ON employee_patterns
FOR EACH ROW
EXECUTE FUNCTION record_changed_dates('company_id', 'employee_id', 'starts_on', '');

CREATE TRIGGER new_last_day AFTER UPDATE ON employees
FOR EACH ROW WHEN (OLD.left_on IS DISTINCT FROM NEW.left_on)
EXECUTE FUNCTION record_changed_dates('company_id', 'id', 'left_on', '');

CREATE TRIGGER new_employee AFTER INSERT ON employees
FOR EACH ROW
EXECUTE FUNCTION record_changed_dates('company_id', 'id', 'joined_on', '');

-- A first site or a first rostered_only covers all earlier time.
CREATE TRIGGER new_history AFTER UPDATE ON employees
FOR EACH ROW WHEN (
  (OLD.joined_on, OLD.earlier_periods) IS DISTINCT FROM (NEW.joined_on, NEW.earlier_periods)
  OR OLD.site_id IS NULL AND NEW.site_id IS NOT NULL
  OR OLD.rostered_only <> NEW.rostered_only
)
EXECUTE FUNCTION record_changed_dates('company_id', 'id', '', '');

CREATE TRIGGER new_start AFTER UPDATE ON companies
FOR EACH ROW WHEN (OLD.attendance_starts_on <> NEW.attendance_starts_on)
EXECUTE FUNCTION record_changed_dates('id', '', '', 'attendance_starts_on');

-- A policy applies from today, except the first, which covers all earlier time.
CREATE FUNCTION record_first_policy() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO changed_dates (company_id, from_date, to_date)
  SELECT NEW.company_id, '-infinity', NEW.effective_on
  WHERE NOT EXISTS (
    SELECT FROM company_policies
    WHERE company_id = NEW.company_id AND effective_on < NEW.effective_on
  );
  RETURN NULL;
END $$;

CREATE TRIGGER first_policy AFTER INSERT ON company_policies
FOR EACH ROW EXECUTE FUNCTION record_first_policy();

-- One row for each employee, since an import saves shifts by the hundred thousand.
CREATE FUNCTION record_changed_shifts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO changed_dates (company_id, employee_id, from_date, to_date)
  SELECT company_id, employee_id, min(date), max(date)
  FROM changed_shifts
  GROUP BY company_id, employee_id;
  RETURN NULL;
END $$;

CREATE TRIGGER insertion AFTER INSERT ON shifts
REFERENCING NEW TABLE AS changed_shifts EXECUTE FUNCTION record_changed_shifts();

CREATE TRIGGER replacement AFTER UPDATE ON shifts
REFERENCING NEW TABLE AS changed_shifts EXECUTE FUNCTION record_changed_shifts();

CREATE TRIGGER deletion AFTER DELETE ON shifts
REFERENCING OLD TABLE AS changed_shifts EXECUTE FUNCTION record_changed_shifts();
