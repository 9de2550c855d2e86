import type { DateRange } from '@muster/domain/api/fields';
import {
  getDateStartMs,
  type ZoneHistory,
} from '@muster/domain/company/zone-history';
import { addDays, toIsoInstant } from '@muster/domain/time/calendar';
import sql, { raw, type Sql } from 'sql-template-tag';

// Each filter is TRUE when its value is undefined. `column` is SQL text, so it
// is always a literal and never the caller's input.

function compareColumn(
  column: string,
  operator: '=' | '>=' | '<=' | '<',
  value: string | boolean | Sql | undefined,
): Sql {
  return value === undefined
    ? sql`TRUE`
    : sql`${raw(column)} ${raw(operator)} ${value}`;
}

export function filterByValue(
  column: string,
  value: string | boolean | undefined,
): Sql {
  return compareColumn(column, '=', value);
}

export function filterByValues(
  column: string,
  values: string[] | undefined,
): Sql {
  return values ? sql`${raw(column)} = ANY (${values})` : sql`TRUE`;
}

/** Filters a `date` column by inclusive dates. */
export function filterByDates(
  column: string,
  { from, to }: Partial<Record<keyof DateRange, string | Sql>>,
): Sql {
  return sql`${compareColumn(column, '>=', from)} AND ${compareColumn(column, '<=', to)}`;
}

/** Filters a `timestamptz` column by inclusive dates, each in the zone that it had. */
export function filterByLocalDates(
  column: string,
  { from, to }: Partial<DateRange>,
  zoneHistory: ZoneHistory,
): Sql {
  const getMidnight = (date: string) =>
    toIsoInstant(getDateStartMs(zoneHistory, date));
  const start = from && getMidnight(from);
  const end = to && getMidnight(addDays(to, 1));
  return sql`${compareColumn(column, '>=', start)} AND ${compareColumn(column, '<', end)}`;
}
