import type { DateRange } from '@muster/domain/api/fields';
import type { LeaveRequestListQuery } from '@muster/domain/leave/admin-endpoints';
import type { LeaveRequest, LeaveStatus } from '@muster/domain/leave/schemas';
import type { LeaveTerms } from '@muster/domain/leave/terms';
import type { ReviewerNotes } from '@muster/domain/api/reviewer-notes';
import sql from 'sql-template-tag';
import type { Actor, EmployeeActor } from '../../core/auth/actors';
import { filterByActor } from '../../core/db/actor-filter';
import { filterByDates, filterByValue } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  toJsonParameter,
  type Database,
} from '../../core/db/query';
import {
  assignDecision,
  type Decision,
} from '../../core/writes/decide-request';

type RequestCount = Pick<LeaveRequest, 'id' | 'hours' | 'charges'>;

type NewRequestRow = LeaveTerms & RequestCount & { reason: string };

const REQUEST_COLUMNS = sql`
  id, employee_id, leave_type_id, unit, start_date, end_date, half, start_time,
  requested_hours, hours, reason, status, reviewer_note, earlier_notes,
  created_at, approved_at, decided_at,
  (SELECT name FROM leave_types WHERE id = leave_type_id) AS leave_type_name,
  (
    SELECT json_agg(json_build_object('year', year, 'hours', hours) ORDER BY year)
    FROM leave_charges
    WHERE request_id = leave_requests.id
  ) AS charges`;

export function listLeaveRequests(
  db: Database,
  companyId: string,
  query: LeaveRequestListQuery,
) {
  return queryPage<LeaveRequest>(db, query, {
    select: REQUEST_COLUMNS,
    from: sql`leave_requests`,
    where: [
      sql`company_id = ${companyId}`,
      filterByValue('employee_id', query.employee_id),
      filterByValue('status', query.status),
      filterByDates('end_date', { from: query.from }),
      filterByDates('start_date', { to: query.to }),
    ],
    orderBy: ['start_date', 'created_at', 'id'],
    direction: 'DESC',
  });
}

export function findLeaveRequest(db: Database, actor: Actor, id: string) {
  return queryOptionalRow<LeaveRequest>(
    db,
    sql`SELECT ${REQUEST_COLUMNS} FROM leave_requests WHERE id = ${id} AND ${filterByActor(actor)}`,
  );
}

/** The pending and approved requests that share a date with `range`. */
export function listActiveRequests(
  db: Database,
  companyId: string,
  range: DateRange,
  employeeIds?: string[],
) {
  return queryRows<LeaveRequest>(
    db,
    sql`
      SELECT ${REQUEST_COLUMNS}
      FROM leave_requests
      WHERE company_id = ${companyId}
        AND status IN ('pending', 'approved')
        AND end_date >= ${range.from} AND start_date <= ${range.to}
        AND ${employeeIds ? sql`employee_id = ANY (${employeeIds})` : sql`TRUE`}`,
  );
}

function upsertCharges(db: Database, counts: RequestCount[]) {
  const rows = counts.flatMap(({ id, charges }) =>
    charges.map(charge => ({ request_id: id, ...charge })),
  );
  return executeStatement(
    db,
    sql`
      INSERT INTO leave_charges
      SELECT * FROM json_populate_recordset(NULL::leave_charges, ${toJsonParameter(rows)})
      ON CONFLICT (request_id, year) DO UPDATE SET hours = excluded.hours`,
  );
}

export async function insertLeaveRequest(
  db: Database,
  actor: EmployeeActor,
  request: NewRequestRow,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO leave_requests (
        id, company_id, employee_id, leave_type_id, unit, start_date, end_date,
        half, start_time, requested_hours, hours, reason, status, created_at
      )
      VALUES (
        ${request.id}, ${actor.companyId}, ${actor.employeeId}, ${request.leave_type_id},
        ${request.unit}, ${request.start_date}, ${request.end_date},
        ${request.half}, ${request.start_time}, ${request.requested_hours},
        ${request.hours}, ${request.reason}, 'pending', ${now}
      )`,
  );
  await upsertCharges(db, [request]);
}

export async function updateRequestCounts(
  db: Database,
  counts: RequestCount[],
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE leave_requests
      SET hours = counted.hours
      FROM unnest(
        ${counts.map(count => count.id)}::uuid[],
        ${counts.map(count => count.hours)}::integer[]
      ) AS counted (id, hours)
      WHERE leave_requests.id = counted.id`,
  );
  await upsertCharges(db, counts);
}

export function updateRequestStatus(
  db: Database,
  id: string,
  decision: Decision<LeaveStatus> & ReviewerNotes,
  now: Date,
) {
  return executeStatement(
    db,
    sql`
      UPDATE leave_requests
      SET ${assignDecision(decision)},
        decided_at = ${now},
        approved_at = ${decision.status === 'approved' ? now : sql`approved_at`}
      WHERE id = ${id}`,
  );
}
