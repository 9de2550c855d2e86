import { yearQuerySchema } from '@muster/domain/api/fields';
import { normalizeDigits } from '@muster/domain/text/digits';
import { CellError, quoteCell, type Cell } from '../sheet/cells';

export function parseYear(cell: Cell): number {
  const { data: year } = yearQuerySchema.safeParse(
    typeof cell === 'string' ? normalizeDigits(cell) : cell.value,
  );
  if (!year) {
    throw new CellError(
      `${quoteCell(cell)} is not a calendar year. Write it like 2027.`,
    );
  }
  return year;
}
