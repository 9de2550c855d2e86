import type { PayslipLine } from '@muster/domain/payslips/schemas';
import { findMergedRange } from '../sheet/cells';
import { requireFields } from '../sheet/questions';
import type { Row } from '../sheet/row';
import { createSynonymLookup } from '../sheet/synonyms';
import type { Table } from '../sheet/table';
import { toAmount } from '../values/amounts';
import { PAY_TOTAL_HEADINGS, type PayslipField } from './headings';
import {
  createAmountParsers,
  parseLabel,
  parseLineKind,
} from './payslip-lines';

const findTotalName = createSynonymLookup({
  ...PAY_TOTAL_HEADINGS,
  total: 'subtotal, grand total',
});

/** Returns a function that reads a row with one line of a payslip. */
export function createListReader(table: Table<PayslipField>) {
  requireFields(table, 'kind', 'label', 'amount');
  const getAmountParser = createAmountParsers(table, table.listCells('amount'));

  return (row: Row<PayslipField>, currency: string): PayslipLine[] => {
    const kind = row.requireCell('kind', parseLineKind);
    const label = row.requireCell('label', parseLabel);
    const amount = row.requireCell('amount', cell =>
      toAmount(getAmountParser(row)(cell), currency),
    );
    if (label && findTotalName(label)) {
      row.addError('label', 'A total would be counted twice. Remove the row.');
    }
    const range = findMergedRange(row.source, table.columns.amount?.index ?? 0);
    if (range && range.rowCount > 1) {
      row.addError('amount', 'The amount is merged. Give each line its own.');
    }
    return kind && label && amount ? [{ kind, label, amount }] : [];
  };
}
