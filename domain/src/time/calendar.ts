/** Arithmetic on `YYYY-MM-DD`, `YYYY-MM` and `HH:mm` text, free of time zones. */

import { memoize } from '../collections/memoize';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const WEEKDAYS = [
  'mon',
  'tue',
  'wed',
  'thu',
  'fri',
  'sat',
  'sun',
] as const;

export type Weekday = (typeof WEEKDAYS)[number];

// Attendance converts the same few dates for every employee and every request.

/** The UTC midnight of a `YYYY-MM-DD` date, in epoch milliseconds. */
export const parseDate = memoize((date: string) => Date.parse(date));

const formatEpochDay = memoize((epochDay: number) =>
  new Date(epochDay * DAY_MS).toISOString().replace(/T.*/, ''),
);

/** The `YYYY-MM-DD` date in UTC. Throws a `RangeError` for an invalid `epochMs`. */
export function toUtcDate(epochMs: number): string {
  return formatEpochDay(Math.floor(epochMs / DAY_MS));
}

export function toIsoInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function truncateToMinute(epochMs: number): number {
  return Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
}

export function addDays(date: string, dayCount: number): string {
  return toUtcDate(parseDate(date) + dayCount * DAY_MS);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: string, to: string): number {
  return (parseDate(to) - parseDate(from)) / DAY_MS;
}

/** Every date from `from` to `to`, inclusive. */
export function listDates(from: string, to: string): string[] {
  const dates = [];
  const lastMs = parseDate(to);
  for (let epochMs = parseDate(from); epochMs <= lastMs; epochMs += DAY_MS) {
    dates.push(toUtcDate(epochMs));
  }
  return dates;
}

/** 0 for Monday to 6 for Sunday. */
function getWeekdayIndex(date: string): number {
  return (new Date(parseDate(date)).getUTCDay() + 6) % 7;
}

export function getWeekday(date: string): Weekday {
  return WEEKDAYS[getWeekdayIndex(date)] as Weekday;
}

/** Monday to Sunday. */
export function getWeekRange(date: string): { from: string; to: string } {
  const from = addDays(date, -getWeekdayIndex(date));
  return { from, to: addDays(from, 6) };
}

export function getYear(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

export function getMonthRange(month: string): { from: string; to: string } {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Formats minutes since midnight as `HH:mm`, wrapping at 24 hours. */
export function toTimeOfDay(minuteOfDay: number): string {
  return toIsoInstant(minuteOfDay * MINUTE_MS).slice(11, 16);
}
