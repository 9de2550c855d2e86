ALTER TABLE leave_requests
  -- Null in a request made before types could be unpaid. It is then paid,
  -- until an admin first says otherwise of its type.
  ADD paid boolean,
  ADD applied_on date,
  -- The admin who entered it; null in an employee's own request.
  ADD entered_by text,
  -- The dates that cost hours, or would had they not been cancelled.
  ADD counted_dates date[] NOT NULL DEFAULT '{}',
  ADD cancelled_dates date[] NOT NULL DEFAULT '{}',
  ADD start_time_date date;

UPDATE leave_requests SET applied_on = (created_at AT TIME ZONE 'UTC')::date;

ALTER TABLE leave_requests ALTER applied_on SET NOT NULL;

-- Only each year's total was stored. It is spread over that year's dates, work
-- days first, so that every total stays as it was.
WITH days AS (
  SELECT
    request.id, day.date, charge.hours AS year_hours,
    coalesce(requested_hours, CASE unit WHEN 'full' THEN 8 ELSE 4 END) * row_number() OVER (
      PARTITION BY request.id, charge.year
      ORDER BY
        coalesce(shift.kind <> 'work', to_char(day.date, 'dy') = ANY (policy.week_offs))
          OR shift.works_on_holiday IS NOT TRUE AND EXISTS (
            SELECT FROM holidays WHERE (company_id, date) = (request.company_id, day.date)
          ),
        day.date
    ) AS running_hours,
    request.start_time < coalesce(shift.end_time, policy.shift_end)
      AND coalesce(shift.end_time, policy.shift_end) <= coalesce(shift.start_time, policy.shift_start)
      AS is_after_midnight
  FROM leave_requests AS request
  CROSS JOIN LATERAL (
    SELECT start_date + day_index AS date
    FROM generate_series(0, end_date - start_date) AS day_index
  ) AS day
  JOIN leave_charges AS charge
    ON (charge.request_id, charge.year) = (request.id, extract(year FROM day.date)::integer)
  LEFT JOIN shifts AS shift ON (shift.employee_id, shift.date) = (request.employee_id, day.date)
  CROSS JOIN LATERAL (
    SELECT week_offs, shift_start, shift_end
    FROM company_policies
    WHERE company_id = request.company_id
    ORDER BY effective_on > day.date, abs(effective_on - day.date)
    LIMIT 1
  ) AS policy
)
UPDATE leave_requests
SET counted_dates = counted.dates,
  start_time_date = CASE WHEN unit = 'hourly' THEN start_date + is_after_midnight::integer END
FROM (
  SELECT
    id, bool_or(is_after_midnight) AS is_after_midnight,
    coalesce(array_agg(date ORDER BY date) FILTER (WHERE running_hours <= year_hours), '{}') AS dates
  FROM days
  GROUP BY id
) AS counted
WHERE leave_requests.id = counted.id;

CREATE TABLE leave_cancellations (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  leave_request_id uuid NOT NULL REFERENCES leave_requests,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  reason text NOT NULL CHECK (reason <> ''),
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'withdrawn')),
  reviewer_note text,
  earlier_notes text[] NOT NULL DEFAULT '{}',
  entered_by text,
  created_at timestamptz NOT NULL,
  decided_at timestamptz,
  FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
  CHECK ((status = 'pending') = (decided_at IS NULL))
);

CREATE INDEX ON leave_cancellations (leave_request_id);
CREATE INDEX ON leave_cancellations (company_id, status, created_at, id);
