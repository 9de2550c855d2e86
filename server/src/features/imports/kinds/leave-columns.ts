import { groupBy } from '@muster/domain/collections/group-by';
import { assignColumns } from '../sheet/field-columns';
import { createSynonymLookup } from '../sheet/synonyms';
import type { Table } from '../sheet/table';
import { createNameParser, type NamedRecord } from '../values/choices';
import { LEAVE_QUANTITY_HEADINGS, type LeaveBalanceField } from './headings';

const MAX_QUANTITY_WORD_COUNT = 3;
const TOTAL_HEADING = /^total\b/i;

const findQuantityField = createSynonymLookup(LEAVE_QUANTITY_HEADINGS);

/** Splits "Sick used days" into the name "Sick" and the field `used_days`. */
function splitHeading(heading: string) {
  const words = heading.split(/[ _]/);
  for (let wordCount = MAX_QUANTITY_WORD_COUNT; wordCount > 0; wordCount--) {
    const field = findQuantityField(words.slice(-wordCount).join(' '));
    if (field) {
      return { typeName: words.slice(0, -wordCount).join(' '), field };
    }
  }
  return {};
}

/** Returns the quantity columns of each leave type that the headings name. */
export function groupColumnsByType(
  table: Table<LeaveBalanceField>,
  leaveTypes: NamedRecord[],
) {
  const { headerRow: row, log } = table;
  const parseLeaveType = createNameParser('leave type', leaveTypes);
  const typeColumns = table.allColumns.flatMap(column => {
    const { typeName, field } = splitHeading(column.heading);
    if (!typeName || TOTAL_HEADING.test(typeName)) {
      return [];
    }
    const typeId = table.readCell(row, column, () => parseLeaveType(typeName));
    return { typeId, field, column };
  });

  return [...groupBy(typeColumns, ({ typeId }) => typeId)].map(
    ([typeId, matches]) => ({
      /** Undefined for the headings that name an unknown type. */
      typeId,
      columns: typeId ? assignColumns({ row, matches }, log) : {},
    }),
  );
}
