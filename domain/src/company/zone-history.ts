import type { Company } from './schemas';

export type ZoneHistory = Pick<Company, 'timezone' | 'earlier_timezones'>;

/** The zone in which the company kept `date`. */
export function getTimeZoneOn(history: ZoneHistory, date: string): string {
  const earlier = history.earlier_timezones.find(
    ({ last_date }) => date <= last_date,
  );
  return (earlier ?? history).timezone;
}
