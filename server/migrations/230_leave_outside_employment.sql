-- Version 1.0 charged leave on dates before joined_on and after left_on.
UPDATE leave_requests
SET counted_dates = ARRAY(
  SELECT date FROM unnest(counted_dates) AS date
  WHERE date BETWEEN joined_on AND coalesce(left_on, 'infinity')
)
FROM employees
WHERE employees.id = employee_id
  AND status IN ('pending', 'approved')
  AND (start_date < joined_on OR end_date > left_on);

WITH recounted AS (
  SELECT
    request_id, year,
    coalesce(requested_hours, CASE unit WHEN 'full' THEN 8 ELSE 4 END) * (
      SELECT count(*) FROM unnest(counted_dates) AS date WHERE extract(year FROM date) = year
    ) AS hours
  FROM leave_charges
  JOIN leave_requests ON leave_requests.id = request_id
  JOIN employees ON employees.id = employee_id
  WHERE start_date < joined_on OR end_date > left_on
), updated_charges AS (
  UPDATE leave_charges
  SET hours = recounted.hours
  FROM recounted
  WHERE (leave_charges.request_id, leave_charges.year) = (recounted.request_id, recounted.year)
)
UPDATE leave_requests
SET hours = totals.hours
FROM (SELECT request_id, sum(hours) AS hours FROM recounted GROUP BY request_id) AS totals
WHERE id = request_id;
