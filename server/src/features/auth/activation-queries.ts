import { toLocalDate } from '@muster/domain/time/zone';
import sql, { type Sql } from 'sql-template-tag';
import type { AdminActor } from '../../core/auth/actors';
import { filterCurrentStaff } from '../../core/db/employee-filters';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../core/db/query';

interface NewActivationCode {
  employeeId: string;
  codeHash: string;
  maxUses: number;
  expiresAt: string;
}

function filterValidCodes(now: Date): Sql {
  return sql`remaining_uses > 0 AND expires_at > ${now}`;
}

/** Keeps the employee from being deactivated until the transaction ends. */
export function lockEmployeeAccess(
  db: Database,
  companyId: string,
  id: string,
) {
  return queryOptionalRow<{ active: boolean; left_on: string | null }>(
    db,
    sql`
      SELECT active, left_on
      FROM employees
      WHERE company_id = ${companyId} AND id = ${id}
      FOR SHARE`,
  );
}

export function listUnreachableEmployees(
  db: Database,
  { companyId, timeZone }: AdminActor,
  now: Date,
) {
  return queryRows<{ employee_id: string }>(
    db,
    sql`
      SELECT id AS employee_id
      FROM employees
      WHERE company_id = ${companyId}
        AND email IS NULL
        AND ${filterCurrentStaff(toLocalDate(now.getTime(), timeZone))}
        AND NOT EXISTS (SELECT FROM sessions WHERE employee_id = employees.id)
        AND NOT EXISTS (
          SELECT FROM activation_codes
          WHERE employee_id = employees.id AND ${filterValidCodes(now)}
        )
      ORDER BY length(code), code`,
  );
}

export function replaceActivationCode(db: Database, code: NewActivationCode) {
  return executeStatement(
    db,
    sql`
      INSERT INTO activation_codes (employee_id, code_hash, remaining_uses, expires_at)
      VALUES (${code.employeeId}, ${code.codeHash}, ${code.maxUses}, ${code.expiresAt})
      ON CONFLICT (employee_id) DO UPDATE
      SET code_hash = excluded.code_hash,
        remaining_uses = excluded.remaining_uses,
        expires_at = excluded.expires_at`,
  );
}

/** Takes one use of a valid code, and returns its employee's id. */
export async function redeemActivationCode(
  db: Database,
  codeHash: string,
  now: Date,
): Promise<string | undefined> {
  const row = await queryOptionalRow<{ employee_id: string }>(
    db,
    sql`
      UPDATE activation_codes
      SET remaining_uses = remaining_uses - 1
      WHERE code_hash = ${codeHash} AND ${filterValidCodes(now)}
      RETURNING employee_id`,
  );
  return row?.employee_id;
}

export function deleteActivationCodes(db: Database, employeeIds: string[]) {
  return executeStatement(
    db,
    sql`DELETE FROM activation_codes WHERE employee_id = ANY (${employeeIds})`,
  );
}
