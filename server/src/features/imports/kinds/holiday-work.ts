import { groupBy } from '@muster/domain/collections/group-by';
import { isHolidayAtSite } from '@muster/domain/schedule/holidays';
import type { NewShift } from '@muster/domain/schedule/schemas';
import { addNotice, type CellAddress, type IssueLog } from '../sheet/issue-log';
import type { CompanyData } from './definition';

/** Returns a function that flags and reports a shift that works on its site's holiday. */
export function createHolidayWorkMarker(
  { holidays, employees }: CompanyData,
  log: IssueLog,
) {
  const holidaysByDate = groupBy(holidays, holiday => holiday.date);
  const homeSiteIds = new Map(
    employees.map(({ id, site_id }) => [id, site_id]),
  );

  return (shift: NewShift, address: CellAddress): NewShift => {
    const siteId = shift.site_id ?? homeSiteIds.get(shift.employee_id) ?? null;
    const holiday = holidaysByDate
      .get(shift.date)
      ?.find(candidate => isHolidayAtSite(candidate, siteId));
    if (!holiday || shift.kind !== 'work') {
      return shift;
    }
    addNotice(
      log,
      address,
      `The employee works on a holiday: ${holiday.name}, ${shift.date}.`,
    );
    return { ...shift, works_on_holiday: true };
  };
}
