ALTER TABLE leave_types
  ADD paid boolean NOT NULL DEFAULT true,
  ADD limited boolean NOT NULL DEFAULT true,
  ADD accrual text NOT NULL DEFAULT 'none'
    CHECK (accrual IN ('none', 'yearly', 'monthly')),
  ADD hours_per_year numeric(7, 2) NOT NULL DEFAULT 0 CHECK (hours_per_year >= 0),
  ADD carry_forward_max_hours numeric(7, 2) NOT NULL DEFAULT 0
    CHECK (carry_forward_max_hours >= 0),
  -- The former values of the three columns above, each with its last_date, oldest first.
  ADD earlier_policies jsonb NOT NULL DEFAULT '[]',
  ADD accrual_starts_on date NOT NULL DEFAULT date_trunc('year', now());

-- Null leaves the year to the type's policy.
ALTER TABLE leave_balances ALTER entitled_hours DROP NOT NULL;

CREATE TABLE leave_adjustments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  leave_type_id uuid NOT NULL,
  date date NOT NULL,
  hours numeric(7, 2) NOT NULL CHECK (hours <> 0),
  reason text NOT NULL CHECK (reason <> ''),
  created_by text NOT NULL,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
  FOREIGN KEY (company_id, leave_type_id) REFERENCES leave_types (company_id, id)
);

CREATE INDEX ON leave_adjustments (employee_id, date);
