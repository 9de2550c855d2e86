import { payslipContentSchema } from '@muster/domain/payslips/schemas';
import type { Cell } from '../sheet/cells';
import type { Row } from '../sheet/row';
import { createSynonymLookup } from '../sheet/synonyms';
import type { Table } from '../sheet/table';
import { createNumberParser, findDurationHours } from '../values/numbers';
import { createIdentifierParser, validateValue } from '../values/text';
import { PAYSLIP_DETAIL_HEADINGS, type PayslipField } from './headings';

const { shape } = payslipContentSchema;

const parseDetail = createIdentifierParser(shape.details.element.shape.value);
const findDetailName = createSynonymLookup(PAYSLIP_DETAIL_HEADINGS);

/** Returns a function that reads what a payslip shows beside its lines. */
export function createDetailReader(table: Table<PayslipField>) {
  // Only known headings count, because other text, such as remarks, may be HR's alone.
  const detailColumns = table
    .listUnassignedColumns()
    .filter(({ answer, heading }) => findDetailName(answer ?? heading));
  table.markAsRead(detailColumns);
  const cells = table.listCells('paid_days', 'overtime_hours');
  const parseNumber = createNumberParser(cells, {
    // Nobody is paid for thousands of days, so "27,125" has three decimals.
    readAmbiguousText: text => text.replace(',', '.'),
  });
  const parseDays = (cell: Cell) =>
    validateValue(shape.paid_days, Number(parseNumber(cell)));
  const parseHours = (cell: Cell) => {
    const hours = findDurationHours(cell) ?? Number(parseNumber(cell));
    return validateValue(shape.overtime_hours, hours);
  };

  return (row: Row<PayslipField>) => ({
    paid_days: row.readCell('paid_days', parseDays) ?? null,
    overtime_hours: row.readCell('overtime_hours', parseHours) ?? null,
    details: detailColumns.flatMap(column => {
      const value = row.readCell(column, parseDetail);
      return value ? { label: column.name, value } : [];
    }),
  });
}
