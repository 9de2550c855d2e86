import { currencySchema } from '@muster/domain/money/currency';
import { checkPayslipMonth } from '@muster/domain/payslips/publication';
import {
  newPayslipSchema,
  type NewPayslip,
} from '@muster/domain/payslips/schemas';
import { checkPayslip } from '@muster/domain/payslips/totals';
import type { Column, Row } from '../sheet/cells';
import { addError, addNotice, type IssueLog } from '../sheet/issue-log';
import type { CellParser, Table } from '../sheet/table';
import { createAmountParser, type ImportedAmount } from '../values/amounts';
import { createMonthParser, findTitleMonth } from '../values/months';
import { createTextParser } from '../values/text';
import type { ImportContext } from './definition';
import { createEmployeeIdReader } from './employee-reference';
import type { PayslipField } from './headings';
import { createFiguresAndDetailsReader } from './payslip-details';

export interface ImportedPayslip extends NewPayslip {
  /** The payslip's first row. */
  row: Pick<Row, 'number'>;
}

const linesSchema = newPayslipSchema.shape.lines;

export const parseLabel = createTextParser(linesSchema.element.shape.label);

const parseCurrency = createTextParser(currencySchema);

function createMonthReader(table: Table<PayslipField>, context: ImportContext) {
  const column = table.columns.month;
  if (!column) {
    const titleMonth = findTitleMonth(table.titleRows);
    addNotice(
      table.log,
      {},
      `The month, ${titleMonth}, was taken from the title.`,
    );
    return () => titleMonth;
  }
  const parseMonth = createMonthParser(table.listCells(column), context);
  return (row: Row) => table.readRequiredCell(row, column, parseMonth);
}

/** Returns a function that reads what the rows of both payslip forms share. */
export function createPayslipRowReader(
  table: Table<PayslipField>,
  context: ImportContext,
  amountColumns: (Column | undefined)[],
) {
  const readEmployeeId = createEmployeeIdReader(table, context.employees);
  const readMonth = createMonthReader(table, context);
  const readFiguresAndDetails = createFiguresAndDetailsReader(table);
  const amountCells = amountColumns.flatMap(column => table.listCells(column));
  const parsersByCurrency = new Map<string, CellParser<ImportedAmount>>();

  return (row: Row) => {
    const employee_id = readEmployeeId(row);
    const month = readMonth(row);
    const violation = month && checkPayslipMonth(month, context.today);
    if (violation) {
      addError(
        table.log,
        { row, column: table.columns.month },
        violation.message,
      );
    }
    const currency =
      table.readCell(row, table.columns.currency, parseCurrency) ??
      context.currency;
    const parseAmount =
      parsersByCurrency.get(currency) ??
      createAmountParser(amountCells, currency);
    parsersByCurrency.set(currency, parseAmount);
    const figuresAndDetails = readFiguresAndDetails(row);
    return { employee_id, month, currency, figuresAndDetails, parseAmount };
  };
}

export function checkPayslipRules(
  { row, ...payslip }: ImportedPayslip,
  log: IssueLog,
): void {
  const problem =
    linesSchema.safeParse(payslip.lines).error?.issues[0] ??
    checkPayslip(payslip);
  if (problem) {
    addError(
      log,
      { row },
      `The payslip's lines are not valid. ${problem.message}`,
    );
  }
}
