import type { RegularizationListQuery } from '@muster/domain/regularizations/admin-endpoints';
import type {
  NewRegularization,
  Regularization,
} from '@muster/domain/regularizations/schemas';
import type { ReviewerNotes } from '@muster/domain/api/reviewer-notes';
import sql from 'sql-template-tag';
import type { Actor, EmployeeActor } from '../../core/auth/actors';
import { filterByActor } from '../../core/db/actor-filter';
import { filterByDates, filterByValue } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';
import {
  executeStatement,
  queryRows,
  type Database,
} from '../../core/db/query';
import {
  assignDecision,
  type Decision,
} from '../../core/writes/decide-request';

const COLUMNS = sql`
  id, employee_id, date, punch_type, proposed_time, reason,
  status, reviewer_note, earlier_notes, created_at, decided_at`;

export function listRegularizations(
  db: Database,
  actor: Actor,
  query: RegularizationListQuery,
) {
  return queryPage<Regularization>(db, query, {
    select: COLUMNS,
    from: sql`regularizations`,
    where: [
      filterByActor(actor),
      filterByValue('employee_id', query.employee_id),
      filterByValue('status', query.status),
      filterByDates('date', query),
    ],
    orderBy: ['created_at', 'id'],
    direction: 'DESC',
  });
}

export function findRegularizations(db: Database, actor: Actor, ids: string[]) {
  return queryRows<Regularization>(
    db,
    sql`
      SELECT ${COLUMNS}
      FROM regularizations
      WHERE ${filterByActor(actor)} AND id = ANY (${ids})
      ORDER BY proposed_time, id`,
  );
}

export function insertRegularization(
  db: Database,
  actor: EmployeeActor,
  request: Required<NewRegularization>,
  now: Date,
) {
  return executeStatement(
    db,
    sql`
      INSERT INTO regularizations (
        id, company_id, employee_id, date, punch_type, proposed_time, reason, created_at
      )
      VALUES (
        ${request.id}, ${actor.companyId}, ${actor.employeeId}, ${request.date},
        ${request.punch_type}, ${new Date(request.proposed_time)}, ${request.reason}, ${now}
      )`,
  );
}

export function saveDecision(
  db: Database,
  id: string,
  decision: Decision & ReviewerNotes,
  punchId: string | null,
  now: Date,
) {
  return executeStatement(
    db,
    sql`
      UPDATE regularizations
      SET ${assignDecision(decision)}, punch_id = ${punchId}, decided_at = ${now}
      WHERE id = ${id}`,
  );
}
