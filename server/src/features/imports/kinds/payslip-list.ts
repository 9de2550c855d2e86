import type { NewPayslip } from '@muster/domain/payslips/schemas';
import {
  CellError,
  getText,
  quoteCell,
  type Cell,
  type Row,
} from '../sheet/cells';
import { addError } from '../sheet/issue-log';
import { listMergedCells } from '../sheet/merged-cells';
import { createSynonymLookup } from '../sheet/synonyms';
import type { Table } from '../sheet/table';
import { createChoiceParser } from '../values/choices';
import type { ImportContext } from './definition';
import { PAY_TOTAL_HEADINGS, type PayslipField } from './headings';
import {
  checkPayslipRules,
  createPayslipRowReader,
  parseLabel,
} from './payslip-rows';

const parseLineKind = createChoiceParser({
  earning: 'earnings, e, allowance, credit, devengo',
  deduction: 'deductions, d, ded, debit, deducción',
});

const findTotalName = createSynonymLookup({
  ...PAY_TOTAL_HEADINGS,
  total: 'subtotal, grand total',
});

interface PayslipDraft {
  payslip: NewPayslip;
  firstRow: Row;
  hasInvalidLine: boolean;
}

function parseLineLabel(cell: Cell): string | undefined {
  if (findTotalName(getText(cell))) {
    throw new CellError(
      `${quoteCell(cell)} names a total, which would be counted twice. Remove the row, or rename it.`,
    );
  }
  return parseLabel(cell);
}

function checkMergedAmounts({
  rows,
  mergedRanges,
  columns,
  log,
}: Table<PayslipField>): void {
  const amountRanges = mergedRanges.filter(
    range => range.firstColumnIndex === columns.amount?.index,
  );
  for (const { coveredRows } of listMergedCells(rows, amountRanges)) {
    if (coveredRows.length > 1) {
      addError(
        log,
        { row: coveredRows[0], column: columns.amount },
        'The amount is merged over several lines. Give each line its own amount.',
      );
    }
  }
}

/** Reads one row for each line. A payslip's rows need not be adjacent. */
export function readPayslipList(
  table: Table<PayslipField>,
  context: ImportContext,
): NewPayslip[] {
  const { columns, log } = table;
  const readPayslipRow = createPayslipRowReader(table, context, [
    columns.amount,
  ]);
  const draftsByKey = new Map<string, PayslipDraft>();
  checkMergedAmounts(table);

  for (const row of table.rows) {
    const { employee_id, month, currency, parseAmount } = readPayslipRow(row);
    const kind = table.readRequiredCell(row, columns.kind, parseLineKind);
    const label = table.readRequiredCell(row, columns.label, parseLineLabel);
    const amount = table.readRequiredCell(
      row,
      columns.amount,
      parseAmount,
    )?.amount;
    if (!employee_id || !month) {
      continue;
    }

    const key = employee_id + month;
    const draft: PayslipDraft = draftsByKey.get(key) ?? {
      payslip: { employee_id, month, currency, lines: [] },
      firstRow: row,
      hasInvalidLine: false,
    };
    draftsByKey.set(key, draft);
    if (currency !== draft.payslip.currency) {
      addError(
        log,
        { row, column: columns.currency },
        `Row ${draft.firstRow.number} has this payslip in ${draft.payslip.currency}.`,
      );
    }
    if (kind && label && amount) {
      table.checkUnique(
        row,
        columns.label,
        'payslip line',
        key + kind + label.toLowerCase(),
      );
      draft.payslip.lines.push({ kind, label, amount });
    } else {
      draft.hasInvalidLine = true;
    }
  }

  const drafts = [...draftsByKey.values()].filter(
    draft => !draft.hasInvalidLine,
  );
  drafts.forEach(draft =>
    checkPayslipRules(draft.payslip, draft.firstRow, log),
  );
  return drafts.map(draft => draft.payslip);
}
