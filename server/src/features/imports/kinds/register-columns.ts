import type { LineKind } from '@muster/domain/payslips/schemas';
import { tryParse } from '../sheet/cells';
import type { Column } from '../sheet/header';
import { askAboutColumn } from '../sheet/questions';
import type { Table } from '../sheet/table';
import { MAJOR_UNIT } from '../values/amounts';
import { QUANTITY_TEXT } from '../values/numbers';
import { findAddends, subtractColumns } from './column-sums';
import { IDENTIFIER_HEADING, NON_PAY_HEADING } from './headings';
import { createAmountParsers, parseLineKind } from './payslip-lines';

/** Allows for lines that were rounded one by one. Each row is checked exactly later. */
const TOLERANCE = 0.05;
const MAX_DAY_COUNT = 31;

const TOTAL_FIELDS = ['gross', 'total_deductions', 'net'];
const ANSWERS = ['earning', 'deduction', ...TOTAL_FIELDS, 'paid_days'];

export interface AmountColumn {
  column: Column;
  /** One for each row: 0 for a blank, and NaN for what cannot be read. */
  values: number[];
  /** Undefined until an answer, a group heading or a total settles it. */
  kind?: LineKind;
  /** Whether the total of its kind includes it. Net pay includes every line. */
  isInTotal?: boolean;
}

/** False under a heading such as "Account No" or "Days Present". */
export function couldBePay(text: string, { heading }: Column): boolean {
  const headings = [IDENTIFIER_HEADING, NON_PAY_HEADING];
  return QUANTITY_TEXT.test(text) && !headings.some(item => item.test(heading));
}

function listAmountColumns(table: Table) {
  const { gross, net } = table.columns;
  const findKind = (text = '') => tryParse(() => parseLineKind(text));
  return table.listUnassignedColumns().flatMap(column => {
    const { answer, group, heading, index } = column;
    // Loss of pay counts days before Gross, and is a deduction after it.
    const isDays = /^(lop|lwp)$/i.test(heading) && index < (gross?.index ?? 0);
    const texts = isDays ? [] : table.listValues(column);
    const isPay = texts.some(text => couldBePay(text, column));
    // Where a group ends can be unclear, so it counts only if net pay checks it.
    const kind = findKind(answer ?? (net && index < net.index ? group : ''));
    return findKind(answer) || isPay ? { column, kind } : [];
  });
}

/**
 * Marks the columns that make up `totals`: those in the usual position if they
 * add up, or else the only ones that do. Leaves the doubtful ones without a kind.
 */
function assignKind(
  kind: LineKind,
  columns: AmountColumn[],
  totals: number[],
  [firstIndex, endIndex]: [number, number],
  tolerance = TOLERANCE,
): void {
  const candidates = columns.filter(item =>
    item.kind ? item.kind === kind : item.column.heading,
  );
  const usual = candidates.filter(
    ({ column }) => column.index >= firstIndex && column.index < endIndex,
  );
  const misfitCount = subtractColumns(totals, usual).filter(
    difference => Math.abs(difference) >= tolerance,
  ).length;
  const [first, second = first] =
    misfitCount === 0 ? [usual] : findAddends(candidates, totals, tolerance);
  // If the usual columns fit some rows, the others are reported as wrong.
  const isUsualLayout = misfitCount < totals.length || totals.length === 1;
  const fallback = usual[0] ? usual : candidates.filter(item => item.kind);
  for (const item of first ?? fallback) {
    if (item.kind || (second?.includes(item) ?? isUsualLayout)) {
      Object.assign(item, { kind, isInTotal: true });
    }
  }
}

/** Returns the columns that make lines. Asks about amounts that no total accounts for. */
export function classifyRegisterColumns(table: Table) {
  const { gross, total_deductions, net } = table.columns;
  const candidates = listAmountColumns(table);
  const keys = [...candidates.map(item => item.column), ...TOTAL_FIELDS];
  const getAmountParser = createAmountParsers(table, table.listCells(...keys));
  const listNumbers = (column?: Column) =>
    table.rows.map(row => {
      const parse = () => getAmountParser(row)(row.getCell(column));
      const exactValue = row.hasValue(column) ? tryParse(parse) : 0n;
      return Number(exactValue) / Number(MAJOR_UNIT);
    });
  const columns: AmountColumn[] = candidates.map(item => ({
    ...item,
    values: listNumbers(item.column),
  }));
  const nets = listNumbers(net);
  const netTolerance = nets.every(Number.isInteger) ? 1 : TOLERANCE;
  const isBelow = ({ values }: AmountColumn, limit: number) =>
    values.every(value => Math.abs(value) < limit);

  /** For each row, by how much the lines that are known so far exceed net pay. */
  function listExcesses(): number[] {
    const earnings = columns.filter(item => item.kind === 'earning');
    const deductions = columns.filter(item => item.kind === 'deduction');
    const withheld = subtractColumns(nets, earnings).map(value => -value);
    return subtractColumns(withheld, deductions);
  }

  const grossIndex = gross?.index ?? Infinity;
  if (gross) {
    assignKind('earning', columns, listNumbers(gross), [0, grossIndex]);
  }
  if (total_deductions) {
    const totals = listNumbers(total_deductions);
    const { index } = total_deductions;
    assignKind('deduction', columns, totals, [grossIndex, index]);
  } else if (gross && net) {
    const open = columns.filter(
      item => !item.kind && !isBelow(item, netTolerance),
    );
    const range: [number, number] = [grossIndex, net.index];
    assignKind('deduction', open, listExcesses(), range, netTolerance);
  }

  // Once net pay adds up without them, small numbers are days or a round-off.
  const isNetExplained =
    net && listExcesses().every(excess => Math.abs(excess) < netTolerance);
  const harmlessLimit = isNetExplained ? MAX_DAY_COUNT + 1 : Number.EPSILON;
  const answers = ANSWERS.filter(answer => !table.columns[answer]);
  for (const item of columns) {
    if (!item.kind && !isBelow(item, harmlessLimit)) {
      const description = 'amounts that no total clearly accounts for';
      askAboutColumn(table, item.column, description, answers);
    }
  }
  return { columns: columns.filter(item => item.kind), getAmountParser };
}
