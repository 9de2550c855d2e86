import type { HolidayListQuery } from '@muster/domain/schedule/admin-endpoints';
import { type Holiday, holidaySchema } from '@muster/domain/schedule/schemas';
import sql, { raw } from 'sql-template-tag';
import { filterByDates, filterByValues } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../core/db/query';
import { buildUpsert } from '../../core/db/upsert';

const COLUMN_NAMES = holidaySchema.keyof().options;
const HOLIDAY_COLUMNS = raw(COLUMN_NAMES.join());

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
  return executeStatement(db, buildUpsert('holidays', COLUMN_NAMES, holidays));
}

export function deleteHolidayRow(db: Database, id: string) {
  return executeStatement(db, sql`DELETE FROM holidays WHERE id = ${id}`);
}
