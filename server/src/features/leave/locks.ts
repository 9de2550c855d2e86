import sql from 'sql-template-tag';
import { executeStatement, type Database } from '../../core/db/query';

const LOCK_FUNCTIONS = {
  shared: sql`pg_advisory_xact_lock_shared`,
  exclusive: sql`pg_advisory_xact_lock`,
};

/**
 * Guards what a request is counted against: the company's schedule and
 * entitlements. A new request holds the lock shared, and a change of either
 * holds it exclusively, so whichever commits second has seen the other.
 */
export function lockLeaveInputs(
  db: Database,
  companyId: string,
  mode: keyof typeof LOCK_FUNCTIONS,
) {
  return executeStatement(
    db,
    sql`SELECT ${LOCK_FUNCTIONS[mode]}(hashtext('leave_inputs'), hashtext(${companyId}))`,
  );
}
