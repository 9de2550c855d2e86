import type { ReviewerNotes } from '@muster/domain/api/reviewer-notes';
import type { StatusListQuery } from '@muster/domain/api/pagination';
import type {
  LeaveCancellation,
  LeaveStatus,
} from '@muster/domain/leave/schemas';
import sql from 'sql-template-tag';
import type { Actor } from '../../core/auth/actors';
import { filterByActor, filterByListQuery } from '../../core/db/actor-filter';
import { filterByDates } from '../../core/db/filters';
import { formatInstantColumn } from '../../core/db/json';
import { queryPage } from '../../core/db/pagination';
import {
  executeStatement,
  queryOptionalRow,
  toJsonParameter,
  type Database,
} from '../../core/db/query';
import {
  assignDecision,
  type Decision,
} from '../../core/writes/decide-request';
import type { Write } from '../../core/writes/run-write';

export type NewCancellationRow = Pick<
  LeaveCancellation,
  | 'id'
  | 'employee_id'
  | 'leave_request_id'
  | 'start_date'
  | 'end_date'
  | 'reason'
>;

/** Also nested in a request, so its instants are formatted in SQL. */
export const CANCELLATION_COLUMNS = sql`
  id, employee_id, leave_request_id, start_date, end_date, reason, status,
  reviewer_note, earlier_notes, entered_by IS NOT NULL AS is_entered_by_admin,
  ${formatInstantColumn('created_at')}, ${formatInstantColumn('decided_at')},
  (
    SELECT name
    FROM leave_requests AS request
    JOIN leave_types ON leave_types.id = request.leave_type_id
    WHERE request.id = leave_request_id
  ) AS leave_type_name`;

/** What an admin enters is approved at once; an employee's request waits. */
export function getCreationFields({ actor, now }: Write) {
  const decision =
    actor.kind === 'admin'
      ? {
          status: 'approved',
          entered_by: actor.name,
          approved_at: now,
          decided_at: now,
        }
      : { status: 'pending' };
  return {
    ...decision,
    company_id: actor.companyId,
    created_at: now,
    earlier_notes: [],
  };
}

export function listLeaveCancellations(
  db: Database,
  actor: Actor,
  query: StatusListQuery,
) {
  return queryPage<LeaveCancellation>(db, query, {
    select: CANCELLATION_COLUMNS,
    from: sql`leave_cancellations`,
    where: [
      filterByListQuery(actor, query),
      filterByDates('end_date', { from: query.from }),
      filterByDates('start_date', { to: query.to }),
    ],
    orderBy: ['leave_cancellations.created_at', 'id'],
    direction: 'DESC',
  });
}

export function findCancellation(db: Database, actor: Actor, id: string) {
  return queryOptionalRow<LeaveCancellation>(
    db,
    sql`
      SELECT ${CANCELLATION_COLUMNS}
      FROM leave_cancellations
      WHERE id = ${id} AND ${filterByActor(actor)}`,
  );
}

export function insertCancellations(
  write: Write,
  cancellations: NewCancellationRow[],
) {
  const fields = getCreationFields(write);
  const rows = cancellations.map(cancellation => ({
    ...cancellation,
    ...fields,
  }));
  return executeStatement(
    write.db,
    sql`
      INSERT INTO leave_cancellations
      SELECT * FROM json_populate_recordset(NULL::leave_cancellations, ${toJsonParameter(rows)})`,
  );
}

export function updateCancellationStatus(
  { db, now }: Write,
  id: string,
  decision: Decision<LeaveStatus> & ReviewerNotes,
) {
  return executeStatement(
    db,
    sql`
      UPDATE leave_cancellations
      SET ${assignDecision(decision)}, decided_at = ${now}
      WHERE id = ${id}`,
  );
}
