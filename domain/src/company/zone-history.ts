import { addDays } from '../time/calendar';
import { toLocalDate, toEpochMs } from '../time/zone';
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

/** The first instant of `date`. After a change of zone, that is the later of two midnights. */
export function getDateStartMs(history: ZoneHistory, date: string): number {
  const midnights = [addDays(date, -1), date].map(zoneDate =>
    toEpochMs(date, '00:00', getTimeZoneOn(history, zoneDate)),
  );
  return Math.max(...midnights);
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
