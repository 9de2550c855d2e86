import type { PageQuery } from '@muster/domain/api/pagination';
import type {
  LeaveType,
  NewLeaveType,
} from '@muster/domain/leave/balance-schemas';
import sql from 'sql-template-tag';
import { queryPage } from '../../core/db/pagination';
import { queryOptionalRow, queryRow, type Database } from '../../core/db/query';

const TYPE_COLUMNS = sql`id, company_id, name, allow_hourly`;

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

export function insertLeaveType(
  db: Database,
  companyId: string,
  { name, allow_hourly }: NewLeaveType,
) {
  return queryRow<LeaveType>(
    db,
    sql`
      INSERT INTO leave_types (company_id, name, allow_hourly)
      VALUES (${companyId}, ${name}, ${allow_hourly})
      RETURNING ${TYPE_COLUMNS}`,
  );
}

export function patchLeaveType(
  db: Database,
  companyId: string,
  id: string,
  patch: Partial<NewLeaveType>,
) {
  return queryOptionalRow<LeaveType>(
    db,
    sql`
      UPDATE leave_types
      SET name = coalesce(${patch.name}, name),
        allow_hourly = coalesce(${patch.allow_hourly}, allow_hourly)
      WHERE company_id = ${companyId} AND id = ${id}
      RETURNING ${TYPE_COLUMNS}`,
  );
}
