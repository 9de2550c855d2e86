-- The notes that later decisions replaced, oldest first.
ALTER TABLE advances ADD earlier_notes text[] NOT NULL DEFAULT '{}';
ALTER TABLE expense_claims ADD earlier_notes text[] NOT NULL DEFAULT '{}';
ALTER TABLE leave_requests ADD earlier_notes text[] NOT NULL DEFAULT '{}';
ALTER TABLE regularizations ADD earlier_notes text[] NOT NULL DEFAULT '{}';
