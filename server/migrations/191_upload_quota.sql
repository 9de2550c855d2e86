-- What an upload counts towards its employee's daily quota; 0 for earlier ones.
ALTER TABLE media ADD quota_bytes integer NOT NULL DEFAULT 0;

CREATE INDEX ON media (employee_id, created_at) WHERE quota_bytes > 0;
