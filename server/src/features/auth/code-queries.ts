import sql from 'sql-template-tag';
import {
  executeStatement,
  queryOptionalRow,
  type Database,
} from '../../core/db/query';

interface SignInCode {
  employee_id: string;
  code_hash: string;
  attempt_count: number;
  expires_at: string;
}

/** Resolves undefined, and stores nothing, when no active employee has `email`. */
export function replaceSignInCode(
  db: Database,
  {
    email,
    codeHash,
    expiresAt,
  }: { email: string; codeHash: string; expiresAt: Date },
) {
  return queryOptionalRow<{ left_on: string | null; timezone: string }>(
    db,
    sql`
      WITH stored AS (
        INSERT INTO sign_in_codes (employee_id, code_hash, expires_at)
        SELECT id, ${codeHash}, ${expiresAt}
        FROM employees
        WHERE email = ${email} AND active
        ON CONFLICT (employee_id) DO UPDATE
        SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0
        RETURNING employee_id
      )
      SELECT left_on, timezone
      FROM stored
      JOIN employees ON employees.id = stored.employee_id
      JOIN companies ON companies.id = employees.company_id`,
  );
}

/** False once the code has expired, been used or been replaced. */
export async function isCodeCurrent(
  db: Database,
  email: string,
  codeHash: string,
  now: Date,
): Promise<boolean> {
  const row = await queryOptionalRow(
    db,
    sql`
      SELECT FROM sign_in_codes
      WHERE employee_id = (SELECT id FROM employees WHERE email = ${email} AND active)
        AND code_hash = ${codeHash} AND expires_at > ${now}`,
  );
  return row !== undefined;
}

/** Also locks the code's row until the transaction ends. */
export function recordCodeAttempt(db: Database, email: string) {
  return queryOptionalRow<SignInCode>(
    db,
    sql`
      UPDATE sign_in_codes
      SET attempt_count = attempt_count + 1
      WHERE employee_id = (SELECT id FROM employees WHERE email = ${email} AND active)
      RETURNING employee_id, code_hash, attempt_count, expires_at`,
  );
}

export function deleteSignInCodes(db: Database, employeeIds: string[]) {
  return executeStatement(
    db,
    sql`DELETE FROM sign_in_codes WHERE employee_id = ANY (${employeeIds})`,
  );
}
