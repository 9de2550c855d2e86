import type {
  AttendanceInputs,
  DaySummary,
} from '@muster/domain/attendance/schemas';
import type { PunchType } from '@muster/domain/punches/schemas';
import {
  listDraftRows,
  updateEdits,
  type DraftRow,
  type PunchEdit,
} from '@muster/domain/regularizations/draft';
import { resolveTimeOfDay } from '@muster/domain/regularizations/time-of-day';
import { toIsoInstant } from '@muster/domain/time/calendar';
import { toEpochMs, toLocalTime } from '@muster/domain/time/zone';
import { v4 as createUuid } from 'uuid';

export type DraftEditor = ReturnType<typeof createDraftEditor>;

/** An empty day needs an "in" first, and a complete one the "out" of a break. */
function getMissingType(rows: DraftRow[]): PunchType {
  const types = rows
    .filter(row => row.change !== 'removed')
    .map(row => row.punch_type);
  const inCount = types.filter(type => type === 'in').length;
  return types.length === 0 || inCount < types.length - inCount ? 'in' : 'out';
}

/** The actions on a day's punches. Each reports the resulting edits to `onChange`. */
export function createDraftEditor(
  day: DaySummary,
  inputs: AttendanceInputs,
  edits: PunchEdit[],
  onChange: (edits: PunchEdit[]) => void,
) {
  const rows = listDraftRows(day, edits);
  const timeZone = day.plan.timezone;

  function setInstant(row: DraftRow, epochMs: number): void {
    onChange(updateEdits(edits, row, { proposed_time: toIsoInstant(epochMs) }));
  }

  function discardEdit(row: DraftRow): void {
    onChange(edits.filter(edit => edit.key !== row.key));
  }

  return {
    rows,
    timeZone,
    discardEdit,
    /** Returns the new row's key. */
    addPunch(): string {
      const key = createUuid();
      const punch_type = getMissingType(rows);
      onChange([
        ...edits,
        { key, punch_type, proposed_time: null, replaces_punch_id: null },
      ]);
      return key;
    },
    removePunch(row: DraftRow): void {
      if (row.original) {
        const punch_type = row.original.type;
        onChange(updateEdits(edits, row, { punch_type, proposed_time: null }));
      } else {
        discardEdit(row);
      }
    },
    setType(row: DraftRow, type: PunchType): void {
      onChange(updateEdits(edits, row, { punch_type: type }));
    },
    setTime(row: DraftRow, time: string): void {
      const punch = { date: day.date, type: row.punch_type, time };
      const otherRows = rows.filter(other => other !== row);
      setInstant(row, resolveTimeOfDay(punch, otherRows, inputs));
    },
    /** Moves the punch at `epochMs` to the same time on the calendar date `date`. */
    setDate(row: DraftRow, date: string, epochMs: number): void {
      setInstant(
        row,
        toEpochMs(date, toLocalTime(epochMs, timeZone), timeZone),
      );
    },
  };
}
