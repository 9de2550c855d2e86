ALTER TABLE companies
  ADD max_offline_days integer NOT NULL DEFAULT 14
    CHECK (max_offline_days BETWEEN 1 AND 3660),
  -- [{attendance_mode, ended_at}], oldest first. A policy changes by date, but a
  -- punch is judged by the mode of its instant.
  ADD earlier_modes jsonb NOT NULL DEFAULT '[]';

-- Only the dates of earlier changes are known. A punch that falls on the wrong
-- side of one is offline by now, so the earlier mode still accepts it.
UPDATE companies
SET earlier_modes = coalesce((
  SELECT jsonb_agg(jsonb_build_object(
    'attendance_mode', attendance_mode,
    'ended_at', ended_on::timestamp AT TIME ZONE 'UTC'
  ) ORDER BY ended_on)
  FROM (
    SELECT
      attendance_mode,
      lead(attendance_mode) OVER (ORDER BY effective_on) AS next_mode,
      lead(effective_on) OVER (ORDER BY effective_on) AS ended_on
    FROM company_policies
    WHERE company_id = companies.id
  ) AS policies
  WHERE next_mode <> attendance_mode
), '[]');
