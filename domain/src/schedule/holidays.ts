import type { Holiday, NewHoliday } from './schemas';

/** `siteId` is the site of the date's shift, or else the home site on that date. */
export function isHolidayAtSite(
  { site_ids }: Pick<Holiday, 'site_ids'>,
  siteId: string | null,
): boolean {
  return (
    site_ids.length === 0 || (siteId !== null && site_ids.includes(siteId))
  );
}

function hasSameDateAndSites(left: NewHoliday, right: NewHoliday): boolean {
  return (
    left.date === right.date &&
    String(left.site_ids ?? []) === String(right.site_ids ?? [])
  );
}

export function isSameHoliday(left: NewHoliday, right: NewHoliday): boolean {
  return (
    hasSameDateAndSites(left, right) &&
    left.name.toLowerCase() === right.name.toLowerCase()
  );
}

/**
 * Pairs each of `holidays` with the stored one that it stands for, if any. One
 * without `site_ids` renames the company's only holiday on its date, unless
 * `holidays` also has that one under its own name.
 */
export function matchStoredHolidays(
  holidays: NewHoliday[],
  storedHolidays: Holiday[],
) {
  const renamable = new Set(
    storedHolidays.filter(
      stored => !holidays.some(holiday => isSameHoliday(holiday, stored)),
    ),
  );

  return holidays.map(holiday => {
    const candidates = storedHolidays.filter(stored =>
      hasSameDateAndSites(holiday, stored),
    );
    const namesake = candidates.find(stored => isSameHoliday(holiday, stored));
    const [first] = candidates;
    const isRename = !namesake && !holiday.site_ids && candidates.length === 1;
    if (isRename && first && renamable.has(first)) {
      renamable.delete(first);
      return { holiday, stored: first };
    }
    return { holiday, stored: namesake };
  });
}
