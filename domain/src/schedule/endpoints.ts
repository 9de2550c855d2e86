import { defineEndpoint } from '../api/endpoint';
import {
  MAX_RANGE_DAYS,
  dateRangeSchema,
  dateSchema,
  idParamsSchema,
  yearQuerySchema,
} from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { unseenChangesSchema } from './plan-changes';
import { holidaySchema, rosterDaySchema } from './schemas';

/** For lists with at most one item per date: a page holds a year by default. */
export const datePageQuerySchema = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.unwrap().default(MAX_RANGE_DAYS),
});

const PLAN_ENTITIES = [
  'company',
  'employee',
  'holiday',
  'shift',
  'site',
] as const;

export const scheduleEndpoints = {
  listRoster: defineEndpoint({
    method: 'GET',
    path: '/roster',
    summary: 'List the plan of each date, with pending and approved leave',
    access: 'employee',
    reads: [...PLAN_ENTITIES, 'leave_request', 'leave_type'],
    query: dateRangeSchema.safeExtend({
      limit: datePageQuerySchema.shape.limit,
      cursor: dateSchema.optional(),
    }),
    response: createPageSchema(rosterDaySchema),
  }),
  getUnseenChanges: defineEndpoint({
    method: 'GET',
    path: '/plan-changes',
    summary:
      'Get the days whose plan has changed since the employee last looked',
    access: 'employee',
    reads: ['plan_change', 'holiday', 'site'],
    response: unseenChangesSchema,
  }),
  markChangesSeen: defineEndpoint({
    method: 'POST',
    path: '/plan-changes/:id/seen',
    summary: 'Mark a change of plan and all older ones as seen',
    access: 'employee',
    changes: ['plan_change'],
    params: idParamsSchema,
  }),
  listHolidays: defineEndpoint({
    method: 'GET',
    path: '/holidays',
    summary:
      "List the employee's holidays of a year, by default the current one",
    access: 'employee',
    reads: ['employee', 'holiday', 'shift'],
    query: datePageQuerySchema.extend({ year: yearQuerySchema.optional() }),
    response: createPageSchema(holidaySchema),
  }),
};
