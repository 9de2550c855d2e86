import type { ClosedTimesheet } from '@muster/domain/payslips/timesheet-check';
import sql from 'sql-template-tag';
import { queryRows, type Database } from '../../core/db/query';
import type { PayslipKey } from './queries';

/** A month that is not closed has no row. */
export function listClosedFigures(db: Database, keys: PayslipKey[]) {
  return queryRows<PayslipKey & ClosedTimesheet>(
    db,
    sql`
      SELECT employee_id, month, from_date AS "from", to_date AS "to", totals, adjustments
      FROM unnest(
        ${keys.map(key => key.employee_id)}::uuid[],
        ${keys.map(key => key.month)}::text[]
      ) AS keys (employee_id, month)
      JOIN timesheets USING (employee_id, month)
      JOIN pay_periods USING (company_id, month)`,
  );
}
