import type { DateRange } from '@muster/domain/api/fields';
import type { Page, PageQuery } from '@muster/domain/api/pagination';
import { buildDayPlans } from '@muster/domain/schedule/day-plans';
import { listLeaveOn } from '@muster/domain/schedule/leave-interval';
import type { RosterDay } from '@muster/domain/schedule/schemas';
import { settlePlan } from '@muster/domain/schedule/unpublished';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { getRosterSources, type EmployeeScope } from '../plans/queries';
import { assertEmployeesExist } from './shift-service';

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
