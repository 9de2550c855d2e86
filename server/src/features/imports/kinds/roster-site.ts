import type { NewShift } from '@muster/domain/schedule/schemas';
import type { Row } from '../sheet/cells';
import type { Table } from '../sheet/table';
import { createNameParser, type NamedRecord } from '../values/choices';
import type { RosterField } from './headings';

/** A blank cell means the home site. Without the column, a shift keeps its stored site. */
export function createSiteReader(
  table: Table<RosterField>,
  sites: NamedRecord[],
): (row: Row) => Pick<NewShift, 'site_id'> {
  const column = table.columns.site;
  const parseSite = createNameParser('site', sites);
  return row =>
    column ? { site_id: table.readCell(row, column, parseSite) ?? null } : {};
}
