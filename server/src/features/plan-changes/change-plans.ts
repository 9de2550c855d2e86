import { randomUUID } from 'node:crypto';
import {
  buildDayPlansOn,
  type ScheduleSources,
} from '@muster/domain/schedule/day-plans';
import {
  getLastNotifiedDate,
  listReplacedPlans,
} from '@muster/domain/schedule/plan-changes';
import type { Write } from '../../core/writes/run-write';
import { lockCompanyRecords } from '../../core/writes/locks';
import { recountLeave } from '../leave/recount';
import { getSchedulesOnDates } from '../plans/queries';
import { insertPlanChanges, type PlanChangeRow } from './queries';
import type { PlanScope } from './scopes';

/** Bounds the time for which one comparison blocks the event loop. */
const MAX_PLANS_PER_BATCH = 5000;
/** Reading and notifying an employee costs as much as comparing this many plans. */
const PLANS_PER_EMPLOYEE = 20;

type DatesByEmployee = PlanScope['datesByEmployee'];
type Schedules = Map<string, ScheduleSources>;

/** The dates of `scope` whose change is told, in batches of employees. */
function listNotifiedBatches(
  { datesByEmployee }: PlanScope,
  today: string,
): DatesByEmployee[] {
  const lastDate = getLastNotifiedDate(today);
  const batches = new Map<number, DatesByEmployee>();
  let planCount = 0;
  for (const [employeeId, allDates] of datesByEmployee) {
    const dates = allDates.filter(date => date <= lastDate);
    if (dates.length > 0) {
      const index = Math.floor(planCount / MAX_PLANS_PER_BATCH);
      batches.set(
        index,
        (batches.get(index) ?? new Map()).set(employeeId, dates),
      );
      planCount += dates.length + PLANS_PER_EMPLOYEE;
    }
  }
  return [...batches.values()];
}

function loadSchedules(
  { db, actor }: Write,
  batch: DatesByEmployee,
): Promise<Schedules> {
  const dates = [...new Set([...batch.values()].flat())];
  return getSchedulesOnDates(db, actor.companyId, [...batch.keys()], dates);
}

async function notifyChangedPlans(
  write: Write,
  batch: DatesByEmployee,
  previousSchedules: Schedules,
): Promise<void> {
  const schedules = await loadSchedules(write, batch);
  const changes: PlanChangeRow[] = [];
  for (const [employeeId, dates] of batch) {
    const buildPlans = (sources: ScheduleSources | undefined) =>
      sources ? buildDayPlansOn(sources, dates) : [];
    const previousPlans = listReplacedPlans(
      buildPlans(previousSchedules.get(employeeId)),
      buildPlans(schedules.get(employeeId)),
    );
    if (previousPlans.length > 0) {
      const change = {
        id: randomUUID(),
        employee_id: employeeId,
        previous_plans: previousPlans,
      };
      changes.push(change);
      write.publishChange('plan_change', change);
      write.notifyEmployee('plan_change', change, 'revised');
    }
  }
  if (changes.length > 0) {
    await insertPlanChanges(write.db, changes, write.now);
  }
}

/**
 * Serializes the company's changes of plan with each other and with new leave.
 * A write that locks an employee's row must call this first.
 */
export function lockPlans(write: Write): Promise<void> {
  return lockCompanyRecords(write, 'exclusive');
}

/**
 * Runs `save`, which changes plans within `scope`. Then it recounts leave, and
 * sends one notification to each employee whose past or next days differ.
 */
export async function changePlans<Result>(
  write: Write,
  scope: PlanScope,
  save: () => Promise<Result>,
): Promise<Result> {
  if (scope.datesByEmployee.size === 0) {
    return save();
  }
  await lockPlans(write);
  const schedulesByBatch = new Map<DatesByEmployee, Schedules>();
  for (const batch of listNotifiedBatches(scope, write.today)) {
    schedulesByBatch.set(batch, await loadSchedules(write, batch));
  }

  const result = await save();

  for (const [batch, previousSchedules] of schedulesByBatch) {
    await write.flushLogs();
    await notifyChangedPlans(write, batch, previousSchedules);
  }
  await recountLeave(write, scope.range, [...scope.datesByEmployee.keys()]);
  return result;
}
