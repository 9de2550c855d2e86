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

/** These are no usual fractions of an hour, so the point separates minutes. */
const DOTTED_MINUTES = /^\d\d?\.(15|30|45)$/;

/** In such a column, a spreadsheet shortens 0015 to 15. */
const COMPACT_TIME = /^\p{N}{3,4}$/u;

/** Up to 400,000 shifts share these strings. */
const TIMES_OF_DAY = [...Array(MINUTES_PER_DAY).keys()].map(toTimeOfDay);

interface ClockTime {
  minuteOfDay: number;
  /** `unknown` is an hour from 1 to 12 with neither AM, PM nor a leading zero. */
  clock: '12-hour' | '24-hour' | 'unknown';
  hasLostZeros?: boolean;
}

function parseTime(text: string): ClockTime {
  const [, hourText, minuteText, meridiem] = TIME_PATTERN.exec(text) ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  const isValid = meridiem ? hour <= 12 : hour * 60 + minute <= MINUTES_PER_DAY;
  if (!hourText || !isValid) {
    throw new CellError(`${quoteCell(text)} is not a time such as 18:00.`);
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

/** `texts` share one notation. `pairedTexts` are the other ends of the same shifts. */
export function createTimeParser(texts: string[], pairedTexts: string[]) {
  const isCompact = (text: string) => COMPACT_TIME.test(text);
  const allTexts = [...texts, ...pairedTexts];
  const isColumnCompact = texts.some(isCompact);
  const couldBeCompact = allTexts.some(isCompact);
  const hasDottedMinutes = allTexts.some(text => DOTTED_MINUTES.test(text));

  return (cell: Cell): ClockTime => {
    const text = normalizeDigits(getText(cell));
    const hasLostZeros = couldBeCompact && /^\d\d?$/.test(text);
    const couldBeHour = Number(text) >= 1 && Number(text) <= 24;
    const isMinutes = isColumnCompact && /[05]$/.test(text);
    const isFraction = DECIMAL_HOURS.test(text) && !hasDottedMinutes;
    if (isFraction || (hasLostZeros && couldBeHour && !isMinutes)) {
      throw new CellError(
        `${quoteCell(cell)} could count hours or minutes. Write it with a colon, like 09:30.`,
      );
    }
    const fullText = hasLostZeros ? text.padStart(4, '0') : text;
    return { hasLostZeros, ...parseTime(fullText) };
  };
}

/** True if `text` holds a time of day, or a range such as "9-17". */
export function containsTime(text: string): boolean {
  return /\d:[0-5]\d|\d ?[ap]\.?m\b|^[\d.]{1,5} ?(-|–|to) ?[\d.]{1,5}$/i.test(
    normalizeDigits(text),
  );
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
  const isTooLong = duration > MAX_PLAUSIBLE_SHIFT_MINUTES;
  return isOvernight
    ? startHour <= 12 && (end.clock === 'unknown' || isTooLong)
    : isTooLong && start.hasLostZeros === true;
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
