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
import type { FiguresAndDetails } from './payslip-details';
import {
  createPayslipRowReader,
  parseLabel,
  type ImportedPayslip,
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
  payslip: ImportedPayslip & FiguresAndDetails;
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

/** Any of a payslip's rows may give a value, and those that do must agree. */
function addFiguresAndDetails(
  { log }: Table<PayslipField>,
  row: Row,
  { payslip }: PayslipDraft,
  values: FiguresAndDetails,
): void {
  const addConflict = (name: string, earlierValue: number | string | null) =>
    addError(
      log,
      { row },
      `An earlier row gives this payslip's ${name} as ${earlierValue}.`,
    );

  for (const field of ['paid_days', 'overtime_hours'] as const) {
    payslip[field] ??= values[field];
    if (values[field] !== null && values[field] !== payslip[field]) {
      addConflict(field, payslip[field]);
    }
  }
  for (const detail of values.details) {
    const earlier = payslip.details.find(({ label }) => label === detail.label);
    if (!earlier) {
      payslip.details.push(detail);
    } else if (earlier.value !== detail.value) {
      addConflict(detail.label, earlier.value);
    }
  }
}

/** Reads one row for each line. A payslip's rows need not be adjacent. */
export function readPayslipList(
  table: Table<PayslipField>,
  context: ImportContext,
): ImportedPayslip[] {
  const { columns, log } = table;
  const readPayslipRow = createPayslipRowReader(table, context, [
    columns.amount,
  ]);
  const draftsByKey = new Map<string, PayslipDraft>();
  checkMergedAmounts(table);

  for (const row of table.rows) {
    const { employee_id, month, currency, figuresAndDetails, parseAmount } =
      readPayslipRow(row);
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
      payslip: {
        employee_id,
        month,
        currency,
        lines: [],
        ...figuresAndDetails,
        row: { number: row.number },
      },
      hasInvalidLine: false,
    };
    draftsByKey.set(key, draft);
    if (currency !== draft.payslip.currency) {
      addError(
        log,
        { row, column: columns.currency },
        `Row ${draft.payslip.row.number} has this payslip in ${draft.payslip.currency}.`,
      );
    }
    addFiguresAndDetails(table, row, draft, figuresAndDetails);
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

  return [...draftsByKey.values()]
    .filter(draft => !draft.hasInvalidLine)
    .map(draft => draft.payslip);
}
