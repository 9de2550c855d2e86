import { toLocalDate } from '../time/zone';
import type { Company } from './schemas';

export type ZoneHistory = Pick<Company, 'timezone' | 'earlier_timezones'>;

/** The zone in which the company kept `date`. */
export function getTimeZoneOn(history: ZoneHistory, date: string): string {
  const earlier = history.earlier_timezones.find(
    ({ last_date }) => date <= last_date,
  );
  return (earlier ?? history).timezone;
}

/** The zone in force at an instant. Each lasts until its own midnight. */
export function getTimeZoneAt(history: ZoneHistory, epochMs: number): string {
  const earlier = history.earlier_timezones.find(
    ({ timezone, last_date }) => toLocalDate(epochMs, timezone) <= last_date,
  );
  return (earlier ?? history).timezone;
}

/** The company's date at an instant. */
export function getCompanyDate(history: ZoneHistory, epochMs: number): string {
  return toLocalDate(epochMs, getTimeZoneAt(history, epochMs));
}

/** Makes `timezone` apply after `today`, in place of any change made earlier today. */
export function changeTimeZone(
  history: ZoneHistory,
  timezone: string,
  today: string,
): ZoneHistory {
  const current = { timezone: getTimeZoneOn(history, today), last_date: today };
  const past = history.earlier_timezones.filter(
    ({ last_date }) => last_date < today,
  );
  return {
    timezone,
    earlier_timezones:
      timezone === current.timezone ? past : [...past, current],
  };
}
