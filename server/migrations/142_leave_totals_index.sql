-- A balance sums all earlier years, whose rows are scattered over the table.
CREATE INDEX leave_requests_totals_idx ON leave_requests (employee_id, start_date)
  INCLUDE (id, leave_type_id, end_date, hours)
  WHERE status IN ('pending', 'approved');
