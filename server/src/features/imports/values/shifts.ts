import type { NewShift } from '@muster/domain/schedule/schemas';
import { CellError, getText, quoteCell, type Cell } from '../sheet/cells';
import { createSynonymLookup } from '../sheet/synonyms';
import { createTimeParser, toShiftTimes } from './times';

const RANGE_SEPARATOR = / ?(?:[-–—−~]|to) ?| a (?=\d)/i;

export const findDayKind = createSynonymLookup({
  work: 'working, work day, working day, duty, on duty, trabajo',
  week_off:
    'wo, off, weekly off, day off, off day, rest, rest day, descanso, libre',
  holiday: 'h, ph, public holiday, festivo',
});

export type ShiftPlan = Pick<NewShift, 'kind' | 'start_time' | 'end_time'>;

/** A company's own names for shifts, in lower case. */
export type NamedShifts = Map<string, ShiftPlan>;

/** Reads a kind of day, such as "WO", or times, such as "9:00 AM - 6:00 PM". */
export function parseShift(cell: Cell): ShiftPlan {
  const kind = findDayKind(getText(cell));
  if (kind) {
    return { kind };
  }
  const [start, end, ...extraParts] = getText(cell).split(RANGE_SEPARATOR);
  if (!start || !end || extraParts.length > 0) {
    throw new CellError(
      `${quoteCell(cell)} is not a shift. Write times like 09:00-18:00, or one of: work, week_off (WO), holiday (H). To use a name, define it in the shifts option, like G=09:00-18:00.`,
    );
  }
  const startTime = createTimeParser([start], [end])(start);
  const endTime = createTimeParser([end], [start])(end);
  return { kind: 'work', ...toShiftTimes(startTime, endTime) };
}

export type ShiftParsers = ReturnType<typeof createShiftParsers>;

/** A name in `namedShifts` wins over a built-in one, such as "H". */
export function createShiftParsers(namedShifts: NamedShifts | undefined) {
  const findNamedShift = (cell: Cell) =>
    namedShifts?.get(getText(cell).toLowerCase());
  return {
    parsePlan: (cell: Cell) => findNamedShift(cell) ?? parseShift(cell),
    findKind: (cell: Cell) =>
      findNamedShift(cell)?.kind ?? findDayKind(getText(cell)),
  };
}
