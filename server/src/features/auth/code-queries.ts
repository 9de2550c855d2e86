import sql from 'sql-template-tag';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../core/db/query';

interface SignInCode {
  employee_id: string;
  code_hash: string;
  attempt_count: number;
  expires_at: string;
}

/** Resolves false, and stores nothing, when no active employee has `email`. */
export async function replaceSignInCode(
  db: Database,
  {
    email,
    codeHash,
    expiresAt,
  }: { email: string; codeHash: string; expiresAt: Date },
): Promise<boolean> {
  const rows = await queryRows(
    db,
    sql`
      INSERT INTO sign_in_codes (employee_id, code_hash, expires_at)
      SELECT id, ${codeHash}, ${expiresAt}
      FROM employees
      WHERE email = ${email} AND active
      ON CONFLICT (employee_id) DO UPDATE
      SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0
      RETURNING employee_id`,
  );
  return rows.length > 0;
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
