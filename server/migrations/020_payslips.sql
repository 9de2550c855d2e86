-- Amounts are unconstrained numerics, which keep their currency's decimals.
CREATE TABLE payslips (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  month date NOT NULL CHECK (extract(day FROM month) = 1),
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  -- [{kind, label, amount}] in display order, always read and replaced whole.
  lines jsonb NOT NULL CHECK (jsonb_array_length(lines) > 0),
  gross numeric NOT NULL,
  deductions numeric NOT NULL CHECK (deductions >= 0),
  net numeric NOT NULL CHECK (net >= 0 AND net = gross - deductions),
  revision integer NOT NULL DEFAULT 1,
  published_at timestamptz NOT NULL,
  -- With company_id in the key, an upsert never matches another company's row.
  UNIQUE (employee_id, month, company_id),
  CONSTRAINT payslips_employee_fkey
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id)
);

CREATE INDEX ON payslips (company_id, month, id);
