import type { PageQuery } from '@muster/domain/api/pagination';
import type { PayslipListQuery } from '@muster/domain/payslips/admin-endpoints';
import type { MonthlyLines } from '@muster/domain/payslips/comparison';
import type {
  Payslip,
  PayslipContent,
  PayTotals,
} from '@muster/domain/payslips/schemas';
import type { MonthlyTotals } from '@muster/domain/payslips/year-to-date';
import { getMonth } from '@muster/domain/time/calendar';
import sql, { type Sql } from 'sql-template-tag';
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
import type { EmployeeRow } from '../employees/queries';

export type PayslipWithPrevious = Payslip & {
  previous_payslip: MonthlyLines | null;
  previous_revision: PayslipContent | null;
};

export type PayslipKey = Pick<Payslip, 'employee_id' | 'month'>;

/** The employee as the payslip names them. */
type Payee = Pick<
  EmployeeRow,
  | 'full_name'
  | 'code'
  | 'email'
  | 'joined_on'
  | 'left_on'
  | 'earlier_periods'
  | 'encrypted_bank_account'
>;

export type ChangedPayslip = Pick<
  Payslip,
  'id' | 'employee_id' | 'month' | 'revision'
>;

/** Every read of `payslips` needs this condition. */
export const IS_PUBLISHED = sql`retracted_at IS NULL`;

const MONTH_COLUMN = sql`to_char(month, 'YYYY-MM') AS month`;

const PAYSLIP_COLUMNS = sql`
  id, employee_id, ${MONTH_COLUMN}, currency, lines, gross, deductions, net,
  paid_days, overtime_hours, details,
  revision, published_at, '/payslips/' || id || '/pdf' AS pdf_path`;

const PREVIOUS_COLUMNS = sql`
  earlier_revisions -> -1 AS previous_revision,
  (
    SELECT json_build_object(
      'month', to_char(month, 'YYYY-MM'), 'currency', currency, 'lines', lines
    )
    FROM payslips AS earlier
    WHERE earlier.employee_id = payslips.employee_id
      AND earlier.month < payslips.month
      AND ${IS_PUBLISHED}
    ORDER BY earlier.month DESC
    LIMIT 1
  ) AS previous_payslip`;

/** The `PayslipContent` of `row`. */
function selectContent(row: Sql): Sql {
  return sql`
    jsonb_build_object(
      'currency', ${row}.currency, 'lines', ${row}.lines, 'details', ${row}.details,
      'paid_days', ${row}.paid_days, 'overtime_hours', ${row}.overtime_hours
    )`;
}

function toFirstDay(dateOrMonth: string): string {
  return `${getMonth(dateOrMonth)}-01`;
}

export function listEmployeePayslips(
  db: Database,
  actor: EmployeeActor,
  query: PageQuery,
) {
  return queryPage<PayslipWithPrevious>(db, query, {
    select: sql`${PAYSLIP_COLUMNS}, ${PREVIOUS_COLUMNS}`,
    from: sql`payslips`,
    where: [filterByActor(actor), IS_PUBLISHED],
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
      IS_PUBLISHED,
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
      SELECT ${PAYSLIP_COLUMNS}, ${PREVIOUS_COLUMNS}
      FROM payslips
      WHERE id = ${id} AND ${filterByActor(actor)} AND ${IS_PUBLISHED}`,
  );
}

/** A payslip that was published before onboarding takes the current name. */
export function getPayee(db: Database, payslipId: string) {
  return queryRow<Payee>(
    db,
    sql`
      SELECT
        coalesce(employee_name, full_name) AS full_name,
        code, email, joined_on, left_on, earlier_periods, payslips.encrypted_bank_account
      FROM payslips
      JOIN employees ON employees.id = employee_id
      WHERE payslips.id = ${payslipId}`,
  );
}

export function getPayslipByMonth(
  db: Database,
  { employee_id, month }: PayslipKey,
) {
  return queryRow<Payslip>(
    db,
    sql`
      SELECT ${PAYSLIP_COLUMNS}
      FROM payslips
      WHERE employee_id = ${employee_id}
        AND month = ${toFirstDay(month)}
        AND ${IS_PUBLISHED}`,
  );
}

export function listPayslipsByKeys(
  db: Database,
  actor: Actor,
  keys: PayslipKey[],
) {
  return queryRows<Payslip>(
    db,
    sql`
      SELECT ${PAYSLIP_COLUMNS}
      FROM payslips
      JOIN unnest(
        ${keys.map(key => key.employee_id)}::uuid[],
        ${keys.map(key => toFirstDay(key.month))}::date[]
      ) AS keys (employee_id, month) USING (employee_id, month)
      WHERE ${filterByActor(actor)} AND ${IS_PUBLISHED}`,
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
        AND ${IS_PUBLISHED}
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
  payslips: (PayslipKey & PayslipContent & PayTotals)[],
  now: Date,
) {
  return queryRows<ChangedPayslip>(
    db,
    sql`
      INSERT INTO payslips (
        company_id, employee_id, month, currency, lines, paid_days, overtime_hours, details,
        gross, deductions, net, employee_name, encrypted_bank_account,
        published_at, first_published_at
      )
      SELECT
        ${companyId}, employee_id, to_date(month, 'YYYY-MM'),
        currency, lines, paid_days, overtime_hours, details,
        gross, deductions, net, full_name, encrypted_bank_account, ${now}, ${now}
      FROM json_to_recordset(${toJsonParameter(payslips)}) AS input (
        employee_id uuid, month text, currency text, lines jsonb,
        paid_days double precision, overtime_hours double precision, details jsonb,
        gross numeric, deductions numeric, net numeric
      )
      LEFT JOIN employees ON employees.id = employee_id
      ORDER BY employee_id, month
      ON CONFLICT (employee_id, month, company_id) WHERE ${IS_PUBLISHED} DO UPDATE
      SET currency = excluded.currency,
        lines = excluded.lines,
        paid_days = excluded.paid_days,
        overtime_hours = excluded.overtime_hours,
        details = excluded.details,
        gross = excluded.gross,
        deductions = excluded.deductions,
        net = excluded.net,
        published_at = excluded.published_at,
        revision = payslips.revision + 1,
        earlier_revisions = payslips.earlier_revisions || ${selectContent(sql`payslips`)}
      WHERE ${selectContent(sql`payslips`)} <> ${selectContent(sql`excluded`)}
      RETURNING id, employee_id, ${MONTH_COLUMN}, revision`,
  );
}

export function markRetracted(
  db: Database,
  actor: Actor,
  id: string,
  now: Date,
) {
  return queryOptionalRow<Payslip>(
    db,
    sql`
      UPDATE payslips
      SET retracted_at = ${now}
      WHERE id = ${id} AND ${filterByActor(actor)} AND ${IS_PUBLISHED}
      RETURNING ${PAYSLIP_COLUMNS}`,
  );
}
