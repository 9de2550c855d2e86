import type { Company, Policy } from '@muster/domain/company/schemas';
import sql, { raw, type Sql } from 'sql-template-tag';
import { filterCurrentStaff } from '../../core/db/employee-filters';
import { formatTimeColumn } from '../../core/db/json';
import {
  executeStatement,
  queryRow,
  queryRows,
  type Database,
} from '../../core/db/query';
import { buildUpsert } from '../../core/db/upsert';

const COLUMN_NAMES: (keyof Company)[] = [
  'id',
  'name',
  'timezone',
  'earlier_timezones',
  'attendance_starts_on',
  'max_offline_days',
  'currency',
  'fiscal_year_start_month',
  'pay_period_start_day',
  'full_day_pct',
  'half_day_pct',
  'overtime_after_min',
  'expense_categories',
  'ticket_categories',
];

/** Selects one `Company` row. Times are formatted so that it can be nested as JSON. */
export function selectCompany(companyId: string): Sql {
  return sql`
    SELECT
      ${raw(COLUMN_NAMES.join())},
      attendance_mode, late_grace_min, week_offs,
      ${formatTimeColumn('shift_start')},
      ${formatTimeColumn('shift_end')}
    FROM companies
    JOIN company_policies ON company_policies.company_id = companies.id
    WHERE companies.id = ${companyId}
    ORDER BY effective_on DESC
    LIMIT 1`;
}

export function getCompany(db: Database, companyId: string) {
  return queryRow<Company>(db, selectCompany(companyId));
}

export function lockCompany(db: Database, companyId: string) {
  return executeStatement(
    db,
    sql`SELECT FROM companies WHERE id = ${companyId} FOR NO KEY UPDATE`,
  );
}

export function upsertCompany(db: Database, company: Company) {
  return executeStatement(
    db,
    buildUpsert('companies', COLUMN_NAMES, [company]),
  );
}

/** Makes `policy` the latest version, in effect from `effectiveOn`. */
export async function replaceLatestPolicy(
  db: Database,
  companyId: string,
  effectiveOn: string,
  policy: Policy,
): Promise<void> {
  // A later date exists when the company has just moved to a zone further west.
  await executeStatement(
    db,
    sql`
      DELETE FROM company_policies
      WHERE company_id = ${companyId} AND effective_on >= ${effectiveOn}`,
  );
  await executeStatement(
    db,
    sql`
      INSERT INTO company_policies (
        company_id, effective_on, attendance_mode, late_grace_min,
        shift_start, shift_end, week_offs
      )
      VALUES (
        ${companyId}, ${effectiveOn}, ${policy.attendance_mode}, ${policy.late_grace_min},
        ${policy.shift_start}, ${policy.shift_end}, ${policy.week_offs}
      )`,
  );
}

export function listCompanies(db: Database) {
  return queryRows<Pick<Company, 'id' | 'name' | 'timezone' | 'currency'>>(
    db,
    sql`SELECT id, name, timezone, currency FROM companies ORDER BY name, id`,
  );
}

export async function hasPunches(db: Database, companyId: string) {
  const rows = await queryRows(
    db,
    sql`SELECT FROM punches WHERE company_id = ${companyId} LIMIT 1`,
  );
  return rows.length > 0;
}

/** Records that the mode of `company` applied until `endedAt`. */
export function appendEarlierMode(
  db: Database,
  company: Company,
  endedAt: Date,
) {
  const entry = { attendance_mode: company.attendance_mode, ended_at: endedAt };
  return executeStatement(
    db,
    sql`
      UPDATE companies
      SET earlier_modes = earlier_modes || ${JSON.stringify([entry])}::jsonb
      WHERE id = ${company.id}`,
  );
}

export function listPunchingStaff(
  db: Database,
  companyId: string,
  today: string,
) {
  return queryRows<{ id: string }>(
    db,
    sql`
      SELECT id FROM employees
      WHERE company_id = ${companyId} AND onboarding_status = 'approved' AND ${filterCurrentStaff(today)}`,
  );
}
