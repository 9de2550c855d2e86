import {
  payslipContentSchema,
  type PayslipContent,
} from '@muster/domain/payslips/schemas';
import type { Column, Row } from '../sheet/cells';
import { createSynonymLookup } from '../sheet/synonyms';
import type { Table } from '../sheet/table';
import { findDurationHours } from '../values/durations';
import { createNumberParser } from '../values/numbers';
import { createIdentifierParser, validateValue } from '../values/text';
import { PAYSLIP_DETAIL_HEADINGS, type PayslipField } from './headings';

export type FiguresAndDetails = Omit<PayslipContent, 'currency' | 'lines'>;

const { shape } = payslipContentSchema;

const parseDetailValue = createIdentifierParser(
  shape.details.element.shape.value,
);

const findDetailName = createSynonymLookup(PAYSLIP_DETAIL_HEADINGS);

/** Only known headings count, because other text, such as remarks, may be HR's alone. */
export function listDetailColumns(table: Table<PayslipField>): Column[] {
  return table.allColumns.filter(column => findDetailName(column.heading));
}

export function createFiguresAndDetailsReader(
  table: Table<PayslipField>,
): (row: Row) => FiguresAndDetails {
  const { paid_days, overtime_hours } = table.columns;
  const detailColumns = listDetailColumns(table);
  const parseNumber = createNumberParser(
    [...table.listCells(paid_days), ...table.listCells(overtime_hours)],
    // Nobody is paid for thousands of days, so "27,125" has three decimals.
    { resolveAmbiguity: text => text.replace(',', '.') },
  );

  return row => ({
    paid_days:
      table.readCell(row, paid_days, cell =>
        validateValue(shape.paid_days, Number(parseNumber(cell))),
      ) ?? null,
    overtime_hours:
      table.readCell(row, overtime_hours, cell =>
        validateValue(
          shape.overtime_hours,
          findDurationHours(cell) ?? Number(parseNumber(cell)),
        ),
      ) ?? null,
    details: detailColumns.flatMap(column => {
      const value = table.readCell(row, column, parseDetailValue);
      return value ? { label: column.heading, value } : [];
    }),
  });
}
