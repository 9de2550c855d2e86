import type { PoolClient } from 'pg';
import sql from 'sql-template-tag';
import type { Actor } from '../auth/actors';
import { executeStatement, queryOptionalRow } from '../db/query';
import { requireRecord } from '../errors';

// Every write takes its locks in one order: the company, then employees by id,
// then their records. The punch path takes none.

interface Transaction {
  db: PoolClient;
  actor: Actor;
}

const COMPANY_LOCK_FUNCTIONS = {
  shared: sql`pg_advisory_xact_lock_shared`,
  exclusive: sql`pg_advisory_xact_lock`,
};

/**
 * Guards what an employee's records are counted against, such as the schedule
 * and entitlements. A write that depends on them holds the lock shared, and one
 * that changes them exclusively, so whichever commits second has seen the other.
 */
export function lockCompanyRecords(
  { db, actor }: Transaction,
  mode: keyof typeof COMPANY_LOCK_FUNCTIONS,
): Promise<void> {
  return executeStatement(
    db,
    sql`SELECT ${COMPANY_LOCK_FUNCTIONS[mode]}(hashtext('company_records'), hashtext(${actor.companyId}))`,
  );
}

export interface LockOptions {
  /** Takes `lockCompanyRecords` shared first, for a record that depends on what it guards. */
  needsCompanyLock?: boolean;
}

/**
 * Serializes the writes that check an employee's records against each other.
 * Throws a 404 unless `employeeId` belongs to the actor's company.
 */
export async function lockEmployeeRecords(
  { db, actor }: Transaction,
  employeeId: string,
  { needsCompanyLock }: LockOptions = {},
): Promise<void> {
  if (needsCompanyLock) {
    await lockCompanyRecords({ db, actor }, 'shared');
  }
  const row = await queryOptionalRow(
    db,
    sql`
      SELECT FROM employees
      WHERE company_id = ${actor.companyId} AND id = ${employeeId}
      FOR NO KEY UPDATE`,
  );
  requireRecord(row, 'employee');
}
