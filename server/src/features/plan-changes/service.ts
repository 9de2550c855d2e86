import { buildDayPlansOn } from '@muster/domain/schedule/day-plans';
import type { UnseenChanges } from '@muster/domain/schedule/plan-changes';
import { settlePlan } from '@muster/domain/schedule/unpublished';
import type { EmployeeActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { requireRecord } from '../../core/errors';
import { getSchedulesOnDates } from '../plans/queries';
import { listUnseenChangeRows } from './queries';

export async function getUnseenChanges(
  { db, clock }: Context,
  { companyId, employeeId }: EmployeeActor,
): Promise<UnseenChanges> {
  const rows = await listUnseenChangeRows(db, employeeId);
  const [newest] = rows;
  if (!newest) {
    return { items: [], newest_change_id: null };
  }
  // Of several changes to one date, the oldest comes last and is kept.
  const previousByDate = new Map(
    rows.flatMap(row => row.previous_plans).map(plan => [plan.date, plan]),
  );
  const dates = [...previousByDate.keys()].sort();
  const schedules = await getSchedulesOnDates(
    db,
    companyId,
    [employeeId],
    dates,
  );
  const sources = requireRecord(schedules.get(employeeId), 'employee');
  const items = buildDayPlansOn(sources, dates).flatMap(plan => {
    const previous = previousByDate.get(plan.date);
    return previous
      ? { previous, plan: settlePlan(plan, [], clock.now()) }
      : [];
  });
  return { items, newest_change_id: newest.id };
}
