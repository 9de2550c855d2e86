import type { DayInterval, DaySummary } from '../attendance/schemas';
import { groupBy } from '../collections/group-by';
import { sumBy } from '../collections/sum-by';

/** One employee's work at one site. */
export interface SiteDuties {
  /** Null for work that neither a punch nor a plan puts at a site. */
  siteName: string | null;
  /** A date that is worked at several sites counts where most of it was. */
  dutyCount: number;
  workedMinutes: number;
  /** The duties in which no punch lay inside the site. */
  unverifiedCount: number;
  /** Dates with a work interval that counts 0 until it is regularized. */
  missingPunchCount: number;
}

/**
 * Work is at the site of its punches, and the shift's decides between two.
 * Without a punch inside any site, it is at the site of the day's plan.
 */
function locateInterval({ plan, punches }: DaySummary, interval: DayInterval) {
  const punchedSiteNames = punches
    .filter(punch => [interval.in_at, interval.out_at].includes(punch.taken_at))
    .map(punch => punch.site_name)
    .filter(name => name !== null);
  const shiftSiteName = punchedSiteNames.find(
    name => plan.is_site_rostered && name === plan.site_name,
  );
  return {
    minutes: interval.minutes,
    isIncomplete: interval.state === 'overdue' || interval.is_pending,
    siteName: shiftSiteName ?? punchedSiteNames[0] ?? plan.site_name,
    isVerified: punchedSiteNames.length > 0,
  };
}

function listDayDuties(day: DaySummary): SiteDuties[] {
  const intervals = day.stretches
    .filter(interval => interval.state !== 'open')
    .map(interval => locateInterval(day, interval));
  return [...groupBy(intervals, interval => interval.siteName)]
    .map(([siteName, group]) => ({
      siteName,
      group,
      workedMinutes: sumBy(group, interval => interval.minutes),
    }))
    .sort((a, b) => b.workedMinutes - a.workedMinutes)
    .map(({ siteName, group, workedMinutes }, index) => {
      const dutyCount = index === 0 && workedMinutes > 0 ? 1 : 0;
      const isIncomplete = group.some(interval => interval.isIncomplete);
      return {
        siteName,
        dutyCount,
        workedMinutes,
        unverifiedCount: group.some(interval => interval.isVerified)
          ? 0
          : dutyCount,
        missingPunchCount: isIncomplete ? 1 : 0,
      };
    });
}

/** One entry for each site at which any of one employee's `days` was worked. */
export function listSiteDuties(days: DaySummary[]): SiteDuties[] {
  const dutiesBySite = groupBy(
    days.flatMap(listDayDuties),
    duties => duties.siteName,
  );
  return [...dutiesBySite].map(([siteName, group]) => ({
    siteName,
    dutyCount: sumBy(group, duties => duties.dutyCount),
    workedMinutes: sumBy(group, duties => duties.workedMinutes),
    unverifiedCount: sumBy(group, duties => duties.unverifiedCount),
    missingPunchCount: sumBy(group, duties => duties.missingPunchCount),
  }));
}
