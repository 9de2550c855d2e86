ALTER TABLE employees
  ALTER email DROP NOT NULL,
  ADD CONSTRAINT employees_identity_check CHECK (coalesce(email, code) IS NOT NULL);

DROP INDEX employees_company_id_email_id_idx;
CREATE INDEX employees_order_idx ON employees (company_id, coalesce(email, lower(code)), id);
