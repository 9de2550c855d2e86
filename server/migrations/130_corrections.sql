-- A voided punch never counts. The regularization that replaced it, or that
-- added it and was reversed, says who voided it and why.
ALTER TABLE punches ADD voided_at timestamptz, ADD reviewed_at timestamptz;
ALTER TABLE refused_punches ADD voided_at timestamptz, ADD reviewed_at timestamptz;

-- The inbox had already dropped these, and they would bury the ones that wait.
UPDATE punches SET reviewed_at = now()
WHERE CASE
  WHEN rejection_code IS NULL THEN flags <> '{}' AND synced_at < now() - interval '8 days'
  ELSE synced_at < date_trunc('month', now()) - interval '1 month'
END;
UPDATE refused_punches SET reviewed_at = now()
WHERE synced_at < date_trunc('month', now()) - interval '1 month';

CREATE INDEX ON punches (company_id, synced_at, id)
  WHERE reviewed_at IS NULL AND (flags <> '{}' OR rejection_code IS NOT NULL);
CREATE INDEX ON refused_punches (company_id, synced_at, id) WHERE reviewed_at IS NULL;

ALTER TABLE regularizations
  ADD request_id uuid,
  ADD replaces_punch_id uuid REFERENCES punches,
  -- The admin who made the correction; null for the employee's own request.
  ADD created_by text,
  -- Sending it punched the employee out, which no decision on it may undo.
  ADD ended_duty boolean NOT NULL DEFAULT false,
  -- [{status, decided_by, decided_at, reviewer_note}], oldest first.
  ADD decisions jsonb NOT NULL DEFAULT '[]',
  ALTER proposed_time DROP NOT NULL,
  DROP CONSTRAINT regularizations_status_check,
  DROP CONSTRAINT regularizations_check,
  ADD CHECK (status IN ('pending', 'approved', 'rejected', 'withdrawn')),
  ADD CHECK (proposed_time IS NOT NULL OR replaces_punch_id IS NOT NULL),
  -- A reversed regularization keeps its voided punch.
  ADD CHECK (status <> 'approved' OR (proposed_time IS NULL) = (punch_id IS NULL));

-- A batch shares its created_at. Halves that were decided differently stay apart.
UPDATE regularizations
SET request_id = batches.first_id
FROM (
  SELECT
    id,
    first_value(id) OVER (
      PARTITION BY employee_id, created_at, status, reviewer_note ORDER BY proposed_time, id
    ) AS first_id
  FROM regularizations
) AS batches
WHERE batches.id = regularizations.id;

UPDATE regularizations
SET decisions = jsonb_build_array(jsonb_build_object(
  'status', status,
  'decided_by', deciders.actor,
  'decided_at', to_char(decided_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
  'reviewer_note', reviewer_note
))
FROM (
  SELECT regularizations.id, regexp_replace(max(actor), '^cli:', '') AS actor
  FROM regularizations
  LEFT JOIN audit_entries ON entity = 'regularization' AND record_id = regularizations.id
  GROUP BY regularizations.id
) AS deciders
WHERE deciders.id = regularizations.id AND status <> 'pending';

ALTER TABLE regularizations ALTER request_id SET NOT NULL;

DROP INDEX regularizations_employee_id_proposed_time_idx;
CREATE INDEX ON regularizations (employee_id, date);
CREATE INDEX ON regularizations (request_id);
