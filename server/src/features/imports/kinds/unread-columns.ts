import type { ImportKind } from '@muster/domain/imports/schemas';
import { getText, isBlank, type Cell } from '../sheet/cells';
import { addError } from '../sheet/issue-log';
import type { Table } from '../sheet/table';
import { findDayKind } from '../values/shifts';

/** Describes a column that would change the records, and so cannot just be ignored. */
interface ColumnRule {
  heading: RegExp;
  /** By default, any value counts. */
  isRelevantValue?(cell: Cell): boolean;
  message: string;
}

const RULES: Record<ImportKind, ColumnRule[]> = {
  employees: [
    {
      heading: /^(last ?name|surname|family name)/i,
      message: 'The column looks like a part of the name. Name it "Last name".',
    },
    {
      heading: /^((date of )?(leaving|exit|relieving)( date)?)$/i,
      message:
        'The column looks like the last day of employment. Name it "left_on", outside any group of another person\'s details.',
    },
  ],
  roster: [
    {
      heading: /\d|\b(second|tarde)\b/i,
      isRelevantValue: cell => !/^[\d.,]+$/.test(getText(cell)),
      message:
        "The column looks like another day or a second shift. A day's heading is only its date, and a day has one shift.",
    },
    {
      heading: /^((end|to)[ _]date|date[ _]to)$/i,
      message: 'A row is for one date. Give each date of a range its own row.',
    },
    {
      heading: /status|remark|attendance/i,
      isRelevantValue: cell => findDayKind(cell) === 'week_off',
      message: 'The column marks days off. Mark them in the shift instead.',
    },
  ],
  holidays: [
    {
      heading: /observed|in lieu|^(to|(end|to)[ _]date)$/i,
      message:
        'Only the date column makes a day off. Give each day off its own row.',
    },
  ],
  'leave-balances': [
    {
      heading:
        /^total days$|^(?!total\b).*(opening|carr(y|ied)|\b[bc]\/f\b|accru|credit|entitle|allot|\bused|taken|availed)/i,
      message:
        'A balance is read only from "entitled" and "used", each in "days" or "hours". Add any carried or accrued leave to the entitlement.',
    },
  ],
  payslips: [
    {
      heading:
        /^net\b(?!.*\b(days|taxable)\b)|take.home|^amount (paid|payable)/i,
      message:
        'The column looks like the net pay, against which the lines are checked. Name it "Net Pay".',
    },
  ],
};

/** Logs an error for each column that was not read and that one of the rules describes. */
export function checkUnreadColumns(
  kind: ImportKind,
  table: Table<string>,
): void {
  for (const column of table.listUnreadColumns()) {
    // A merged heading leaves the next column without one.
    const heading =
      column.heading || (table.allColumns[column.index - 1]?.heading ?? '');
    const rule = RULES[kind].find(item => item.heading.test(heading));
    const isRelevant = (cell: Cell) =>
      !isBlank(cell) && (rule?.isRelevantValue?.(cell) ?? true);
    if (rule && table.listCells(column).some(isRelevant)) {
      addError(
        table.log,
        { row: table.headerRow, column },
        `${rule.message} If the column does not matter, remove it.`,
      );
    }
  }
}
