-- Stored, so that a later change of time zone moves no instalment.
ALTER TABLE advances ADD COLUMN disbursed_on date;

-- A PostgreSQL without the legacy zone names, such as Asia/Calcutta, takes UTC for them.
UPDATE advances
SET disbursed_on = (disbursed_at AT TIME ZONE coalesce(zones.name, 'UTC'))::date
FROM companies
LEFT JOIN pg_timezone_names AS zones ON zones.name = companies.timezone
WHERE companies.id = company_id AND disbursed_at IS NOT NULL;

CREATE INDEX ON advances (company_id, disbursed_on, id);
