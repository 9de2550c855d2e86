import { requireFields } from '../sheet/questions';
import type { Row } from '../sheet/row';
import type { Table } from '../sheet/table';
import { createDateParser } from '../values/dates';
import type { ShiftParsers, ShiftPlan } from '../values/shifts';
import { containsTime, createTimeParser, toShiftTimes } from '../values/times';
import type { RosterField } from './headings';

/** Returns a function that reads a row with one date. */
export function createListReader(
  table: Table<RosterField>,
  { parsePlan, findKind }: ShiftParsers,
) {
  const { columns, context, title } = table;
  const { start, end, shift, kind } = columns;
  const hasTimeColumns =
    start || end || (!shift && table.listColumnsWith(containsTime)[1]);
  const planFields = hasTimeColumns
    ? ['start', 'end']
    : [kind ? 'kind' : 'shift'];
  requireFields(table, 'date', ...planFields);
  const dates = table.listValues('date');
  const parseDate = createDateParser(dates, context, title.year);
  const [starts, ends] = [table.listValues(start), table.listValues(end)];
  const parseStart = createTimeParser(starts, ends);
  const parseEnd = createTimeParser(ends, starts);

  function readTimes(row: Row): ShiftPlan | undefined {
    const startTime = row.requireCell(start, parseStart);
    return row.requireCell(end, cell => {
      const endTime = parseEnd(cell);
      return startTime && { kind: 'work', ...toShiftTimes(startTime, endTime) };
    });
  }

  function readPlan(row: Row): ShiftPlan | undefined {
    const hasTimes = row.hasValue(start) || row.hasValue(end);
    if (!hasTimes && !row.hasValue(shift)) {
      return row.requireCell(kind ?? shift ?? start, parsePlan);
    }
    // Beside start and end times, "Shift" holds a name such as "Morning".
    const plan = hasTimes ? readTimes(row) : row.readCell(shift, parsePlan);
    const statedKind =
      row.readCell(kind, parsePlan)?.kind ?? row.readCell(shift, findKind);
    if (plan && statedKind && plan.kind !== statedKind) {
      row.addError(
        kind ?? shift,
        `The row says both ${statedKind} and ${plan.kind}. Only a work day has times.`,
      );
    }
    return plan;
  }

  return (row: Row) => {
    const date = row.requireCell('date', parseDate);
    const plan = readPlan(row);
    return date ? [{ column: columns.date, date, plan, isBlank: false }] : [];
  };
}
