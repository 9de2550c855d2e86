import type { DateRange } from '@muster/domain/api/fields';
import type { StatusListQuery } from '@muster/domain/api/pagination';
import type { LeaveCount } from '@muster/domain/leave/count';
import type { LeaveRequest, LeaveStatus } from '@muster/domain/leave/schemas';
import type { LeaveTerms } from '@muster/domain/leave/terms';
import type { LeaveType } from '@muster/domain/leave/type-schemas';
import type { ReviewerNotes } from '@muster/domain/api/reviewer-notes';
import sql from 'sql-template-tag';
import type { Actor } from '../../core/auth/actors';
import { filterByActor } from '../../core/db/actor-filter';
import { filterByDates, filterByValue } from '../../core/db/filters';
import { toJsonArray } from '../../core/db/json';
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
import type { Write } from '../../core/writes/run-write';
import {
  CANCELLATION_COLUMNS,
  getCreationFields,
} from './cancellation-queries';

type RequestCount = LeaveCount & Pick<LeaveRequest, 'id' | 'cancelled_dates'>;

type NewRequestRow = LeaveTerms &
  RequestCount &
  Pick<LeaveRequest, 'employee_id' | 'reason' | 'paid' | 'applied_on'>;

const CANCELLATIONS = sql`
  SELECT ${CANCELLATION_COLUMNS}
  FROM leave_cancellations
  WHERE leave_request_id = leave_requests.id
  ORDER BY created_at, start_date`;

const REQUEST_COLUMNS = sql`
  id, employee_id, leave_type_id, unit, start_date, end_date, half, start_time,
  requested_hours, hours, reason, status, reviewer_note, earlier_notes,
  created_at, approved_at, decided_at, applied_on,
  counted_dates::text[], cancelled_dates::text[], start_time_date,
  paid IS NOT FALSE AS paid, entered_by IS NOT NULL AS is_entered_by_admin,
  ${toJsonArray(CANCELLATIONS)} AS cancellations,
  (SELECT name FROM leave_types WHERE id = leave_type_id) AS leave_type_name,
  (
    SELECT json_agg(json_build_object('year', year, 'hours', hours) ORDER BY year)
    FROM leave_charges
    WHERE request_id = leave_requests.id
  ) AS charges`;

export function listLeaveRequests(
  db: Database,
  companyId: string,
  query: StatusListQuery,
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

export function listRequestsByIds(db: Database, actor: Actor, ids: string[]) {
  return queryRows<LeaveRequest>(
    db,
    sql`SELECT ${REQUEST_COLUMNS} FROM leave_requests WHERE id = ANY (${ids}) AND ${filterByActor(actor)}`,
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
  write: Write,
  request: NewRequestRow,
): Promise<void> {
  const row = { ...request, ...getCreationFields(write) };
  await executeStatement(
    write.db,
    sql`
      INSERT INTO leave_requests
      SELECT * FROM json_populate_record(NULL::leave_requests, ${toJsonParameter(row)})`,
  );
  await upsertCharges(write.db, [request]);
}

export async function updateRequestCounts(
  db: Database,
  counts: RequestCount[],
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE leave_requests
      SET hours = counted.hours,
        counted_dates = counted.counted_dates,
        cancelled_dates = counted.cancelled_dates,
        start_time_date = counted.start_time_date
      FROM json_populate_recordset(NULL::leave_requests, ${toJsonParameter(counts)}) AS counted
      WHERE leave_requests.id = counted.id`,
  );
  await upsertCharges(db, counts);
}

/** Returns the requests whose `paid` changes. A first value covers all earlier time. */
export function updateRequestsPaid(
  db: Database,
  { id, company_id, paid }: LeaveType,
  firstDate: string,
) {
  return queryRows<Pick<LeaveRequest, 'id' | 'employee_id' | 'status'>>(
    db,
    sql`
      UPDATE leave_requests
      SET paid = ${paid}
      WHERE company_id = ${company_id} AND leave_type_id = ${id}
        AND (paid IS NULL OR start_date >= ${firstDate})
        AND (paid IS NOT FALSE) <> ${paid}
      RETURNING id, employee_id, status`,
  );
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
