CREATE TABLE advances (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  amount numeric NOT NULL CHECK (amount > 0),
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  reason text NOT NULL CHECK (reason <> ''),
  months integer NOT NULL CHECK (months BETWEEN 1 AND 12),
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'approved', 'rejected', 'disbursed', 'repaid')),
  reviewer_note text,
  created_at timestamptz NOT NULL,
  approved_at timestamptz,
  rejected_at timestamptz,
  disbursed_at timestamptz,
  repaid_at timestamptz,
  FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id)
);

CREATE UNIQUE INDEX advances_one_pending_key ON advances (employee_id)
  WHERE status = 'pending';
CREATE INDEX ON advances (employee_id, created_at, id);
CREATE INDEX ON advances (company_id, created_at, id);
CREATE INDEX ON advances (company_id, approved_at, id);
