import { normalizeDigits } from '@muster/domain/text/digits';
import { getText, type Cell } from '../sheet/cells';

const CLOCK_DURATION = /^(?<hours>\d+):(?<minutes>[0-5]\d)(:00)?$/;
const WORDED_DURATION =
  /^(?<hours>\d+) ?(h|hrs?|hours?)( ?(?<minutes>[0-5]?\d) ?(m|mins?)?)?$/i;

/** Reads "6:40" or "6h 40m" as 6.67. Two decimals identify every minute. */
export function findDurationHours(cell: Cell): number | undefined {
  const text = normalizeDigits(getText(cell));
  const groups = (CLOCK_DURATION.exec(text) ?? WORDED_DURATION.exec(text))
    ?.groups;
  if (!groups) {
    return undefined;
  }
  const hours = Number(groups.hours) + Number(groups.minutes ?? 0) / 60;
  return Number(hours.toFixed(2));
}
