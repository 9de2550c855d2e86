import { fromMinorUnits } from '@muster/domain/money/arithmetic';
import type { PayslipLine } from '@muster/domain/payslips/schemas';
import { StopReadingError } from '../sheet/issue-log';
import { requireFields } from '../sheet/questions';
import type { Row } from '../sheet/row';
import type { Table } from '../sheet/table';
import { MAJOR_UNIT, toAmount, toMinorUnits } from '../values/amounts';
import type { PayslipField } from './headings';
import { classifyRegisterColumns, type AmountColumn } from './register-columns';

/** What a column adds to one row's net pay, as an exact value. */
type Entry = AmountColumn & { value: bigint };

/** `units` are the minor units that the line adds to net pay. A zero makes no line. */
function buildLines(
  label: string,
  units: bigint,
  currency: string,
): PayslipLine[] {
  const kind = units > 0n ? 'earning' : 'deduction';
  const amount = fromMinorUnits(units > 0n ? units : -units, currency);
  return units === 0n ? [] : [{ kind, label, amount }];
}

/** The minor units by which `total` exceeds the sum of `entries`. */
function getExcess(total: bigint, entries: Entry[], currency: string): bigint {
  const round = (value: bigint) => toMinorUnits(value, currency);
  const exactSum = entries.reduce((sum, { value }) => sum + value, 0n);
  const roundedSum = entries.reduce((sum, { value }) => sum + round(value), 0n);
  // A formula sums the lines before they are rounded.
  return round(total) === round(exactSum) ? 0n : round(total) - roundedSum;
}

/** Returns a function that reads a row with one column for each line, and checks its totals. */
export function createRegisterReader(table: Table<PayslipField>) {
  const { columns, getAmountParser } = classifyRegisterColumns(table);
  if (columns.length === 0 && table.log.errorCount === 0) {
    requireFields(table, 'gross');
  }
  // While a column is in question, the totals would fail in every row.
  if (table.log.errorCount > 0) {
    throw new StopReadingError();
  }

  return (row: Row<PayslipField>, currency: string): PayslipLine[] => {
    const initialErrorCount = table.log.errorCount;
    const parseAmount = getAmountParser(row);
    const entries = columns.map((item): Entry => {
      const value = row.readCell(item.column, parseAmount) ?? 0n;
      // Only an adjustment outside the totals can be negative.
      if (item.isInTotal) {
        row.readCell(item.column, () => toAmount(value, currency));
      }
      return { ...item, value: item.kind === 'earning' ? value : -value };
    });
    const lines = entries.flatMap(({ column, value }) => {
      const units = toMinorUnits(value, currency);
      return buildLines(column.heading || column.name, units, currency);
    });
    if (lines.length === 0) {
      row.addNotice(undefined, 'A row without amounts makes no payslip.');
    } else if (table.columns.gross && !row.hasValue('gross')) {
      row.addError('gross', 'A value is required.');
    }

    for (const [field, kind, sign] of [
      ['gross', 'earning', 1n],
      ['total_deductions', 'deduction', -1n],
      ['net', 'line', 1n],
    ] as const) {
      const total = row.readCell(field, parseAmount);
      if (total === undefined || table.log.errorCount > initialErrorCount) {
        continue;
      }
      const addends = entries.filter(
        entry => field === 'net' || (entry.isInTotal && entry.kind === kind),
      );
      const excess = sign * getExcess(sign * total, addends, currency);
      const stated = toMinorUnits(total, currency);
      const unit = toMinorUnits(MAJOR_UNIT, currency);
      const isRounded = stated % unit === 0n && excess > -unit && excess < unit;
      if (field === 'net' && isRounded) {
        lines.push(...buildLines('Round off', excess, currency));
      } else if (excess !== 0n) {
        const names = addends.map(entry => entry.column.name).join(', ');
        row.addError(
          field,
          `The ${kind}s (${names || 'none'}) make ${fromMinorUnits(stated - excess, currency)}, not ${fromMinorUnits(stated, currency)}. If a column is misread, set it to earning, deduction or ignore in the columns option.`,
        );
      }
    }
    return lines;
  };
}
