-- The SHA-256 of a receipt as stored. Null for other kinds and older uploads.
ALTER TABLE media ADD COLUMN digest bytea;
CREATE INDEX ON media (digest) WHERE digest IS NOT NULL;

ALTER TABLE expense_claims
  ADD COLUMN approved_amount numeric CHECK (approved_amount > 0 AND approved_amount <= amount);

UPDATE expense_claims SET approved_amount = amount WHERE status IN ('approved', 'reimbursed');
