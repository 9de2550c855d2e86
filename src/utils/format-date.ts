import {
  getMonth,
  getWeekday,
  getYear,
  type Weekday,
} from '@muster/domain/time/calendar';
import type { TFunction } from 'i18next';

export interface DateFormatContext {
  t: TFunction;
  /** `YYYY-MM-DD` in the company's time zone. */
  today: string;
}

export type WeekdayStyle = 'long' | 'short' | 'initial';

const MONTH_KEYS = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
] as const;

function getMonthKey(dateOrMonth: string) {
  const monthKey = MONTH_KEYS[Number(dateOrMonth.slice(5, 7)) - 1];
  if (!monthKey) {
    throw new RangeError(`Expected YYYY-MM or YYYY-MM-DD: "${dateOrMonth}".`);
  }
  return monthKey;
}

/** "7" */
export function formatDayOfMonth(date: string): string {
  return String(Number(date.slice(8, 10)));
}

/** "Thursday", "Thu" or "T" */
export function formatWeekday(
  t: TFunction,
  weekday: Weekday,
  style: WeekdayStyle = 'short',
): string {
  return t(`calendar.weekdays.${style}.${weekday}`);
}

/** "December" */
function formatMonthName(t: TFunction, dateOrMonth: string): string {
  return t(`calendar.months.${getMonthKey(dateOrMonth)}`);
}

/** "Dec" */
export function formatShortMonthName(
  t: TFunction,
  dateOrMonth: string,
): string {
  return t(`calendar.shortMonths.${getMonthKey(dateOrMonth)}`);
}

/** "December 2026" */
export function formatMonth(t: TFunction, dateOrMonth: string): string {
  return t('format.monthOfYear', {
    month: formatMonthName(t, dateOrMonth),
    year: getYear(dateOrMonth),
  });
}

function formatDayAndMonth(t: TFunction, date: string): string {
  return `${formatDayOfMonth(date)} ${formatShortMonthName(t, date)}`;
}

function formatDateWithYear(t: TFunction, date: string): string {
  return `${formatDayAndMonth(t, date)} ${getYear(date)}`;
}

/** "7 Jan", with the year when it is not the current one. */
export function formatShortDate(
  { t, today }: DateFormatContext,
  date: string,
): string {
  return getYear(date) === getYear(today)
    ? formatDayAndMonth(t, date)
    : formatDateWithYear(t, date);
}

/** "Thu 7 Jan", with the year when it is not the current one. */
export function formatDate(context: DateFormatContext, date: string): string {
  const weekday = formatWeekday(context.t, getWeekday(date));
  return `${weekday} ${formatShortDate(context, date)}`;
}

/** "4 – 10 Jan"; a month or year that both dates share is written once. */
export function formatDateRange(
  context: DateFormatContext,
  from: string,
  to: string,
): string {
  const { t } = context;
  if (from === to) {
    return formatShortDate(context, from);
  }
  if (getYear(from) !== getYear(to)) {
    return `${formatDateWithYear(t, from)} – ${formatDateWithYear(t, to)}`;
  }
  const start =
    getMonth(from) === getMonth(to)
      ? formatDayOfMonth(from)
      : formatDayAndMonth(t, from);
  return `${start} – ${formatShortDate(context, to)}`;
}
