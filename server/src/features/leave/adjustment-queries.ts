import type { LeaveAdjustment } from '@muster/domain/leave/balance-schemas';
import sql from 'sql-template-tag';
import {
  queryOptionalRow,
  queryRow,
  toJsonParameter,
  type Database,
} from '../../core/db/query';

const ADJUSTMENT_COLUMNS = sql`
  id, employee_id, leave_type_id, date, hours::float8, reason, created_by, created_at`;

export function findAdjustment(db: Database, employeeId: string, id: string) {
  return queryOptionalRow<LeaveAdjustment>(
    db,
    sql`
      SELECT ${ADJUSTMENT_COLUMNS}
      FROM leave_adjustments
      WHERE employee_id = ${employeeId} AND id = ${id}`,
  );
}

export function insertAdjustment(
  db: Database,
  adjustment: LeaveAdjustment & { company_id: string },
) {
  return queryRow<LeaveAdjustment>(
    db,
    sql`
      INSERT INTO leave_adjustments
      SELECT * FROM json_populate_record(NULL::leave_adjustments, ${toJsonParameter(adjustment)})
      RETURNING ${ADJUSTMENT_COLUMNS}`,
  );
}
