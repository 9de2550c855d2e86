import type { PunchListQuery } from '@muster/domain/punches/admin-endpoints';
import type { AdminPunch, Punch } from '@muster/domain/punches/schemas';
import sql, { raw } from 'sql-template-tag';
import type { AdminActor } from '../../core/auth/actors';
import { filterByLocalDates, filterByValue } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';
import {
  executeStatement,
  queryRows,
  toJsonParameter,
  type Database,
} from '../../core/db/query';

export interface CompanyPunch extends AdminPunch {
  company_id: string;
}

const COLUMN_NAMES: (keyof AdminPunch)[] = [
  'id',
  'employee_id',
  'type',
  'taken_at',
  'lat',
  'lng',
  'accuracy_m',
  'selfie_path',
  'inside_site',
  'site_id',
  'source',
  'flags',
  'regularized_date',
  'reason',
  'device_taken_at',
  'device_sent_at',
  'synced_at',
  'rejection_code',
  'voided_at',
  'reviewed_at',
];

export const PUNCH_COLUMNS = raw(COLUMN_NAMES.join());

// A refusal is superseded once the same id has been stored as a punch.
export const REFUSED_PUNCHES = sql`
  refused_punches AS refused
  WHERE NOT EXISTS (
    SELECT FROM punches WHERE id = refused.id AND employee_id = refused.employee_id
  )`;

const REJECTED_PUNCHES = sql`(
  SELECT company_id, ${PUNCH_COLUMNS} FROM punches WHERE rejection_code IS NOT NULL
  UNION ALL
  SELECT company_id, ${PUNCH_COLUMNS} FROM ${REFUSED_PUNCHES}
) AS rejected`;

/** Leaves `query.status` to the caller where it depends on pairing. */
export function listPunchRows(
  db: Database,
  actor: AdminActor,
  query: PunchListQuery,
) {
  const isRejectedList = query.status === 'rejected';
  const timeColumn = isRejectedList
    ? 'coalesce(taken_at, synced_at)'
    : 'taken_at';
  return queryPage<AdminPunch>(db, query, {
    select: PUNCH_COLUMNS,
    from: isRejectedList ? REJECTED_PUNCHES : sql`punches`,
    where: [
      sql`company_id = ${actor.companyId}`,
      filterByValue('employee_id', query.employee_id),
      filterByLocalDates(timeColumn, query, actor.zoneHistory),
      query.flag ? sql`${query.flag} = ANY (flags)` : sql`TRUE`,
    ],
    orderBy: [timeColumn, 'id'],
    direction: 'DESC',
  });
}

/**
 * Also adds the punches to the change feed, so that the upload path needs no
 * transaction. Inserting in id order keeps concurrent retries from deadlocking.
 */
export async function insertPunches(
  db: Database,
  punches: CompanyPunch[],
): Promise<void> {
  await queryRows(
    db,
    sql`
      WITH inserted AS (
        INSERT INTO punches (company_id, ${PUNCH_COLUMNS})
        SELECT company_id, ${PUNCH_COLUMNS}
        FROM json_populate_recordset(NULL::punches, ${toJsonParameter(punches)})
        ORDER BY id
        RETURNING company_id, employee_id, id, synced_at
      )
      INSERT INTO pending_changes (company_id, employee_id, entity, record_id, changed_at)
      SELECT company_id, employee_id, 'punch', id, synced_at FROM inserted`,
    'insert_punches',
  );
}

/** Keeps the latest attempt of each id, and an admin's review of an earlier one. */
export function upsertRefusedPunches(
  db: Database,
  companyId: string,
  refusals: AdminPunch[],
) {
  const assignments = COLUMN_NAMES.filter(name => name !== 'reviewed_at').map(
    name => `${name} = excluded.${name}`,
  );
  return executeStatement(
    db,
    sql`
      INSERT INTO refused_punches (company_id, ${PUNCH_COLUMNS})
      SELECT ${companyId}, ${PUNCH_COLUMNS}
      FROM json_populate_recordset(NULL::refused_punches, ${toJsonParameter(refusals)})
      ORDER BY id
      ON CONFLICT (company_id, employee_id, id) DO UPDATE SET ${raw(assignments.join())}`,
  );
}

export function clearRejectionCodes(db: Database, punchIds: string[]) {
  return executeStatement(
    db,
    sql`UPDATE punches SET rejection_code = NULL WHERE id = ANY (${punchIds}) AND rejection_code IS NOT NULL`,
  );
}

/** Includes voided punches, and no refused one. */
export function listStoredPunches(
  db: Database,
  companyId: string,
  ids: string[],
) {
  return queryRows<AdminPunch & Punch>(
    db,
    sql`SELECT ${PUNCH_COLUMNS} FROM punches WHERE company_id = ${companyId} AND id = ANY (${ids})`,
  );
}

export function updatePosition(
  db: Database,
  id: string,
  { lat, lng, accuracy_m, inside_site, site_id }: AdminPunch,
) {
  return executeStatement(
    db,
    sql`
      UPDATE punches
      SET (lat, lng, accuracy_m, inside_site, site_id)
        = (${lat}, ${lng}, ${accuracy_m}, ${inside_site}, ${site_id})
      WHERE id = ${id}`,
  );
}

export function updateVoidedAt(
  db: Database,
  id: string,
  voidedAt: Date | null,
) {
  return executeStatement(
    db,
    sql`UPDATE punches SET voided_at = ${voidedAt} WHERE id = ${id}`,
  );
}
