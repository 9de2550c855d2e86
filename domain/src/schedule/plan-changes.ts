import { z } from 'zod';
import { idSchema } from '../api/fields';
import { addDays } from '../time/calendar';
import { dayPlanSchema, type DayPlan } from './schemas';

const NOTICE_DAY_COUNT = 14;

/** The part of a plan whose change the employee is told of. */
const planOutlineSchema = dayPlanSchema.pick({
  date: true,
  kind: true,
  start_time: true,
  end_time: true,
  holiday_name: true,
  site_id: true,
  site_name: true,
  is_site_rostered: true,
});

export type PlanOutline = z.infer<typeof planOutlineSchema>;

const changedDaySchema = z
  .object({
    /** The plan that the employee last saw. */
    previous: planOutlineSchema,
    plan: dayPlanSchema,
  })
  .meta({ id: 'ChangedDay' });

export type ChangedDay = z.infer<typeof changedDaySchema>;

export const unseenChangesSchema = z.object({
  /** In date order. */
  items: z.array(changedDaySchema),
  /** The id with which to mark all of `items` as seen. */
  newest_change_id: idSchema.nullable(),
});

export type UnseenChanges = z.infer<typeof unseenChangesSchema>;

/** A change to this date's plan, or to any earlier one, notifies the employee. */
export function getLastNotifiedDate(today: string): string {
  return addDays(today, NOTICE_DAY_COUNT);
}

/** A new name for a site or holiday is no change, nor is the site of a day off. */
export function hasPlanChanged(
  previous: PlanOutline,
  next: PlanOutline,
): boolean {
  if (previous.kind !== 'work' || next.kind !== 'work') {
    return previous.kind !== next.kind;
  }
  return (
    previous.start_time !== next.start_time ||
    previous.end_time !== next.end_time ||
    previous.site_id !== next.site_id ||
    Boolean(previous.holiday_name) !== Boolean(next.holiday_name)
  );
}

function toPlanOutline(plan: DayPlan): PlanOutline {
  return {
    date: plan.date,
    kind: plan.kind,
    start_time: plan.start_time,
    end_time: plan.end_time,
    holiday_name: plan.holiday_name,
    site_id: plan.site_id,
    site_name: plan.site_name,
    is_site_rostered: plan.is_site_rostered,
  };
}

/** The employed days of `previousPlans` that differ in `plans`, which has the same dates. */
export function listReplacedPlans(
  previousPlans: DayPlan[],
  plans: DayPlan[],
): PlanOutline[] {
  return previousPlans
    .filter((previous, index) => {
      const plan = plans[index];
      return plan?.is_employed && hasPlanChanged(previous, plan);
    })
    .map(toPlanOutline);
}
