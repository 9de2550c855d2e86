import type { EmployeeListQuery } from '@muster/domain/employees/admin-endpoints';
import type { Employee, Profile } from '@muster/domain/employees/schemas';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { EmployeeActor } from '../../core/auth/actors';
import { buildUpsert } from '../../core/db/upsert';
import { selectCompany } from '../company/queries';
import {
  EMPLOYEE_ORDER,
  filterByEmployment,
} from '../../core/db/employee-filters';
import { filterByValue } from '../../core/db/filters';
import { toJsonObject } from '../../core/db/json';
import { queryPage } from '../../core/db/pagination';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  type Database,
} from '../../core/db/query';
import { SITE_COLUMNS } from '../sites/queries';

export interface EmployeeRow extends Omit<
  Employee,
  'bank_account' | 'bank_code'
> {
  encrypted_bank_account: string | null;
  encrypted_bank_code: string | null;
}

const COLUMN_NAMES: (keyof EmployeeRow)[] = [
  'id',
  'company_id',
  'created_at',
  'code',
  'email',
  'full_name',
  'phone',
  'date_of_birth',
  'address',
  'encrypted_bank_account',
  'encrypted_bank_code',
  'id_doc_path',
  'site_id',
  'other_site_ids',
  'rostered_only',
  'earlier_assignments',
  'is_field',
  'joined_on',
  'left_on',
  'earlier_periods',
  'onboarding_status',
  'reviewer_note',
  'active',
];

const EMPLOYEE_COLUMNS = raw(COLUMN_NAMES.join());

export function listEmployeeRows(
  db: Database,
  companyId: string,
  query: EmployeeListQuery,
) {
  return queryPage<EmployeeRow>(db, query, {
    select: EMPLOYEE_COLUMNS,
    from: sql`employees`,
    where: [
      sql`company_id = ${companyId}`,
      filterByValue('id', query.employee_id),
      filterByEmployment(query),
      filterByValue('onboarding_status', query.status),
      filterByValue('site_id', query.site_id),
      filterByValue('active', query.active),
    ],
    orderBy: EMPLOYEE_ORDER,
    direction: 'ASC',
  });
}

function selectEmployee(companyId: string, id: string) {
  return sql`
    SELECT ${EMPLOYEE_COLUMNS}
    FROM employees
    WHERE company_id = ${companyId} AND id = ${id}`;
}

export function findEmployeeRow(db: Database, companyId: string, id: string) {
  return queryOptionalRow<EmployeeRow>(db, selectEmployee(companyId, id));
}

/** The lock does not block inserts that reference the employee. */
export function lockEmployee(db: Database, companyId: string, id: string) {
  return queryOptionalRow<EmployeeRow>(
    db,
    sql`${selectEmployee(companyId, id)} FOR NO KEY UPDATE`,
  );
}

export type ProfileRow = EmployeeRow & Pick<Profile, 'company' | 'site'>;

export function selectProfileRow(actor: EmployeeActor): Sql {
  return sql`
    SELECT
      ${EMPLOYEE_COLUMNS},
      ${toJsonObject(selectCompany(actor.companyId))} AS company,
      ${toJsonObject(sql`SELECT ${SITE_COLUMNS} FROM sites WHERE id = employees.site_id`)} AS site
    FROM employees
    WHERE id = ${actor.employeeId}`;
}

export function getProfileRow(db: Database, actor: EmployeeActor) {
  return queryRow<ProfileRow>(db, selectProfileRow(actor), 'get_profile_row');
}

export function upsertEmployeeRows(db: Database, rows: EmployeeRow[]) {
  return executeStatement(db, buildUpsert('employees', COLUMN_NAMES, rows));
}

export async function findAnyEncryptedBankAccount(db: Database) {
  const row = await queryOptionalRow<{ encrypted_bank_account: string }>(
    db,
    sql`
      SELECT encrypted_bank_account
      FROM employees
      WHERE encrypted_bank_account IS NOT NULL
      LIMIT 1`,
  );
  return row?.encrypted_bank_account;
}
