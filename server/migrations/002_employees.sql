CREATE TABLE employees (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  code text CHECK (code <> ''),
  email text NOT NULL CHECK (email = lower(email)),
  full_name text,
  phone text,
  date_of_birth date,
  address text,
  encrypted_bank_account text,
  encrypted_bank_code text,
  id_doc_path text UNIQUE,
  site_id uuid,
  is_field boolean NOT NULL DEFAULT false,
  joined_on date NOT NULL,
  left_on date,
  onboarding_status text NOT NULL
    CHECK (onboarding_status IN ('draft', 'pending_review', 'approved', 'rejected')),
  reviewer_note text,
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  CONSTRAINT employees_site_fkey
    FOREIGN KEY (company_id, site_id) REFERENCES sites (company_id, id),
  CONSTRAINT employees_left_on_check CHECK (left_on >= joined_on)
);

CREATE UNIQUE INDEX employees_email_key ON employees (email) WHERE active;
CREATE UNIQUE INDEX employees_code_key ON employees (company_id, lower(code));
CREATE INDEX ON employees (company_id, email, id);

CREATE TABLE media (
  path text PRIMARY KEY,
  employee_id uuid NOT NULL REFERENCES employees,
  kind text NOT NULL CHECK (kind IN ('selfie', 'id_doc', 'receipt')),
  mime text NOT NULL CHECK (mime IN ('image/jpeg', 'application/pdf')),
  created_at timestamptz NOT NULL
);

CREATE INDEX ON media (created_at);
CREATE INDEX ON media (created_at) WHERE kind <> 'selfie';

ALTER TABLE employees ADD FOREIGN KEY (id_doc_path) REFERENCES media;
