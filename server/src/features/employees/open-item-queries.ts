import {
  computeRepayment,
  type AdvanceTerms,
} from '@muster/domain/advances/repayment';
import type { OpenItem } from '@muster/domain/employees/open-items';
import sql from 'sql-template-tag';
import { toJsonObject } from '../../core/db/json';
import { queryRows, type Database } from '../../core/db/query';

interface OpenItemRow extends OpenItem {
  advance: (AdvanceTerms & { payslip_months: string[] }) | null;
}

const ADVANCE_TERMS = toJsonObject(sql`
  SELECT amount::text, currency, months, status, disbursed_on, ARRAY(
    SELECT to_char(month, 'YYYY-MM') FROM payslips
    WHERE employee_id = advances.employee_id AND retracted_at IS NULL
  ) AS payslip_months`);

/** Empty for an advance that payroll has recovered in full. */
function deductRecovered({ advance, ...item }: OpenItemRow): OpenItem[] {
  if (advance?.status !== 'disbursed') {
    return [item];
  }
  const { outstanding } = computeRepayment(advance, advance.payslip_months);
  return Number(outstanding) > 0 ? [{ ...item, amount: outstanding }] : [];
}

export async function listOpenItems(
  db: Database,
  employeeIds: string[],
): Promise<OpenItem[]> {
  const rows = await queryRows<OpenItemRow>(
    db,
    sql`
      SELECT item.*, (SELECT ${ADVANCE_TERMS} FROM advances WHERE id = item.id AND kind = 'advance') AS advance
      FROM (
        SELECT
          'claim' AS kind, id, employee_id, status, date,
          coalesce(approved_amount, amount) AS amount, currency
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
        SELECT 'regularization', request_id, employee_id, status, min(date), NULL, NULL
        FROM regularizations WHERE status = 'pending'
        GROUP BY request_id, employee_id, status
        UNION ALL
        SELECT 'ticket', id, employee_id, status, NULL, NULL, NULL
        FROM tickets WHERE status IN ('open', 'in_progress')
      ) AS item
      WHERE employee_id = ANY (${employeeIds})
      ORDER BY kind, date, id`,
  );
  return rows.flatMap(deductRecovered);
}
