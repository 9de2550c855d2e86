import type { PageQuery } from '@muster/domain/api/pagination';
import type { PayslipListQuery } from '@muster/domain/payslips/admin-endpoints';
import type { MonthlyLines } from '@muster/domain/payslips/comparison';
import type {
  NewPayslip,
  Payslip,
  PayTotals,
} from '@muster/domain/payslips/schemas';
import type { MonthlyTotals } from '@muster/domain/payslips/year-to-date';
import { getMonth } from '@muster/domain/time/calendar';
import sql from 'sql-template-tag';
import type { Actor, EmployeeActor } from '../../core/auth/actors';
import { filterByActor } from '../../core/db/actor-filter';
import { filterByDates, filterByValue } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';
import {
  queryOptionalRow,
  queryRow,
  queryRows,
  toJsonParameter,
  type Database,
} from '../../core/db/query';

export type PayslipWithPrevious = Payslip & { previous: MonthlyLines | null };

export type ChangedPayslip = Pick<
  Payslip,
  'id' | 'employee_id' | 'month' | 'revision'
>;

const MONTH_COLUMN = sql`to_char(month, 'YYYY-MM') AS month`;

const PAYSLIP_COLUMNS = sql`
  id, employee_id, ${MONTH_COLUMN}, currency, lines, gross, deductions, net,
  revision, published_at, '/payslips/' || id || '/pdf' AS pdf_path`;

const PREVIOUS_COLUMN = sql`
  (
    SELECT json_build_object(
      'month', to_char(month, 'YYYY-MM'), 'currency', currency, 'lines', lines
    )
    FROM payslips AS earlier
    WHERE earlier.employee_id = payslips.employee_id
      AND earlier.month < payslips.month
    ORDER BY earlier.month DESC
    LIMIT 1
  ) AS previous`;

function toFirstDay(dateOrMonth: string): string {
  return `${getMonth(dateOrMonth)}-01`;
}

export function listEmployeePayslips(
  db: Database,
  actor: EmployeeActor,
  query: PageQuery,
) {
  return queryPage<PayslipWithPrevious>(db, query, {
    select: sql`${PAYSLIP_COLUMNS}, ${PREVIOUS_COLUMN}`,
    from: sql`payslips`,
    where: [filterByActor(actor)],
    orderBy: ['payslips.month'],
    direction: 'DESC',
  });
}

/** `from` and `to` match every month that the range touches. */
export function listCompanyPayslips(
  db: Database,
  companyId: string,
  query: PayslipListQuery,
) {
  const { employee_id, month, from, to } = query;
  return queryPage<Payslip>(db, query, {
    select: PAYSLIP_COLUMNS,
    from: sql`payslips`,
    where: [
      sql`company_id = ${companyId}`,
      filterByValue('employee_id', employee_id),
      filterByValue('month', month && toFirstDay(month)),
      filterByDates('month', { from: from && toFirstDay(from), to }),
    ],
    orderBy: ['payslips.month', 'id'],
    direction: 'DESC',
  });
}

export function findPayslip(db: Database, actor: Actor, id: string) {
  return queryOptionalRow<PayslipWithPrevious>(
    db,
    sql`
      SELECT ${PAYSLIP_COLUMNS}, ${PREVIOUS_COLUMN}
      FROM payslips
      WHERE id = ${id} AND ${filterByActor(actor)}`,
  );
}

export function getPayslipByMonth(
  db: Database,
  { employee_id, month }: Pick<Payslip, 'employee_id' | 'month'>,
) {
  return queryRow<Payslip>(
    db,
    sql`
      SELECT ${PAYSLIP_COLUMNS}
      FROM payslips
      WHERE employee_id = ${employee_id}
        AND month = ${toFirstDay(month)}`,
  );
}

export function listMonthlyTotals(
  db: Database,
  employeeId: string,
  fromMonth: string,
  toMonth: string,
) {
  return queryRows<MonthlyTotals>(
    db,
    sql`
      SELECT ${MONTH_COLUMN}, currency, gross, deductions, net
      FROM payslips
      WHERE employee_id = ${employeeId}
        AND month BETWEEN ${toFirstDay(fromMonth)} AND ${toFirstDay(toMonth)}
      ORDER BY payslips.month`,
    'list_monthly_totals',
  );
}

/**
 * Returns only the payslips that are new or whose content differs. Rows are
 * written in key order, so that concurrent batches cannot deadlock.
 */
export function upsertPayslips(
  db: Database,
  companyId: string,
  payslips: (NewPayslip & PayTotals)[],
  now: Date,
) {
  return queryRows<ChangedPayslip>(
    db,
    sql`
      INSERT INTO payslips (
        company_id, employee_id, month, currency, lines,
        gross, deductions, net, published_at
      )
      SELECT
        ${companyId}, employee_id, to_date(month, 'YYYY-MM'), currency, lines,
        gross, deductions, net, ${now}
      FROM json_to_recordset(${toJsonParameter(payslips)}) AS input (
        employee_id uuid, month text, currency text, lines jsonb,
        gross numeric, deductions numeric, net numeric
      )
      ORDER BY employee_id, month
      ON CONFLICT (employee_id, month, company_id) DO UPDATE
      SET currency = excluded.currency,
        lines = excluded.lines,
        gross = excluded.gross,
        deductions = excluded.deductions,
        net = excluded.net,
        published_at = excluded.published_at,
        revision = payslips.revision + 1
      WHERE (payslips.currency, payslips.lines) <> (excluded.currency, excluded.lines)
      RETURNING id, employee_id, ${MONTH_COLUMN}, revision`,
  );
}
