import { defineEndpoint } from '../api/endpoint';
import {
  MAX_RANGE_DAYS,
  dateRangeSchema,
  dateSchema,
  yearQuerySchema,
} from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { holidaySchema, rosterDaySchema } from './schemas';

/** For lists with at most one item per date: a page holds a year by default. */
export const datePageQuerySchema = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.unwrap().default(MAX_RANGE_DAYS),
});

export const scheduleEndpoints = {
  listRoster: defineEndpoint({
    method: 'GET',
    path: '/roster',
    summary: 'List the plan of each date, with pending and approved leave',
    access: 'employee',
    reads: ['company', 'holiday', 'leave_request', 'leave_type', 'shift'],
    query: dateRangeSchema.safeExtend({
      limit: datePageQuerySchema.shape.limit,
      cursor: dateSchema.optional(),
    }),
    response: createPageSchema(rosterDaySchema),
  }),
  listHolidays: defineEndpoint({
    method: 'GET',
    path: '/holidays',
    summary: 'List the holidays of a year, by default the current one',
    access: 'employee',
    reads: ['holiday'],
    query: datePageQuerySchema.extend({ year: yearQuerySchema.optional() }),
    response: createPageSchema(holidaySchema),
  }),
};
