import { z } from 'zod';
import { defineAdminEndpoint } from '../api/endpoint';
import {
  MAX_LIST_LENGTH,
  dateSchema,
  idParamsSchema,
  yearQuerySchema,
} from '../api/fields';
import { adminListQuerySchema, createPageSchema } from '../api/pagination';
import { datePageQuerySchema, scheduleEndpoints } from './endpoints';
import {
  holidayPatchSchema,
  holidaySchema,
  newHolidaySchema,
  newShiftSchema,
  shiftSchema,
} from './schemas';

const holidayListQuerySchema = datePageQuerySchema.extend({
  year: yearQuerySchema.optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});

export type HolidayListQuery = z.output<typeof holidayListQuerySchema>;

export const scheduleAdminEndpoints = {
  putShifts: defineAdminEndpoint({
    method: 'PUT',
    path: '/admin/shifts',
    summary: 'Create or replace shifts, one per employee and date',
    body: z.object({
      shifts: z.array(newShiftSchema).max(MAX_LIST_LENGTH),
    }),
    response: z.object({ items: z.array(shiftSchema) }),
  }),
  listShifts: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/shifts',
    summary: 'List shifts by date',
    query: adminListQuerySchema,
    response: createPageSchema(shiftSchema),
  }),
  deleteShift: defineAdminEndpoint({
    method: 'DELETE',
    path: '/admin/employees/:id/shifts/:date',
    summary:
      "Remove a shift, so that the date follows the employee's pattern or usual week",
    params: idParamsSchema.extend({ date: dateSchema }),
  }),
  listEmployeeRoster: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/employees/:id/roster',
    summary: "List the plan of each date, as the employee's Roster shows it",
    params: idParamsSchema,
    query: scheduleEndpoints.listRoster.query,
    response: scheduleEndpoints.listRoster.response,
  }),
  createHoliday: defineAdminEndpoint({
    method: 'POST',
    path: '/admin/holidays',
    summary:
      "Add a holiday; without site_ids, rename the company's one on that date",
    body: newHolidaySchema,
    response: holidaySchema,
    status: 201,
  }),
  updateHoliday: defineAdminEndpoint({
    method: 'PATCH',
    path: '/admin/holidays/:id',
    summary: "Change a holiday's name or sites",
    params: idParamsSchema,
    body: holidayPatchSchema,
    response: holidaySchema,
  }),
  deleteHoliday: defineAdminEndpoint({
    method: 'DELETE',
    path: '/admin/holidays/:id',
    summary: 'Remove a holiday',
    params: idParamsSchema,
  }),
  listHolidays: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/holidays',
    summary: 'List holidays by date',
    query: holidayListQuerySchema,
    response: createPageSchema(holidaySchema),
  }),
};
