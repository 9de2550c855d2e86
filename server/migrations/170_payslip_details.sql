ALTER TABLE payslips
  ADD COLUMN paid_days double precision CHECK (paid_days >= 0),
  ADD COLUMN overtime_hours double precision CHECK (overtime_hours >= 0),
  -- [{label, value}] in display order.
  ADD COLUMN details jsonb NOT NULL DEFAULT '[]',
  -- The content of each replaced revision, oldest first.
  ADD COLUMN earlier_revisions jsonb NOT NULL DEFAULT '[]',
  -- Copied from the employee at the first publication.
  ADD COLUMN employee_name text,
  ADD COLUMN encrypted_bank_account text,
  ADD COLUMN first_published_at timestamptz,
  ADD COLUMN retracted_at timestamptz,
  DROP CONSTRAINT payslips_employee_id_month_company_id_key;

UPDATE payslips
SET employee_name = employees.full_name,
  encrypted_bank_account = employees.encrypted_bank_account,
  first_published_at = published_at
FROM employees
WHERE employees.id = employee_id;

ALTER TABLE payslips ALTER COLUMN first_published_at SET NOT NULL;

-- With company_id in the key, an upsert never matches another company's row.
CREATE UNIQUE INDEX payslips_month_key ON payslips (employee_id, month, company_id)
  WHERE retracted_at IS NULL;
