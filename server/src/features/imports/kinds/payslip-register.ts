import { compareAmounts } from '@muster/domain/money/arithmetic';
import type { LineKind, PayslipLine } from '@muster/domain/payslips/schemas';
import { computeTotals } from '@muster/domain/payslips/totals';
import type { Column, Row } from '../sheet/cells';
import { addError, addNotice } from '../sheet/issue-log';
import type { CellParser, Table } from '../sheet/table';
import { roundExactValue, type ImportedAmount } from '../values/amounts';
import type { ImportContext } from './definition';
import { listReferenceColumns } from './employee-reference';
import type { PayslipField } from './headings';
import {
  createPayslipRowReader,
  parseLabel,
  type ImportedPayslip,
} from './payslip-rows';
import { classifyRegisterColumns } from './register-columns';

const LINE_KINDS: LineKind[] = ['earning', 'deduction'];

type RegisterLine = PayslipLine & ImportedAmount;

interface RegisterRow {
  table: Table<PayslipField>;
  lineColumns: Record<LineKind, Column[]>;
  row: Row;
  currency: string;
  parseAmount: CellParser<ImportedAmount>;
}

/** A register has every column for everyone, so a zero is no line. */
function readLines({
  table,
  lineColumns,
  row,
  parseAmount,
}: RegisterRow): RegisterLine[] {
  return LINE_KINDS.flatMap(kind =>
    lineColumns[kind].flatMap(column => {
      const value = table.readCell(row, column, parseAmount);
      return value && compareAmounts(value.amount, '0') > 0
        ? { kind, label: column.heading, ...value }
        : [];
    }),
  );
}

function listExpectedTotals(
  { table, lineColumns, currency }: RegisterRow,
  lines: RegisterLine[],
) {
  const totals = computeTotals({ currency, lines });
  const sumExactValues = (kind: LineKind) =>
    lines
      .filter(line => line.kind === kind)
      .reduce((sum, line) => sum + line.exactValue, 0n);
  const describeColumns = (kind: LineKind) =>
    `${kind}s (${lineColumns[kind].map(column => column.heading).join(', ') || 'none'})`;

  return [
    {
      column: table.columns.gross,
      description: describeColumns('earning'),
      amount: totals.gross,
      exactValue: sumExactValues('earning'),
    },
    {
      column: table.columns.total_deductions,
      description: describeColumns('deduction'),
      amount: totals.deductions,
      exactValue: sumExactValues('deduction'),
    },
    {
      column: table.columns.net,
      description: `earnings less the ${describeColumns('deduction')}`,
      amount: totals.net,
      exactValue: sumExactValues('earning') - sumExactValues('deduction'),
    },
  ];
}

/** Returns undefined when a line or a total has an error. */
function readCheckedLines(registerRow: RegisterRow): PayslipLine[] | undefined {
  const { table, row, currency, parseAmount } = registerRow;
  const initialErrorCount = table.log.error_count;
  const isRowValid = () => table.log.error_count === initialErrorCount;
  const lines = readLines(registerRow);

  for (const { column, description, amount, exactValue } of listExpectedTotals(
    registerRow,
    lines,
  )) {
    const isRequired = column === table.columns.gross && lines.length > 0;
    const stated = isRequired
      ? table.readRequiredCell(row, column, parseAmount)?.amount
      : table.readCell(row, column, parseAmount)?.amount;
    // A formula sums the lines before they are rounded.
    const acceptedAmounts = [amount, roundExactValue(exactValue, currency)];
    if (stated && isRowValid() && !acceptedAmounts.includes(stated)) {
      addError(
        table.log,
        { row, column },
        `The ${description} make ${amount}, not ${stated}.`,
      );
    }
  }
  return isRowValid()
    ? lines.map(({ kind, label, amount }) => ({ kind, label, amount }))
    : undefined;
}

/** Reads one row for each payslip, with one column for each line. */
export function readPayslipRegister(
  table: Table<PayslipField>,
  context: ImportContext,
): ImportedPayslip[] {
  const { columns, log } = table;
  const [employeeColumn] = listReferenceColumns(table);
  const lineColumns = classifyRegisterColumns(table);
  if (
    lineColumns.deduction.length > 0 &&
    !columns.total_deductions &&
    !columns.net
  ) {
    // Otherwise a net pay under an unknown heading would be deducted.
    addError(
      log,
      { row: table.headerRow },
      'A column named "Net Pay" or "Total Deductions" is required, to check the deductions after Gross.',
    );
    return [];
  }
  const labelColumns = Object.values(lineColumns).flat();
  labelColumns.forEach(column =>
    table.readCell(table.headerRow, column, parseLabel),
  );
  const readPayslipRow = createPayslipRowReader(table, context, [
    ...labelColumns,
    columns.gross,
    columns.total_deductions,
    columns.net,
  ]);

  return table.rows.flatMap(row => {
    const { employee_id, month, currency, figuresAndDetails, parseAmount } =
      readPayslipRow(row);
    const lines = readCheckedLines({
      table,
      lineColumns,
      row,
      currency,
      parseAmount,
    });
    if (!employee_id || !month) {
      return [];
    }
    table.checkUnique(
      row,
      employeeColumn,
      'employee and month',
      employee_id + month,
    );
    if (lines?.length === 0) {
      addNotice(
        log,
        { row },
        'The row has no amounts, so it makes no payslip.',
      );
    }
    if (!lines?.length) {
      return [];
    }
    return {
      employee_id,
      month,
      currency,
      lines,
      ...figuresAndDetails,
      row: { number: row.number },
    };
  });
}
