import type { PageQuery } from '@muster/domain/api/pagination';
import type { LeaveType } from '@muster/domain/leave/type-schemas';
import sql from 'sql-template-tag';
import { queryPage } from '../../core/db/pagination';
import {
  queryOptionalRow,
  queryRow,
  toJsonParameter,
  type Database,
} from '../../core/db/query';

export const TYPE_COLUMNS = sql`
  id, company_id, name, allow_hourly, paid, limited, accrual, hours_per_year::float8,
  carry_forward_max_hours::float8, accrual_starts_on, earlier_policies`;

const WRITTEN_COLUMNS = sql`
  company_id, name, allow_hourly, paid, limited, accrual, hours_per_year,
  carry_forward_max_hours, accrual_starts_on, earlier_policies`;

function selectWrittenValues(type: Omit<LeaveType, 'id'>) {
  return sql`
    SELECT ${WRITTEN_COLUMNS}
    FROM json_populate_record(NULL::leave_types, ${toJsonParameter(type)})`;
}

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

export function insertLeaveType(db: Database, type: Omit<LeaveType, 'id'>) {
  return queryRow<LeaveType>(
    db,
    sql`
      INSERT INTO leave_types (${WRITTEN_COLUMNS})
      ${selectWrittenValues(type)}
      RETURNING ${TYPE_COLUMNS}`,
  );
}

export function replaceLeaveType(db: Database, type: LeaveType) {
  return queryRow<LeaveType>(
    db,
    sql`
      UPDATE leave_types
      SET (${WRITTEN_COLUMNS}) = (${selectWrittenValues(type)})
      WHERE id = ${type.id}
      RETURNING ${TYPE_COLUMNS}`,
  );
}
