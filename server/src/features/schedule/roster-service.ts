import type { DateRange } from '@muster/domain/api/fields';
import type { Page, PageQuery } from '@muster/domain/api/pagination';
import { buildDayPlans } from '@muster/domain/schedule/day-plans';
import { isHolidayAtSite } from '@muster/domain/schedule/holidays';
import { listLeaveOn } from '@muster/domain/schedule/leave-interval';
import type { NewShiftTerms, RosterDay } from '@muster/domain/schedule/schemas';
import { settlePlan } from '@muster/domain/schedule/unpublished';
import { getAssignmentOn } from '@muster/domain/sites/assignments';
import { listDates } from '@muster/domain/time/calendar';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { assertEmployeesExist } from '../../core/db/references';
import { runWrite } from '../../core/writes/run-write';
import { getRosterSources, type EmployeeScope } from '../plans/queries';
import { listHolidaysOn } from './holiday-queries';
import { saveShifts } from './shift-service';

/** The cursor is the first date of a page. */
export async function listRoster(
  { db, clock }: Context,
  employee: EmployeeScope,
  { from, to, cursor = from, limit }: DateRange & PageQuery,
): Promise<Page<RosterDay>> {
  const sources = await getRosterSources(db, employee, { from, to });
  const plans = buildDayPlans(sources, { from, to }).filter(
    plan => plan.date >= cursor,
  );
  return {
    items: plans
      .slice(0, limit)
      .map(plan => settlePlan(plan, sources.leave, clock.now()))
      .map(plan => ({ ...plan, leave: listLeaveOn(sources.leave, plan) })),
    next_cursor: plans[limit]?.date ?? null,
  };
}

export async function listEmployeeRoster(
  context: Context,
  { companyId }: AdminActor,
  employeeId: string,
  query: DateRange & PageQuery,
): Promise<Page<RosterDay>> {
  await assertEmployeesExist(context.db, companyId, [employeeId]);
  return listRoster(context, { companyId, employeeId }, query);
}

/** Gives each date of `range` the same shift. As in an import, a stored holiday is worked. */
export function rosterEmployee(
  context: Context,
  actor: AdminActor,
  employeeId: string,
  range: DateRange,
  terms: NewShiftTerms,
): Promise<void> {
  const { companyId } = actor;
  const dates = listDates(range.from, range.to);
  return runWrite(context, actor, async write => {
    await assertEmployeesExist(write.db, companyId, [employeeId]);
    const { employment } = await getRosterSources(
      write.db,
      { companyId, employeeId },
      range,
    );
    const holidays = await listHolidaysOn(write.db, companyId, dates);
    const shifts = dates.map(date => {
      const siteId = terms.site_id ?? getAssignmentOn(employment, date).site_id;
      const isHoliday = holidays.some(
        holiday => holiday.date === date && isHolidayAtSite(holiday, siteId),
      );
      return {
        ...terms,
        employee_id: employeeId,
        date,
        works_on_holiday: isHoliday && terms.kind === 'work',
      };
    });
    await saveShifts(write, shifts);
  });
}
