-- The values of paid before a change with an effective date, each with its last_date, oldest first.
ALTER TABLE leave_types ADD earlier_pay jsonb NOT NULL DEFAULT '[]';
