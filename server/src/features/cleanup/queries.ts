import type { PageQuery } from '@muster/domain/api/pagination';
import sql, { raw, type Sql } from 'sql-template-tag';
import { queryPage } from '../../core/db/pagination';
import {
  executeStatement,
  queryRows,
  type Database,
} from '../../core/db/query';

// Each statement takes at most BATCH_SIZE rows and skips those that are locked,
// so that several processes share the work and none waits for a request.
export const BATCH_SIZE = 500;

/** Returns the number of deleted rows. `table` and `keyColumn` are SQL text. */
async function deleteBatch(
  db: Database,
  table: string,
  keyColumn: string,
  condition: Sql,
): Promise<number> {
  const rows = await queryRows(
    db,
    sql`
      DELETE FROM ${raw(table)}
      WHERE ${raw(keyColumn)} = ANY (ARRAY(
        SELECT ${raw(keyColumn)} FROM ${raw(table)}
        WHERE ${condition}
        LIMIT ${BATCH_SIZE}
        FOR UPDATE SKIP LOCKED
      ))
      RETURNING 1`,
  );
  return rows.length;
}

export function deleteExpiredCodes(
  db: Database,
  table: 'sign_in_codes' | 'activation_codes',
  cutoff: Date,
) {
  return deleteBatch(db, table, 'employee_id', sql`expires_at < ${cutoff}`);
}

export function deleteIdleSessions(db: Database, cutoff: Date) {
  return deleteBatch(db, 'sessions', 'id', sql`refreshed_at < ${cutoff}`);
}

export function deleteOldPoints(db: Database, cutoff: Date) {
  // Listing the companies lets the index on (company_id, recorded_at) find the rows.
  const condition = sql`company_id = ANY (ARRAY(SELECT id FROM companies)) AND recorded_at < ${cutoff}`;
  return deleteBatch(db, 'location_points', 'id', condition);
}

function filterUnusedChangedDates(companyId: string | Sql): Sql {
  return sql`
    company_id = ${companyId}
    AND NOT EXISTS (SELECT FROM pay_periods WHERE company_id = ${companyId})`;
}

export function listCompaniesWithUnusedDates(db: Database) {
  return queryRows<{ id: string }>(
    db,
    sql`
      SELECT id FROM companies
      WHERE EXISTS (SELECT FROM changed_dates WHERE ${filterUnusedChangedDates(sql`companies.id`)})`,
  );
}

export function deleteUnusedChangedDates(db: Database, companyId: string) {
  const condition = filterUnusedChangedDates(companyId);
  return deleteBatch(db, 'changed_dates', 'id', condition);
}

/** Takes the start of the feed, and records the last cursor that it invalidates. */
export async function deleteOldChanges(db: Database, cutoff: Date) {
  const rows = await queryRows(
    db,
    sql`
      WITH deleted AS (
        DELETE FROM changes
        WHERE changed_at < ${cutoff} AND position = ANY (ARRAY(
          SELECT position FROM changes ORDER BY position LIMIT ${BATCH_SIZE}
        ))
        RETURNING position
      ), advanced AS (
        UPDATE change_feed
        SET oldest_cursor = last.position
        FROM (SELECT max(position) AS position FROM deleted) AS last
        WHERE oldest_cursor < last.position
      )
      SELECT FROM deleted`,
  );
  return rows.length;
}

function listMediaWhere(db: Database, condition: Sql, query: PageQuery) {
  return queryPage<{ path: string }>(db, query, {
    select: sql`path`,
    from: sql`media`,
    where: [condition],
    orderBy: ['created_at', 'path'],
    direction: 'ASC',
  });
}

/** Receipts and ID photos. */
export function listOldDocuments(db: Database, cutoff: Date, query: PageQuery) {
  const condition = sql`kind <> 'selfie' AND created_at < ${cutoff}`;
  return listMediaWhere(db, condition, query);
}

/**
 * A punch keeps its selfie, so the millions that earlier runs checked are skipped.
 * The window counts back from an upload, so that it also covers a long downtime.
 */
export function listUncheckedSelfies(
  db: Database,
  cutoff: Date,
  query: PageQuery,
) {
  const windowStart = sql`
    SELECT max(created_at) - interval '14 days' FROM media WHERE created_at < ${cutoff}`;
  const condition = sql`kind = 'selfie' AND created_at >= (${windowStart}) AND created_at < ${cutoff}`;
  return listMediaWhere(db, condition, query);
}

async function lockMediaBatch(db: Database, condition: Sql): Promise<string[]> {
  const rows = await queryRows<{ path: string }>(
    db,
    sql`SELECT path FROM media WHERE ${condition} LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED`,
  );
  return rows.map(row => row.path);
}

/** Returns those of `paths` that no record refers to. */
export function lockUnattachedMedia(db: Database, paths: string[]) {
  return lockMediaBatch(
    db,
    sql`
      path = ANY (${paths})
      AND NOT EXISTS (SELECT FROM punches WHERE selfie_path = media.path)
      AND NOT EXISTS (SELECT FROM refused_punches WHERE selfie_path = media.path)
      AND NOT EXISTS (SELECT FROM receipts WHERE receipts.path = media.path)
      AND NOT EXISTS (SELECT FROM employees WHERE id_doc_path = media.path)`,
  );
}

/** Locks a batch of selfies, removes them from their punches, and returns their paths. */
export async function detachOldSelfies(
  db: Database,
  cutoff: Date,
): Promise<string[]> {
  const paths = await lockMediaBatch(
    db,
    sql`kind = 'selfie' AND created_at < ${cutoff}`,
  );
  for (const table of [sql`punches`, sql`refused_punches`]) {
    await executeStatement(
      db,
      sql`UPDATE ${table} SET selfie_path = NULL WHERE selfie_path = ANY (${paths})`,
    );
  }
  return paths;
}
