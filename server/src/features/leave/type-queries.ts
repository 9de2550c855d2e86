import type { PageQuery } from '@muster/domain/api/pagination';
import {
  type LeaveType,
  leaveTypeSchema,
} from '@muster/domain/leave/type-schemas';
import sql from 'sql-template-tag';
import { queryPage } from '../../core/db/pagination';
import { queryOptionalRow, queryRow, type Database } from '../../core/db/query';
import { buildUpsert } from '../../core/db/upsert';

export const TYPE_COLUMNS = sql`
  id, company_id, name, allow_hourly, paid, limited, accrual, hours_per_year::float8,
  carry_forward_max_hours::float8, accrual_starts_on, earlier_policies, earlier_pay`;

export function listLeaveTypes(
  db: Database,
  companyId: string,
  query: PageQuery,
) {
  return queryPage<LeaveType>(db, query, {
    select: TYPE_COLUMNS,
    from: sql`leave_types`,
    where: [sql`company_id = ${companyId}`],
    orderBy: ['position'],
    direction: 'ASC',
  });
}

export function findLeaveType(db: Database, companyId: string, id: string) {
  return queryOptionalRow<LeaveType>(
    db,
    sql`SELECT ${TYPE_COLUMNS} FROM leave_types WHERE company_id = ${companyId} AND id = ${id}`,
  );
}

export function upsertLeaveType(db: Database, type: LeaveType) {
  const columnNames = leaveTypeSchema.keyof().options;
  return queryRow<LeaveType>(
    db,
    sql`${buildUpsert('leave_types', columnNames, [type])} RETURNING ${TYPE_COLUMNS}`,
  );
}
