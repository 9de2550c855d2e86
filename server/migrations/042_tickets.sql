CREATE TABLE tickets (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  subject text NOT NULL CHECK (subject <> ''),
  category text NOT NULL,
  status text NOT NULL DEFAULT 'open'
    CHECK (status IN ('open', 'in_progress', 'resolved', 'closed')),
  reviewer_note text,
  unread_count integer NOT NULL DEFAULT 0 CHECK (unread_count >= 0),
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id)
);

CREATE INDEX ON tickets (employee_id, updated_at, position);
CREATE INDEX ON tickets (employee_id) WHERE unread_count > 0;
CREATE INDEX ON tickets (company_id, position);
CREATE INDEX ON tickets (company_id, status, position);

CREATE TABLE ticket_messages (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  ticket_id uuid NOT NULL REFERENCES tickets,
  author_role text NOT NULL CHECK (author_role IN ('employee', 'admin')),
  body text NOT NULL CHECK (body <> ''),
  created_at timestamptz NOT NULL
);

CREATE INDEX ON ticket_messages (ticket_id, position);
