import type { HolidayListQuery } from '@muster/domain/schedule/admin-endpoints';
import type { Holiday } from '@muster/domain/schedule/schemas';
import sql from 'sql-template-tag';
import { filterByDates, filterByValues } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  toJsonParameter,
  type Database,
} from '../../core/db/query';

const HOLIDAY_COLUMNS = sql`id, company_id, date, name, site_ids`;

export function listHolidays(
  db: Database,
  companyId: string,
  query: HolidayListQuery & { ids?: string[] },
) {
  const { year } = query;
  const yearRange = year ? { from: `${year}-01-01`, to: `${year}-12-31` } : {};
  return queryPage<Holiday>(db, query, {
    select: HOLIDAY_COLUMNS,
    from: sql`holidays`,
    where: [
      sql`company_id = ${companyId}`,
      filterByDates('date', yearRange),
      filterByDates('date', query),
      filterByValues('id', query.ids),
    ],
    orderBy: ['date', 'id'],
    direction: 'ASC',
  });
}

export function listHolidaysOn(
  db: Database,
  companyId: string,
  dates: string[],
) {
  return queryRows<Holiday>(
    db,
    sql`SELECT ${HOLIDAY_COLUMNS} FROM holidays WHERE company_id = ${companyId} AND date = ANY (${dates})`,
  );
}

export function findHoliday(db: Database, companyId: string, id: string) {
  return queryOptionalRow<Holiday>(
    db,
    sql`SELECT ${HOLIDAY_COLUMNS} FROM holidays WHERE company_id = ${companyId} AND id = ${id}`,
  );
}

export function upsertHolidays(db: Database, holidays: Holiday[]) {
  return executeStatement(
    db,
    sql`
      INSERT INTO holidays (${HOLIDAY_COLUMNS})
      SELECT ${HOLIDAY_COLUMNS}
      FROM json_populate_recordset(NULL::holidays, ${toJsonParameter(holidays)})
      ON CONFLICT (id) DO UPDATE SET name = excluded.name, site_ids = excluded.site_ids`,
  );
}

export function deleteHolidayRow(db: Database, id: string) {
  return executeStatement(db, sql`DELETE FROM holidays WHERE id = ${id}`);
}
