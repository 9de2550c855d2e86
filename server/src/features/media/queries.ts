import type { Media, MediaKind } from '@muster/domain/media/schemas';
import sql from 'sql-template-tag';
import type { Actor } from '../../core/auth/actors';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../core/db/query';

export function insertMedia(
  db: Database,
  media: Media & {
    employeeId: string;
    kind: MediaKind;
    digest: Buffer | null;
    createdAt: Date;
  },
) {
  return executeStatement(
    db,
    sql`
      INSERT INTO media (path, employee_id, kind, mime, digest, created_at)
      VALUES (${media.path}, ${media.employeeId}, ${media.kind}, ${media.mime}, ${media.digest}, ${media.createdAt})`,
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
