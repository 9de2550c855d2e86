import type { Pool } from 'pg';
import sql from 'sql-template-tag';
import { executeStatement, queryRow, type Database } from '../../core/db/query';

/**
 * Differs after a failover or any restore. It differs after a plain restart of
 * PostgreSQL too, since nothing tells that from the restore of a disk snapshot.
 */
const DATABASE_IDENTITY = `concat_ws(
  ' ', extract(epoch FROM pg_postmaster_start_time()), 'changes'::regclass::oid,
  (SELECT oid FROM pg_database WHERE datname = current_database())
)`;

const POSITION_SEQUENCE = `pg_get_serial_sequence('changes', 'position')`;

/** Grows faster than positions are used, so it is above those that a rewind lost. */
const CLOCK_POSITION = `(extract(epoch FROM clock_timestamp()) * 100000)::bigint`;

/**
 * Gives every committed change its position, and never one that was used before
 * a rewind. The statements run in one implicit transaction, whose lock makes
 * positions commit in ascending order.
 */
export async function sequencePendingChanges(pool: Pool): Promise<void> {
  await pool.query(`
    SELECT pg_advisory_xact_lock(hashtext('sequence_pending_changes'));
    UPDATE change_feed
    SET database_identity = ${DATABASE_IDENTITY},
      oldest_cursor = setval(${POSITION_SEQUENCE}, greatest(nextval(${POSITION_SEQUENCE}), ${CLOCK_POSITION}))
    WHERE database_identity <> ${DATABASE_IDENTITY};
    WITH moved AS (DELETE FROM pending_changes RETURNING *)
    INSERT INTO changes (company_id, employee_id, entity, record_id, changed_at)
    SELECT company_id, employee_id, entity, record_id, changed_at
    FROM moved
    ORDER BY id`);
}

/** Makes the next `sequencePendingChanges` treat the database as rewound. */
export function clearDatabaseIdentity(db: Database) {
  return executeStatement(
    db,
    sql`UPDATE change_feed SET database_identity = ''`,
  );
}

/** The cursors from which a client can continue without missing a change. */
export const CURSOR_RANGE = sql`
  SELECT
    oldest_cursor AS oldest,
    greatest(oldest_cursor, (SELECT max(position) FROM changes)) AS latest
  FROM change_feed`;

export function getCursorRange(db: Database) {
  return queryRow<{ oldest: number; latest: number }>(
    db,
    CURSOR_RANGE,
    'get_cursor_range',
  );
}
