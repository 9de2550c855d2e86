import { currencySchema } from '@muster/domain/money/currency';
import { newPayslipSchema } from '@muster/domain/payslips/schemas';
import { getText, type Cell, type CellParser } from '../sheet/cells';
import type { Row } from '../sheet/row';
import type { Table } from '../sheet/table';
import { createAmountParser } from '../values/amounts';
import { createChoiceParser } from '../values/choices';
import { createTextParser } from '../values/text';

const lineSchema = newPayslipSchema.shape.lines.element;

export const parseLabel = createTextParser(lineSchema.shape.label);

export const parseLineKind = createChoiceParser({
  earning: 'earnings, e, allowance, allowances, credit, devengo, devengos',
  deduction: 'deductions, d, ded, debit, deducción, deducciones',
});

/** The company's currency, unless the row has a valid one. */
function getCurrency(table: Table, row: Row): string {
  const text = getText(row.getCell('currency'));
  const currency = text && currencySchema.safeParse(text).data;
  return currency || table.context.currency;
}

/** Returns a function that gives the parser of `cells` for a row's currency. */
export function createAmountParsers(table: Table, cells: Cell[]) {
  const parsers = new Map<string, CellParser<bigint>>();
  return (row: Row): CellParser<bigint> => {
    const currency = getCurrency(table, row);
    const parser = parsers.get(currency) ?? createAmountParser(cells, currency);
    parsers.set(currency, parser);
    return parser;
  };
}
