import { normalizeDigits } from '@muster/domain/text/digits';
import { toTimeOfDay } from '@muster/domain/time/calendar';
import { CellError, getText, quoteCell, type Cell } from '../sheet/cells';

const MINUTES_PER_DAY = 24 * 60;
const MAX_PLAUSIBLE_SHIFT_MINUTES = 16 * 60;
const EARLIEST_PLAUSIBLE_START_MINUTE = 7 * 60;

// "0.25" is excluded: it is a spreadsheet's 06:00 without its time format.
const TIME_PATTERN =
  /^(?!0\.)(\d\d?)(?:[:.h]?([0-5]\d))?(?::00)? ?(?:([ap])\.? ?(?:m\.?)?|h|hrs?)?$/i;

/** 9.50 is a time of day, and also nine and a half hours. */
const DECIMAL_HOURS = /^[1-9]\d?\.(25|50)$/;

/** Up to 400,000 shifts share these strings. */
const TIMES_OF_DAY = Array.from(
  { length: MINUTES_PER_DAY },
  (_item, minuteOfDay) => toTimeOfDay(minuteOfDay),
);

export interface ClockTime {
  minuteOfDay: number;
  /** `unknown` is an hour from 1 to 12 with neither AM, PM nor a leading zero. */
  clock: '12-hour' | '24-hour' | 'unknown';
}

export function parseTime(cell: Cell): ClockTime {
  const text = normalizeDigits(getText(cell));
  if (DECIMAL_HOURS.test(text)) {
    throw new CellError(
      `${quoteCell(cell)} could end in minutes or in a fraction of an hour. Write it with a colon, like 09:30.`,
    );
  }
  const [, hourText, minuteText, meridiem] = TIME_PATTERN.exec(text) ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  if (
    !hourText ||
    hour * 60 + minute > MINUTES_PER_DAY ||
    (meridiem && hour > 12)
  ) {
    throw new CellError(
      `${quoteCell(cell)} is not a time. Write it like 18:00 or 6:00 PM.`,
    );
  }
  if (meridiem) {
    const hourOfDay = (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
    return { minuteOfDay: hourOfDay * 60 + minute, clock: '12-hour' };
  }
  return {
    minuteOfDay: (hour * 60 + minute) % MINUTES_PER_DAY,
    clock: hour > 12 || hourText.startsWith('0') ? '24-hour' : 'unknown',
  };
}

/** True for "9:00-6:00", "2-10" and "2-10 PM", which each have two readings. */
function isMeridiemMissing(start: ClockTime, end: ClockTime): boolean {
  const clocks = [start.clock, end.clock];
  if (clocks.includes('12-hour')) {
    return clocks.includes('unknown');
  }
  const isOvernight = end.minuteOfDay <= start.minuteOfDay;
  if (!clocks.includes('24-hour')) {
    return isOvernight || start.minuteOfDay < EARLIEST_PLAUSIBLE_START_MINUTE;
  }
  const startHour = Math.floor(start.minuteOfDay / 60);
  const duration =
    (end.minuteOfDay - start.minuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return (
    isOvernight &&
    startHour <= 12 &&
    (end.clock === 'unknown' || duration > MAX_PLAUSIBLE_SHIFT_MINUTES)
  );
}

export function toShiftTimes(start: ClockTime, end: ClockTime) {
  if (isMeridiemMissing(start, end)) {
    throw new CellError(
      'These times could be morning or evening. Write AM or PM after both, or use the 24-hour clock, like 09:00-18:00.',
    );
  }
  return {
    start_time: TIMES_OF_DAY[start.minuteOfDay],
    end_time: TIMES_OF_DAY[end.minuteOfDay],
  };
}
