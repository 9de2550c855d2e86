import type { Media, MediaKind } from '@muster/domain/media/schemas';
import sql from 'sql-template-tag';
import type { Actor } from '../../core/auth/actors';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../core/db/query';

interface NewMedia extends Media {
  employeeId: string;
  kind: MediaKind;
  digest: Buffer | null;
  quotaBytes: number;
  createdAt: Date;
}

/**
 * Resolves false, and inserts nothing, if the employee's last 24 hours would pass
 * `maxQuotaBytes`. Selfies are counted apart, so that receipts never block a punch.
 */
export async function insertMediaWithinQuota(
  db: Database,
  media: NewMedia,
  maxQuotaBytes: number,
): Promise<boolean> {
  const { path, employeeId, kind, mime, digest, quotaBytes, createdAt } = media;
  const rows = await queryRows(
    db,
    sql`
      INSERT INTO media (path, employee_id, kind, mime, digest, quota_bytes, created_at)
      SELECT ${path}, ${employeeId}, ${kind}, ${mime}, ${digest}, ${quotaBytes}, ${createdAt}
      FROM media
      WHERE employee_id = ${employeeId} AND quota_bytes > 0
        AND created_at > ${createdAt}::timestamptz - interval '24 hours'
        AND (kind = 'selfie') = ${kind === 'selfie'}
      HAVING coalesce(sum(quota_bytes), 0) <= ${maxQuotaBytes - quotaBytes}
      RETURNING 1`,
    'insert_media',
  );
  return rows.length > 0;
}

export function deleteMediaRows(db: Database, paths: string[]) {
  return executeStatement(
    db,
    sql`DELETE FROM media WHERE path = ANY (${paths})`,
  );
}

export function findAnyMedia(db: Database) {
  return queryOptionalRow<Media>(
    db,
    sql`SELECT path, mime FROM media ORDER BY path LIMIT 1`,
  );
}

/** A file is visible to its uploader and to the admins of the uploader's company. */
export function findVisibleMedia(db: Database, actor: Actor, path: string) {
  const isVisible =
    actor.kind === 'admin'
      ? sql`employees.company_id = ${actor.companyId}`
      : sql`employees.id = ${actor.employeeId}`;
  return queryOptionalRow<Media>(
    db,
    sql`
      SELECT path, mime
      FROM media
      JOIN employees ON employees.id = media.employee_id
      WHERE path = ${path} AND ${isVisible}`,
  );
}

/** Returns those of `paths` that the employee may attach, locked against cleanup. */
export function lockOwnMedia(
  db: Database,
  {
    employeeId,
    kind,
    paths,
  }: { employeeId: string; kind: MediaKind; paths: string[] },
) {
  return queryRows<Media>(
    db,
    sql`
      SELECT path, mime
      FROM media
      WHERE path = ANY (${paths}) AND employee_id = ${employeeId} AND kind = ${kind}
      FOR KEY SHARE`,
  );
}
