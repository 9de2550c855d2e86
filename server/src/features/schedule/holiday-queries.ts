import type { HolidayListQuery } from '@muster/domain/schedule/admin-endpoints';
import type { Holiday, NewHoliday } from '@muster/domain/schedule/schemas';
import sql from 'sql-template-tag';
import { filterByDates } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';
import {
  queryOptionalRow,
  queryRow,
  queryRows,
  toJsonParameter,
  type Database,
} from '../../core/db/query';

export interface ChangedHoliday extends Holiday {
  is_new: boolean;
}

const HOLIDAY_COLUMNS = sql`id, company_id, date, name`;

export function listHolidays(
  db: Database,
  companyId: string,
  query: HolidayListQuery,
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
    ],
    orderBy: ['date'],
    direction: 'ASC',
  });
}

export function getHolidayOn(db: Database, companyId: string, date: string) {
  return queryRow<Holiday>(
    db,
    sql`SELECT ${HOLIDAY_COLUMNS} FROM holidays WHERE company_id = ${companyId} AND date = ${date}`,
  );
}

/** Returns only the rows that changed. */
export function upsertHolidays(
  db: Database,
  companyId: string,
  holidays: NewHoliday[],
) {
  return queryRows<ChangedHoliday>(
    db,
    sql`
      INSERT INTO holidays (company_id, date, name)
      SELECT ${companyId}, date, name
      FROM json_populate_recordset(NULL::holidays, ${toJsonParameter(holidays)})
      ORDER BY date
      ON CONFLICT (company_id, date) DO UPDATE
      SET name = excluded.name
      WHERE holidays.name <> excluded.name
      RETURNING ${HOLIDAY_COLUMNS}, xmax = 0 AS is_new`,
  );
}

export function deleteHolidayRow(db: Database, companyId: string, id: string) {
  return queryOptionalRow<NewHoliday>(
    db,
    sql`DELETE FROM holidays WHERE company_id = ${companyId} AND id = ${id} RETURNING date, name`,
  );
}
