import type { ReviewerNotes } from '@muster/domain/api/reviewer-notes';
import { getRangeBounds } from '@muster/domain/attendance/input-bounds';
import type { PunchHistory } from '@muster/domain/punches/history';
import type { StatusListQuery } from '@muster/domain/api/pagination';
import type {
  ProposedPunch,
  Regularization,
} from '@muster/domain/regularizations/schemas';
import sql, { type Sql } from 'sql-template-tag';
import type { Actor } from '../../core/auth/actors';
import { filterByActor, filterByListQuery } from '../../core/db/actor-filter';
import { filterByDates } from '../../core/db/filters';
import { formatInstantColumn, toJsonObject } from '../../core/db/json';
import { queryPage } from '../../core/db/pagination';
import {
  executeStatement,
  queryRows,
  type Database,
} from '../../core/db/query';
import { assignDecision } from '../../core/writes/decide-request';
import type { Write } from '../../core/writes/run-write';
import { loadPunchHistory } from '../attendance/history-queries';

export type RequestDecision = Pick<Regularization, 'status'> & ReviewerNotes;

const REPLACED_PUNCH = toJsonObject(sql`
  SELECT type, ${formatInstantColumn('taken_at')} FROM punches WHERE id = replaces_punch_id`);

const COLUMNS = sql`
  id, request_id, employee_id, date, punch_type, proposed_time,
  replaces_punch_id, ${REPLACED_PUNCH} AS replaced_punch, punch_id, reason,
  status, reviewer_note, earlier_notes, created_by, created_at, decided_at, decisions`;

/** The employee sees this name, so it loses the audit log's command-line prefix. */
function getAdminName(actor: Actor): string | null {
  return actor.kind === 'admin' ? actor.name.replace(/^cli:/, '') : null;
}

/** With `onePerRequest`, lists only the first regularization of each request. */
export function listRegularizations(
  db: Database,
  actor: Actor,
  query: StatusListQuery,
  { onePerRequest = false } = {},
) {
  return queryPage<Regularization>(db, query, {
    select: COLUMNS,
    from: sql`regularizations`,
    where: [
      filterByListQuery(actor, query),
      filterByDates('date', query),
      onePerRequest ? sql`id = request_id` : sql`TRUE`,
    ],
    orderBy: ['created_at', 'id'],
    direction: 'DESC',
  });
}

function listInTimeOrder(db: Database, actor: Actor, filter: Sql) {
  return queryRows<Regularization>(
    db,
    sql`
      SELECT ${COLUMNS}
      FROM regularizations
      WHERE ${filterByActor(actor)} AND ${filter}
      ORDER BY proposed_time, id`,
  );
}

export function findRegularizations(db: Database, actor: Actor, ids: string[]) {
  return listInTimeOrder(db, actor, sql`id = ANY (${ids})`);
}

/** The regularizations that were sent together as the given requests. */
export function listRequestItems(
  db: Database,
  actor: Actor,
  ...requestIds: string[]
) {
  return listInTimeOrder(db, actor, sql`request_id = ANY (${requestIds})`);
}

/** Stores `items` as one pending request, whose id is that of the first. */
export async function insertRegularizations(
  { db, actor, now }: Write,
  employeeId: string,
  items: (ProposedPunch & { reason: string })[],
  { endsDuty = false } = {},
): Promise<void> {
  for (const item of items) {
    await executeStatement(
      db,
      sql`
        INSERT INTO regularizations (
          id, request_id, company_id, employee_id, date, punch_type, proposed_time,
          replaces_punch_id, reason, ended_duty, created_by, created_at
        )
        VALUES (
          ${item.id}, ${items[0]?.id}, ${actor.companyId}, ${employeeId}, ${item.date},
          ${item.punch_type}, ${item.proposed_time && new Date(item.proposed_time)},
          ${item.replaces_punch_id}, ${item.reason}, ${endsDuty}, ${getAdminName(actor)}, ${now}
        )`,
    );
  }
}

export function saveDecision(
  { db, actor, now }: Write,
  id: string,
  decision: RequestDecision,
  punchId: string | null,
) {
  const entry = {
    status: decision.status,
    decided_by: getAdminName(actor),
    decided_at: now,
    reviewer_note: decision.reviewer_note,
  };
  return executeStatement(
    db,
    sql`
      UPDATE regularizations
      SET ${assignDecision(decision)},
        punch_id = ${punchId},
        decided_at = ${now},
        decisions = decisions || ${JSON.stringify([entry])}::jsonb
      WHERE id = ${id}`,
  );
}

/** The history around the dates of `items`. */
export function loadRequestHistory(
  db: Database,
  employeeId: string,
  items: { date: string }[],
): Promise<PunchHistory> {
  const dates = items.map(item => item.date);
  const from = dates.reduce((a, b) => (a < b ? a : b));
  const to = dates.reduce((a, b) => (a > b ? a : b));
  return loadPunchHistory(db, employeeId, getRangeBounds({ from, to }));
}
