CREATE TABLE tasks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  title text NOT NULL CHECK (title <> ''),
  description text NOT NULL,
  due_date date,
  status text NOT NULL CHECK (status IN ('todo', 'in_progress', 'blocked', 'done')),
  progress_pct integer NOT NULL CHECK (progress_pct BETWEEN 0 AND 100),
  -- The sum of task_time_logs.minutes, stored so that a read does not scan them.
  logged_minutes bigint NOT NULL DEFAULT 0,
  unread boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL,
  -- The ascending sort key of an employee's list: unfinished tasks by earliest
  -- due date, then done tasks by latest due date. Undated tasks end each group.
  is_done boolean NOT NULL GENERATED ALWAYS AS (status = 'done') STORED,
  due_rank integer NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN due_date IS NULL THEN 2147483647
      WHEN status = 'done' THEN DATE '1970-01-01' - due_date
      ELSE due_date - DATE '1970-01-01'
    END
  ) STORED,
  FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
  CHECK (status <> 'done' OR progress_pct = 100)
);

CREATE INDEX ON tasks (employee_id, is_done, due_rank, position);
CREATE INDEX ON tasks (employee_id, status, is_done, due_rank, position);
CREATE INDEX ON tasks (employee_id) WHERE unread;
CREATE INDEX ON tasks (company_id, position);

CREATE TABLE task_time_logs (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  task_id uuid NOT NULL REFERENCES tasks,
  minutes integer NOT NULL CHECK (minutes BETWEEN 1 AND 720),
  note text,
  logged_at timestamptz NOT NULL
);

CREATE INDEX ON task_time_logs (task_id, position);

CREATE TABLE task_comments (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  task_id uuid NOT NULL REFERENCES tasks,
  author_role text NOT NULL CHECK (author_role IN ('employee', 'admin')),
  author_id uuid REFERENCES employees,
  body text NOT NULL CHECK (body <> ''),
  created_at timestamptz NOT NULL,
  CHECK ((author_role = 'admin') = (author_id IS NULL))
);

CREATE INDEX ON task_comments (task_id, position);
