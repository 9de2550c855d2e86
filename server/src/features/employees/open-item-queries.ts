import type { OpenItem } from '@muster/domain/employees/open-items';
import sql from 'sql-template-tag';
import { queryRows, type Database } from '../../core/db/query';

export function listOpenItems(db: Database, employeeIds: string[]) {
  return queryRows<OpenItem>(
    db,
    sql`
      SELECT *
      FROM (
        SELECT 'claim' AS kind, id, employee_id, status, date, amount, currency
        FROM expense_claims WHERE status IN ('submitted', 'approved')
        UNION ALL
        SELECT 'advance', id, employee_id, status, NULL, amount, currency
        FROM advances WHERE status IN ('pending', 'approved', 'disbursed')
        UNION ALL
        SELECT 'leave', id, employee_id, status, start_date, NULL, NULL
        FROM leave_requests WHERE status = 'pending'
        UNION ALL
        SELECT 'leave_cancellation', id, employee_id, status, start_date, NULL, NULL
        FROM leave_cancellations WHERE status = 'pending'
        UNION ALL
        SELECT 'regularization', id, employee_id, status, date, NULL, NULL
        FROM regularizations WHERE status = 'pending'
        UNION ALL
        SELECT 'ticket', id, employee_id, status, NULL, NULL, NULL
        FROM tickets WHERE status IN ('open', 'in_progress')
      ) AS item
      WHERE employee_id = ANY (${employeeIds})
      ORDER BY kind, date, id`,
  );
}
