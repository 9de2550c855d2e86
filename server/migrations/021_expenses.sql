CREATE TABLE expense_claims (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  date date NOT NULL,
  category text NOT NULL CHECK (category <> ''),
  amount numeric NOT NULL CHECK (amount > 0),
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  description text NOT NULL,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'submitted', 'approved', 'rejected', 'reimbursed')),
  reviewer_note text,
  created_at timestamptz NOT NULL,
  submitted_at timestamptz,
  approved_at timestamptz,
  rejected_at timestamptz,
  reimbursed_at timestamptz,
  FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
  CHECK ((status = 'draft') = (submitted_at IS NULL)),
  CHECK ((status = 'rejected') = (rejected_at IS NOT NULL)),
  CHECK ((status = 'reimbursed') = (reimbursed_at IS NOT NULL))
);

CREATE INDEX ON expense_claims (employee_id, created_at, id);
CREATE INDEX ON expense_claims (company_id, submitted_at, id) WHERE status <> 'draft';
CREATE INDEX ON expense_claims (company_id, approved_at, id);

CREATE TABLE receipts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  claim_id uuid NOT NULL REFERENCES expense_claims ON DELETE CASCADE,
  path text NOT NULL REFERENCES media,
  position integer NOT NULL,
  UNIQUE (claim_id, path)
);

CREATE INDEX ON receipts (path);
