-- The predicate holds for every row, and keeps the index for statements that name
-- a company. A statement that was prepared while the table was empty would
-- otherwise find one employee's shifts by scanning all of it.
DROP INDEX shifts_company_id_date_employee_id_idx;
CREATE INDEX ON shifts (company_id, date, employee_id) WHERE company_id IS NOT NULL;
