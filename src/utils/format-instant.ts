import {
  addDays,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '@muster/domain/time/calendar';
import { toLocalDate, toLocalTime } from '@muster/domain/time/zone';
import { formatShortDate, type DateFormatContext } from './format-date';

/** Epoch milliseconds, or ISO 8601 text with an offset. */
export type Instant = number | string;

export interface InstantFormatContext extends DateFormatContext {
  now: number;
  getTimeZone(epochMs: number): string;
}

const MAX_RELATIVE_AGE_MS = 7 * DAY_MS;

function parseInstant(instant: Instant): number {
  return new Date(instant).getTime();
}

function getLocalDate(
  { getTimeZone }: InstantFormatContext,
  instant: Instant,
): string {
  const epochMs = parseInstant(instant);
  return toLocalDate(epochMs, getTimeZone(epochMs));
}

/** "09:04" */
export function formatTime(
  { getTimeZone }: InstantFormatContext,
  instant: Instant,
): string {
  const epochMs = parseInstant(instant);
  return toLocalTime(epochMs, getTimeZone(epochMs));
}

/** "7 Jan" */
export function formatInstantDate(
  context: InstantFormatContext,
  instant: Instant,
): string {
  const date = getLocalDate(context, instant);
  return formatShortDate(context, date);
}

/** "today 13:52", "yesterday 13:52" or "5 Jan, 13:52" */
export function formatDateTime(
  context: InstantFormatContext,
  instant: Instant,
): string {
  const { t, today } = context;
  const date = getLocalDate(context, instant);
  const time = formatTime(context, instant);
  if (date === today) {
    return t('format.todayAt', { time });
  }
  if (date === addDays(today, -1)) {
    return t('format.yesterdayAt', { time });
  }
  return `${formatShortDate(context, date)}, ${time}`;
}

/** "now", "5 min", "2 h" or "3 d"; the date from one week on. */
export function formatRelativeTime(
  context: InstantFormatContext,
  instant: Instant,
): string {
  const { t, now } = context;
  const ageMs = now - parseInstant(instant);
  if (ageMs < MINUTE_MS) {
    return t('format.age.now');
  }
  if (ageMs < HOUR_MS) {
    return t('format.age.minutes', { minutes: Math.floor(ageMs / MINUTE_MS) });
  }
  if (ageMs < DAY_MS) {
    return t('format.age.hours', { hours: Math.floor(ageMs / HOUR_MS) });
  }
  if (ageMs < MAX_RELATIVE_AGE_MS) {
    return t('format.age.days', { days: Math.floor(ageMs / DAY_MS) });
  }
  return formatInstantDate(context, instant);
}
